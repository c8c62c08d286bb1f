import { userInfo } from 'node:os'
import pg from 'pg'

import { blankOf } from '../blankOf.js'

// As psql does for an address with no user. pg looks only at $USER, which services and containers often lack.
pg.defaults.user ||= userInfo().username

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ)

const types = new pg.TypeOverrides()
// pg would read a date as local midnight, which shifts the day.
types.setTypeParser(DATE, (text) => text)
types.setTypeParser(TIMESTAMPTZ, (text) => text === 'infinity' ? text : parseTimestamp(text).toISOString())
types.setTypeParser(INT8, Number)

// SQLSTATEs that pass by themselves: a lost connection, a deadlock, a server that is full, starting or stopping.
const PASSING_STATES = /^(08|3D|40|53|55|57)/

// A machine that loses power closes no connection, and the other end would wait for hours to find that out.
const TIMEOUTS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // The transaction may hold a tunnel's lock, without which no other process can store a call-out or raise an alarm.
  idle_in_transaction_session_timeout: 30_000
}

export class DatabaseUnavailable extends Error {}

function explain (error) {
  const isAboutTheQuery = error instanceof pg.DatabaseError && !PASSING_STATES.test(error.code)
  throw isAboutTheQuery ? error : new DatabaseUnavailable(error.message || error.code, { cause: error })
}

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase())

function queriesOn (connection) {
  async function rows ({ text, values }) {
    const result = await connection.query({ text, values, rowMode: 'array' }).catch(explain)
    const names = result.fields.map((field) => camelCase(field.name))
    const blank = blankOf(names)
    return result.rows.map((cells) => {
      const row = { ...blank }
      names.forEach((name, index) => { row[name] = cells[index] })
      return row
    })
  }
  return { rows, row: async (query) => (await rows(query))[0] }
}

// The query that was running reports a lost connection. Without a listener, Node would also end the process.
const ignoreLostConnection = () => {}

/**
 * `rows` and `row` take an sql`…` template and answer with camelCase names and instants as ISO text.
 * `transaction` hands its callback the same three functions, on one connection.
 */
export function openDatabase (url) {
  const pool = new pg.Pool({ connectionString: url, types, ...TIMEOUTS })
  pool.on('error', ignoreLostConnection)
  pool.on('connect', (client) => client.on('error', ignoreLostConnection))

  async function transaction (work) {
    const client = await pool.connect().catch(explain)
    const tx = { ...queriesOn(client), transaction: (nested) => nested(tx) }
    try {
      await client.query('begin').catch(explain)
      const result = await work(tx)
      await client.query('commit').catch(explain)
      return result
    } catch (error) {
      await client.query('rollback').catch(ignoreLostConnection)
      throw error
    } finally {
      client.release()
    }
  }

  return { ...queriesOn(pool), transaction, waitingCount: () => pool.waitingCount, close: () => pool.end() }
}
