export * from './VisitScreen'
