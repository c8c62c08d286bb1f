export * from './DepartureField'
export * from './SignOutDialog'
export * from './StayStatus'
export * from './useCurrentMinute'
