export * from './ServerSetupScreen'
