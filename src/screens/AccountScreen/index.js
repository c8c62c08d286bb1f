export * from './AccountScreen'
