export * from './StartScreen'
