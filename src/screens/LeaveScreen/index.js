export * from './LeaveScreen'
