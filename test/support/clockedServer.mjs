import { toInstant } from '@adit/rules'

import { buildServer } from '../../server/buildServer.js'
import { raw, sql } from '../../server/database/index.js'
import { loadSmallMine } from './smallMine.mjs'
import { createTestDatabase, onCluster } from './testDatabase.mjs'

/** Makes now() read the table clock.reading. A search path that names pg_catalog last finds our function first. */
async function shadowNow ({ name, db }) {
  await onCluster(sql`alter database ${raw(name)} set search_path = public, clock, pg_catalog`)
  await db.rows(sql`create schema clock`)
  await db.rows(sql`create unlogged table clock.reading as select now() as instant`)
  await db.rows(sql`create function clock.now() returns timestamptz stable return (select instant from clock.reading)`)

  // A column's default was bound to the real function when its table was made.
  const dated = await db.rows(sql`
    select table_name, column_name from information_schema.columns where column_default = 'pg_catalog.now()'`)
  for (const { tableName, columnName } of dated) {
    await db.rows(sql`alter table ${raw(tableName)} alter ${raw(columnName)} set default clock.now()`)
  }
}

/**
 * The real server on a database of its own that holds the small mine, and whose time is `now()` at each request.
 * `fetch` reaches it with no socket, whatever host the address names.
 */
export async function startClockedServer (now) {
  const database = await createTestDatabase()
  const { db, url, drop } = database
  await shadowNow(database)
  const mine = await loadSmallMine(db)
  const app = buildServer(db)
  await app.ready()

  async function fetch (address, { method, headers, body } = {}) {
    await db.rows(sql`update clock.reading set instant = ${toInstant(now())}`)
    const { pathname, search } = new URL(address)
    const answer = await app.inject({ method, url: pathname + search, headers, body })
    return new Response(answer.body || null, { status: answer.statusCode })
  }

  return { app, db, databaseUrl: url, mine, fetch, stop: () => app.close().then(drop) }
}
