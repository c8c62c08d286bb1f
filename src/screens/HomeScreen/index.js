export * from './HomeScreen'
