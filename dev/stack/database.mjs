import { DatabaseUnavailable, migrate, openDatabase, raw, sql } from '../../server/database/index.js'
import { loadDemoMine } from '../demoMine/index.mjs'

const NO_SUCH_DATABASE = '3D000'

export const devDatabaseUrl = (env) => env.DATABASE_URL || 'postgres://localhost/adit_dev'

function using (url, work) {
  const db = openDatabase(url)
  return work(db).finally(db.close)
}

async function createIfMissing (url) {
  try {
    await using(url, (db) => db.row(sql`select`))
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error
    const cluster = new URL(url)
    const name = decodeURIComponent(cluster.pathname.slice(1))
    cluster.pathname = 'postgres'
    await using(cluster.href, async (db) => {
      const { statement } = await db.row(sql`select format('create database %I', ${name}::text) as statement`)
      await db.row(raw(statement))
    })
  }
}

function explain (error) {
  const advice = error instanceof DatabaseUnavailable ? 'Start it, or set' : 'Set'
  throw new Error(`PostgreSQL could not be used (${error.message}). ${advice} DATABASE_URL to an address such as ` +
    'postgres://user:password@localhost/adit_dev')
}

/** Creates and migrates the database at `url`, and loads the demo mine. Answers false if that was already there. */
export async function prepareDatabase (url) {
  await createIfMissing(url).catch(explain)
  await migrate(url)
  return using(url, loadDemoMine)
}
