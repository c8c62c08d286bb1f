export * from './colors'
export * from './sizes'
export * from './theme'
export * from './type'
