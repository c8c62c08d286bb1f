export * from './actions/changePassword'
export * from './actions/endSession'
export * from './actions/signIn'
export * from './sessionSlice'
