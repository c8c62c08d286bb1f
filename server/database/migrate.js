import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'

export function migrate (url) {
  return runner({
    databaseUrl: url,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Several server processes may start at once.
    advisoryLockMode: 'wait',
    log: () => {}
  })
}
