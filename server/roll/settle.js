// A trip underground that is finished and a day old is "settled": its records get the trip's end as needed_until.
// Rolls and new handsets then skip it, so a year of history costs them nothing.

import { finishedTrips, groupBy, LONGEST_SHIFT_MS, SERVER_SETTLES_AFTER_MS, toInstant } from '@adit/rules'

import { empty, join, lock, sql } from '../database/index.js'
import { slicesOf } from '../slicesOf.js'
import { tunnelLockKey } from './callOuts.js'
import { MOVEMENT_TABLES, readMovements } from './movements.js'

const PEOPLE_AT_ONCE = 100

const settlingLine = (now) => Date.parse(now) - SERVER_SETTLES_AFTER_MS

async function fewAtATime (db, tunnelId, people, work) {
  for (const some of slicesOf(people, PEOPLE_AT_ONCE)) {
    await db.transaction(async (tx) => {
      await lock(tx, tunnelLockKey(tunnelId))
      await work(tx, some)
    })
  }
}

async function readTrips (tx, { tunnelId, since, personIds, now }) {
  const items = await readMovements(tx, { tunnelId, since, personIds })
  const unfinished = groupBy(items.filter(({ route }) => route !== 'visits'), ({ record }) => record.id)

  const finished = finishedTrips(tunnelId, items, settlingLine(now))
    .map(({ ids, endTime }) => ({ items: ids.flatMap((id) => unfinished.get(id) ?? []), end: toInstant(endTime) }))
  for (const { record } of finished.flatMap((trip) => trip.items)) unfinished.delete(record.id)
  return { finished, unfinished: [...unfinished.values()].flat() }
}

async function storeEnds (tx, trips, otherChanges = empty) {
  const all = trips.flatMap(({ items, end }) => items.map(({ route, record }) => ({ route, id: record.id, end })))

  for (const { route, table } of MOVEMENT_TABLES) {
    const rows = all.filter((row) => row.route === route)
    if (rows.length === 0) continue
    await tx.row(sql`
      update ${table} set needed_until = trip_end ${otherChanges}
      from unnest(${rows.map(({ id }) => id)}::uuid[], ${rows.map(({ end }) => end)}::timestamptz[]) as trips (record_id, trip_end)
      where id = record_id`)
  }
}

async function settle (tx, tunnelId, personIds, now) {
  const { finished } = await readTrips(tx, { tunnelId, since: 'infinity', personIds, now })
  await storeEnds(tx, finished)
}

export async function settleOldTrips (db) {
  const { now } = await db.row(sql`select now()`)
  const unsettled = MOVEMENT_TABLES.map(({ table, person, datedAt }) => sql`
    select ${person} from ${table}
    where tunnel_id = tunnels.id and needed_until = 'infinity' and ${datedAt} < ${toInstant(settlingLine(now))}`)
  const tunnels = await db.rows(sql`select id, array(${join(unsettled, ' union ')}) as person_ids from tunnels`)

  for (const { id, personIds } of tunnels) await fewAtATime(db, id, personIds, (tx, some) => settle(tx, id, some, now))
}

const affectedSince = ({ time }) => time - LONGEST_SHIFT_MS

async function resettleSome (tx, tunnelId, late, now) {
  const personIds = [...new Set(late.map(({ personId }) => personId))]
  const since = toInstant(Math.min(...late.map(affectedSince)))
  const { finished, unfinished } = await readTrips(tx, { tunnelId, since, personIds, now })

  const lateIds = new Set(late.map(({ id }) => id))
  const changed = finished.filter(({ items, end }) => items.some(({ record }) => lateIds.has(record.id) || record.neededUntil !== end))
  const reopened = { items: unfinished.filter(({ record }) => record.neededUntil !== 'infinity'), end: 'infinity' }
  await storeEnds(tx, [...changed, reopened], sql`, changed_in = default`)

  // A visitor's trip may have ended with the sign-out at the gate.
  await tx.row(sql`update visits set changed_in = default where id = any(${personIds})`)
}

/**
 * A late record may change trips that were already settled. For `movements`, each { id, personId, time }, the person's
 * trips since that time are worked out again. Those that changed go down the feed to the handsets that had dropped them.
 */
export async function resettle (db, tunnelId, movements, now) {
  const people = [...groupBy(movements, ({ personId }) => personId).values()]
    .filter((own) => own.some((movement) => affectedSince(movement) <= settlingLine(now)))
  await fewAtATime(db, tunnelId, people, (tx, some) => resettleSome(tx, tunnelId, some.flat(), now))
}
