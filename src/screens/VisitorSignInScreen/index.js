export * from './VisitorSignInScreen'
