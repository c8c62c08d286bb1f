export * from './openStore'
export * from './runStore'
