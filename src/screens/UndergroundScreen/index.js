export * from './UndergroundScreen'
