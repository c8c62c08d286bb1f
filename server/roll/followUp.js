import { groupBy, MOVEMENT_ROUTES, personIdOf, timeOfRecord, toInstant } from '@adit/rules'

import { sql } from '../database/index.js'
import { checkClear } from './alarms.js'
import { ranPast, readCallOuts } from './callOuts.js'
import { resettle } from './settle.js'

const readClears = (db, condition) => readCallOuts(db, sql`state = 'cleared' and merged_into is null and ${condition}`)

// A clock that was reset dates a record years back, where it would contest every blast since.
// But it cannot have been made before its handset last said that it had nothing waiting.
function earliestTimeOf ({ record, session: { nothingWaitingAt } }) {
  const isBounded = record.timeInDoubt && nothingWaitingAt < record.receivedAt
  return Math.max(timeOfRecord(record), isBounded ? Date.parse(nothingWaitingAt) : -Infinity)
}

async function followUpMovements (db, tunnelId, items) {
  const people = [...groupBy(items, ({ record }) => personIdOf(record))]
    .map(([personId, own]) => ({ personId, time: Math.min(...own.map(earliestTimeOf)) }))
  await resettle(db, tunnelId, people, items[0].session.now)

  const since = toInstant(Math.min(...people.map(({ time }) => time)))
  for (const clear of await readClears(db, sql`tunnel_id = ${tunnelId} and ${ranPast(since)}`)) {
    await checkClear(db, clear, people.map(({ personId }) => personId))
  }
}

/**
 * Checks stored records, each { route, record, session }, against the clears that they bear on.
 *
 * This runs after the records are committed, so of an entry and a clear that race, at least one sees the other.
 * It runs before they are answered, and again for every copy, so a crash in between is made good by the re-send.
 */
export async function followUpRollRecords (db, items) {
  const movements = items.filter(({ route }) => MOVEMENT_ROUTES.includes(route))
  for (const [tunnelId, inTunnel] of groupBy(movements, ({ record }) => record.tunnelId)) {
    await followUpMovements(db, tunnelId, inTunnel)
  }

  const callOutIds = items.filter(({ route }) => route === 'call-outs').map(({ record }) => record.id)
  if (callOutIds.length === 0) return
  const isPosted = sql`id in (select coalesce(merged_into, id) from call_outs where id = any(${callOutIds}))`
  for (const clear of await readClears(db, isPosted)) await checkClear(db, clear)
}
