export * from './actions/clockPerson'
export * from './selectors'
