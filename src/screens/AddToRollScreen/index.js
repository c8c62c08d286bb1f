export * from './AddToRollScreen'
