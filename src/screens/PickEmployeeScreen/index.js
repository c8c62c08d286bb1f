export * from './PickEmployeeScreen'
