// A trip underground that is finished and a day old is "settled": its records get the trip's end as needed_until.
// Rolls and new handsets then skip it, so a year of history costs them nothing.

import { canLeaveOut, finishedTrips, groupBy, LONGEST_SHIFT_MS, SERVER_SETTLES_AFTER_MS, toInstant } from '@adit/rules'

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

async function storeEnds (tx, items, trips, otherChanges = empty) {
  const ends = new Map(trips.flatMap(({ ids, endTime }) => ids.map((id) => [id, endTime])))
  const endOf = (id) => ends.has(id) ? toInstant(ends.get(id)) : 'infinity'

  for (const { route, table } of MOVEMENT_TABLES) {
    const ids = items.filter((item) => item.route === route).map(({ record }) => record.id)
    if (ids.length === 0) continue
    await tx.row(sql`
      update ${table} set needed_until = trip_end ${otherChanges}
      from unnest(${ids}::uuid[], ${ids.map(endOf)}::timestamptz[]) as trips (record_id, trip_end)
      where id = record_id`)
  }
}

function isPartOf (trips) {
  const ids = new Set(trips.flatMap((trip) => trip.ids))
  return ({ record }) => ids.has(record.id)
}

async function settle (tx, tunnelId, personIds, now) {
  const items = await readMovements(tx, { tunnelId, since: 'infinity', personIds })
  const trips = finishedTrips(tunnelId, items, settlingLine(now))
  await storeEnds(tx, items.filter(isPartOf(trips)), trips)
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

/** The trips that hold a late record or end at another time now, so long as a handset needs no others with them. */
function tripsToSendAgain (tunnelId, items, trips, late) {
  const storedEnds = new Map(items.map(({ record }) => [record.id, record.neededUntil]))
  const lateIds = new Set(late.map(({ id }) => id))

  function isChanged ({ ids, endTime }) {
    const end = toInstant(endTime)
    return ids.some((id) => lateIds.has(id) || (storedEnds.get(id) ?? end) !== end)
  }
  const unchanged = new Set(trips.filter((trip) => !isChanged(trip)))
  return canLeaveOut(tunnelId, items, [...unchanged]) ? trips.filter((trip) => !unchanged.has(trip)) : trips
}

async function resettleSome (tx, tunnelId, late, now) {
  const personIds = [...new Set(late.map(({ personId }) => personId))]
  const since = toInstant(Math.min(...late.map(affectedSince)))
  const items = await readMovements(tx, { tunnelId, since, personIds })
  const trips = finishedTrips(tunnelId, items, settlingLine(now))

  const isFinished = isPartOf(trips)
  const isSentAgain = isPartOf(tripsToSendAgain(tunnelId, items, trips, late))
  const isReopened = (item) => !isFinished(item) && item.record.neededUntil !== 'infinity'
  await storeEnds(tx, items.filter((item) => isSentAgain(item) || isReopened(item)), trips, sql`, changed_in = default`)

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
