import pLimit from 'p-limit'

import { sql } from '../../../server/database/index.js'
import { loadSmallMine } from '../../support/smallMine.mjs'
import { createTestDatabase } from '../../support/testDatabase.mjs'
import { APPLICATION_NAME, createServerProcess } from './serverProcess'

/** Server `processes` on one database of their own. `fetch` takes them in turn, as a proxy would, dead or alive. */
export async function startServers (count) {
  const { db, name, url, drop } = await createTestDatabase()
  const processes = Array.from({ length: count }, () => createServerProcess(url))
  const inTurn = pLimit(1)
  const stop = () => inTurn(() => Promise.all(processes.map((each) => each.kill())).then(drop))

  const starting = Promise.all([loadSmallMine(db), ...processes.map((each) => each.start())])
  const [mine] = await starting.catch((error) => stop().then(() => { throw error }))

  let turn = 0
  const nextProcess = () => processes[turn++ % count]

  return {
    db,
    databaseUrl: url,
    mine,
    processes,
    nextProcess,
    fetch: (address, request) => nextProcess().fetch(address, request),
    stop,

    /** For what a test does to the servers or the database while other faults are being made. */
    inTurn,

    dropConnections: () => db.rows(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and application_name = ${APPLICATION_NAME}`)
  }
}
