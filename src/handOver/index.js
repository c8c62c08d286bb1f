export { readCode } from './code'
export * from './scanning'
export * from './showing'
