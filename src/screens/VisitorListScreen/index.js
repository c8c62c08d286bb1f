export * from './VisitorListScreen'
