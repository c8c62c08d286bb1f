export * from './ClockScreen'
