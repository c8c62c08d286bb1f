// A trip underground that is finished and a day old is "settled": its records get the trip's end as needed_until.
// Rolls and new handsets then skip it, so a year of history costs them nothing.

import { finishedTrips, LONGEST_SHIFT_MS, SERVER_SETTLES_AFTER_MS, toInstant } from '@adit/rules'

import { join, lock, sql } from '../database/index.js'
import { tunnelLockKey } from './callOuts.js'
import { MOVEMENT_TABLES, readMovements } from './movements.js'

const PEOPLE_AT_ONCE = 100

const settlingLine = () => Date.now() - SERVER_SETTLES_AFTER_MS

async function settle (tx, tunnelId, personIds) {
  const items = await readMovements(tx, { tunnelId, since: 'infinity', personIds })
  const trips = finishedTrips(tunnelId, items, settlingLine())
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
  const unsettled = MOVEMENT_TABLES.map(({ table, person, datedAt }) => sql`
    select ${person} from ${table}
    where tunnel_id = tunnels.id and needed_until = 'infinity' and ${datedAt} < ${toInstant(settlingLine())}`)
  const tunnels = await db.rows(sql`select id, array(${join(unsettled, ' union ')}) as person_ids from tunnels`)

  for (const { id, personIds } of tunnels) {
    for (let from = 0; from < personIds.length; from += PEOPLE_AT_ONCE) {
      await db.transaction(async (tx) => {
        await lock(tx, tunnelLockKey(id))
        await settle(tx, id, personIds.slice(from, from + PEOPLE_AT_ONCE))
      })
    }
  }
}

/**
 * A late record, dated `time`, may change trips that were already settled. They are worked out again, which also sends
 * them down the feed to the handsets that had dropped them.
 */
export async function resettleFrom (db, tunnelId, personIds, time) {
  const earliestAffected = time - LONGEST_SHIFT_MS
  if (earliestAffected > settlingLine()) return

  await db.transaction(async (tx) => {
    await lock(tx, tunnelLockKey(tunnelId))
    for (const { table, person } of MOVEMENT_TABLES) {
      await tx.row(sql`
        update ${table} set needed_until = 'infinity'
        where tunnel_id = ${tunnelId} and ${person} = any(${personIds})
          and needed_until >= ${toInstant(earliestAffected)} and needed_until < 'infinity'`)
    }
    await settle(tx, tunnelId, personIds)
  })
}
