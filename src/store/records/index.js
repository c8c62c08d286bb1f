export * from './actions/saveRecords'
export * from './recordsSlice'
export * from './selectors'
