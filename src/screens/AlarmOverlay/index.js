export * from './AlarmOverlay'
