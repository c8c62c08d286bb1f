export * from './HandOverScreen'
