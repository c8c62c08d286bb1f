export * from './actions/saveRecords'
export * from './recordsSlice'
export * from './requireSound'
export * from './selectors'
