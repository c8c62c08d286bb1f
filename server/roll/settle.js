// A trip underground that is finished and a day old is "settled": its records get the trip's end as needed_until.
// Rolls and new handsets then skip it, so a year of history costs them nothing.

import { finishedTrips, LONGEST_SHIFT_MS, SERVER_SETTLES_AFTER_MS, toInstant } from '@adit/rules'

import { join, lock, sql } from '../database/index.js'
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

async function settle (tx, tunnelId, personIds, now) {
  const items = await readMovements(tx, { tunnelId, since: 'infinity', personIds })
  const trips = finishedTrips(tunnelId, items, settlingLine(now))
  if (trips.length === 0) return

  const ids = trips.flatMap((trip) => trip.ids)
  const ends = trips.flatMap((trip) => trip.ids.map(() => toInstant(trip.endTime)))
  for (const { table } of MOVEMENT_TABLES) {
    await tx.row(sql`
      update ${table} set needed_until = trip_end
      from unnest(${ids}::uuid[], ${ends}::timestamptz[]) as settled (record_id, trip_end)
      where id = record_id and tunnel_id = ${tunnelId}`)
  }
}

export async function settleOldTrips (db) {
  const { now } = await db.row(sql`select now()`)
  const unsettled = MOVEMENT_TABLES.map(({ table, person, datedAt }) => sql`
    select ${person} from ${table}
    where tunnel_id = tunnels.id and needed_until = 'infinity' and ${datedAt} < ${toInstant(settlingLine(now))}`)
  const tunnels = await db.rows(sql`select id, array(${join(unsettled, ' union ')}) as person_ids from tunnels`)

  for (const { id, personIds } of tunnels) await fewAtATime(db, id, personIds, (tx, some) => settle(tx, id, some, now))
}

async function unsettle (tx, tunnelId, personIds, sinces) {
  for (const { table, person } of MOVEMENT_TABLES) {
    await tx.row(sql`
      update ${table} set needed_until = 'infinity'
      from unnest(${personIds}::uuid[], ${sinces}::timestamptz[]) as late (person_id, since)
      where tunnel_id = ${tunnelId} and needed_until >= ${sinces.toSorted()[0]} and needed_until < 'infinity'
        and ${person} = person_id and needed_until >= since`)
  }
  // A visitor's trip may have ended with the sign-out at the gate.
  await tx.row(sql`update visits set changed_in = default where id = any(${personIds})`)
}

/**
 * A late record may change trips that were already settled. For each of `people`, as { personId, time }, the trips since
 * that time are worked out again, which also sends them down the feed to the handsets that had dropped them.
 */
export async function resettle (db, tunnelId, people, now) {
  const affectedSince = ({ time }) => time - LONGEST_SHIFT_MS
  const late = people.filter((person) => affectedSince(person) <= settlingLine(now))

  await fewAtATime(db, tunnelId, late, async (tx, some) => {
    const personIds = some.map(({ personId }) => personId)
    await unsettle(tx, tunnelId, personIds, some.map(affectedSince).map(toInstant))
    await settle(tx, tunnelId, personIds, now)
  })
}
