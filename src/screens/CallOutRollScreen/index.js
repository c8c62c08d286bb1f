export * from './CallOutRollScreen'
