export * from './ChangePasswordScreen'
