export * from './actions/dismissRefusal'
export * from './actions/fileLeave'
export * from './draftLeave'
export * from './selectors'
