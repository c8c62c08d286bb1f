export * from './selectors'
