import { randomBytes } from 'node:crypto'

import { migrate, openDatabase, raw, sql } from '../../server/database/index.js'

function urlOf (name) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost')
  url.pathname = name
  return url.href
}

/** Runs a statement that cannot run inside the database that it is about. */
export async function onCluster (statement) {
  const cluster = openDatabase(urlOf('postgres'))
  await cluster.rows(statement).finally(cluster.close)
}

/** A new, migrated and empty database, on the PostgreSQL at DATABASE_URL or on localhost. */
export async function createTestDatabase () {
  const name = `adit_test_${randomBytes(6).toString('hex')}`
  const url = urlOf(name)
  await onCluster(sql`create database ${raw(name)}`)

  const db = openDatabase(url)
  async function drop () {
    await db.close()
    await onCluster(sql`drop database ${raw(name)} with (force)`)
  }

  try {
    await migrate(url)
  } catch (error) {
    await drop()
    throw error
  }
  return { name, url, db, drop }
}
