export * from './actions/watchPosition'
export * from './locationSlice'
