export * from './EnrolmentScreen'
