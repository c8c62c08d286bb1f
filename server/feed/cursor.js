import { hash } from 'node:crypto'
import { DAY } from '@adit/rules'

import { sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { count, fields, instant, text, uuid } from '../http/schemas.js'

// Past this, a fresh download is smaller than all that has changed.
const OLDEST_CURSOR_MS = 7 * DAY

const snapshot = { type: 'string', pattern: '^\\d{1,19}:\\d{1,19}:[\\d,]*$' }

/**
 * from, packFrom     the snapshot up to which the handset has everything, or only what sign-in's pack carries
 * to, source, after  while a run of pages is under way: the snapshot that it goes up to, and how far it has got
 */
export const cursorSchema = fields(
  { epoch: text(), scope: text(), madeAt: instant },
  { from: snapshot, packFrom: snapshot, to: snapshot, source: count, after: uuid }
)

export const badCursor = () =>
  new Refusal(400, 'badCursor', 'This cursor did not come from the server. Ask again without one.')

const shortHash = (value) => hash('sha256', JSON.stringify(value), 'base64url').slice(0, 16)

const scopeOf = ({ id, role, siteIds, crewIds }) => shortHash([id, role, siteIds, crewIds])

const nextTransactionOf = (snapshot) => BigInt(snapshot.split(':')[1])

/**
 * SQL columns for the database at this moment. Every way of restoring a backup changes the epoch: it either restarts
 * PostgreSQL, makes a new database or rewrites the tables.
 */
export const MOMENT = sql`
  now() as server_time,
  pg_current_snapshot()::text as snapshot,
  left(md5(concat_ws(' ',
    extract(epoch from pg_postmaster_start_time()),
    (select oid from pg_database where datname = current_database()),
    pg_relation_filenode('punches'))), 16) as epoch`

export function writeCursor (position, account, { epoch, serverTime }) {
  const cursor = { epoch, scope: scopeOf(account), madeAt: serverTime, ...position }
  return Buffer.from(JSON.stringify(cursor)).toString('base64url')
}

export function parseCursor (text) {
  try {
    return JSON.parse(Buffer.from(text, 'base64url'))
  } catch {
    throw badCursor()
  }
}

/** Whether a handset can go on from its cursor. If not, it is sent everything again. */
export const canResume = (cursor, account, moment) =>
  cursor.epoch === moment.epoch &&
  cursor.scope === scopeOf(account) &&
  Date.parse(moment.serverTime) - Date.parse(cursor.madeAt) < OLDEST_CURSOR_MS &&
  [cursor.from, cursor.packFrom, cursor.to].filter(Boolean)
    .every((snapshot) => nextTransactionOf(snapshot) <= nextTransactionOf(moment.snapshot))
