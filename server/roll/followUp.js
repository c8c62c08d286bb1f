import { groupBy, MOVEMENT_ROUTES, personIdOf, timeOfRecord, toInstant } from '@adit/rules'

import { sql } from '../database/index.js'
import { checkClear } from './alarms.js'
import { ranPast, readCallOuts } from './callOuts.js'
import { resettleFrom } from './settle.js'

const readClears = (db, condition) => readCallOuts(db, sql`state = 'cleared' and merged_into is null and ${condition}`)

async function followUpMovements (db, tunnelId, records) {
  const personIds = [...new Set(records.map(personIdOf))]
  const earliestTime = Math.min(...records.map(timeOfRecord))

  await resettleFrom(db, tunnelId, personIds, earliestTime)
  for (const clear of await readClears(db, sql`tunnel_id = ${tunnelId} and ${ranPast(toInstant(earliestTime))}`)) {
    await checkClear(db, clear, personIds)
  }
}

/**
 * Checks stored records, each { route, record }, against the clears that they bear on.
 *
 * This runs after the records are committed, so of an entry and a clear that race, at least one sees the other.
 * It runs before they are answered, and again for every copy, so a crash in between is made good by the re-send.
 */
export async function followUpRollRecords (db, items) {
  const movements = items.filter(({ route }) => MOVEMENT_ROUTES.includes(route)).map(({ record }) => record)
  for (const [tunnelId, records] of groupBy(movements, (record) => record.tunnelId)) {
    await followUpMovements(db, tunnelId, records)
  }

  const callOutIds = items.filter(({ route }) => route === 'call-outs').map(({ record }) => record.id)
  if (callOutIds.length === 0) return
  const isPosted = sql`id in (select coalesce(merged_into, id) from call_outs where id = any(${callOutIds}))`
  for (const clear of await readClears(db, isPosted)) await checkClear(db, clear)
}
