import { groupBy, MOVEMENT_ROUTES, personIdOf, timeOfRecord, toInstant } from '@adit/rules'

import { sql } from '../database/index.js'
import { checkClears, IS_FOR_THE_FIRST_IN } from './alarms.js'
import { ranPast, readCallOuts } from './callOuts.js'
import { resettle } from './settle.js'

const readClears = (db, condition) => readCallOuts(db, sql`state = 'cleared' and merged_into is null and ${condition}`)

// A clock that was reset dates a record years back, where it would contest every blast since.
// But it cannot have been made before its handset last said that it had nothing waiting.
function earliestTimeOf ({ record, session: { nothingWaitingAt } }) {
  const isBounded = record.timeInDoubt && nothingWaitingAt < record.receivedAt
  return Math.max(timeOfRecord(record), isBounded ? Date.parse(nothingWaitingAt) : -Infinity)
}

const earliestOf = (times) => toInstant(Math.min(...times))

// A record made after a clear cannot contest it, and only the first to enter a closed tunnel raises an alarm.
const mayBeAlarmedBy = (movements) => sql`
  tunnel_id = any(${[...new Set(movements.map(({ tunnelId }) => tunnelId))]})
  and ${ranPast(earliestOf(movements.map(({ time }) => time)))}
  and (cleared_at >= ${earliestOf(movements.map(({ madeBy }) => madeBy))}
    or not exists (select from alarms where call_out_id = call_outs.id and ${IS_FOR_THE_FIRST_IN}))`

async function followUpMovements (db, items) {
  const movements = items.map((item) => {
    const { record } = item
    const madeBy = Math.min(timeOfRecord(record), Date.parse(record.receivedAt))
    return { id: record.id, tunnelId: record.tunnelId, personId: personIdOf(record), time: earliestTimeOf(item), madeBy }
  })
  const clears = await readClears(db, mayBeAlarmedBy(movements))

  await Promise.all([...groupBy(movements, ({ tunnelId }) => tunnelId)].map(async ([tunnelId, inTunnel]) => {
    await resettle(db, tunnelId, inTunnel, items[0].session.now)
    const personIds = [...new Set(inTunnel.map(({ personId }) => personId))]
    await checkClears(db, clears.filter((clear) => clear.tunnelId === tunnelId), personIds)
  }))
}

/**
 * Checks stored records, each { route, record, session }, against the clears that they bear on.
 *
 * This runs after the records are committed, so of an entry and a clear that race, at least one sees the other.
 * It runs before they are answered, and again for every copy, so a crash in between is made good by the re-send.
 */
export async function followUpRollRecords (db, items) {
  const movements = items.filter(({ route }) => MOVEMENT_ROUTES.includes(route))
  if (movements.length > 0) await followUpMovements(db, movements)

  const callOutIds = items.filter(({ route }) => route === 'call-outs').map(({ record }) => record.id)
  if (callOutIds.length === 0) return
  const isPosted = sql`id in (select coalesce(merged_into, id) from call_outs where id = any(${callOutIds}))`
  for (const clear of await readClears(db, isPosted)) await checkClears(db, [clear])
}
