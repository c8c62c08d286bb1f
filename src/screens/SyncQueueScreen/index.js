export * from './SyncQueueScreen'
