export * from './CallOutListScreen'
