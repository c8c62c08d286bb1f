export * from './actions/checkClock'
export * from './actions/readClock'
export * from './clockSlice'
export * from './timeSlice'
