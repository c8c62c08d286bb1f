import { findCallOut, rollEndTime, rollOf, standingsIn } from '@adit/rules'

import { sql } from '../database/index.js'
import { readCallOuts } from './callOuts.js'
import { readMovements } from './movements.js'
import { withNames } from './names.js'

/** The call-out that `id` means, with every id that means it as `ids`. */
export async function readCallOut (db, id) {
  const mainId = sql`(select coalesce(merged_into, id) from call_outs where id = ${id})`
  return findCallOut(await readCallOuts(db, sql`id = ${mainId} or merged_into = ${mainId}`), id)
}

async function named (db, { inside, unaccounted, confirmedOut }) {
  return {
    inside: await withNames(db, inside),
    unaccounted: await withNames(db, unaccounted),
    confirmedOut: await withNames(db, confirmedOut)
  }
}

/** A call-out's three lists at the moment `asOf`, from all that the server now knows. */
export async function readRoll (db, callOut, asOf = rollEndTime(callOut)) {
  const items = await readMovements(db, { tunnelId: callOut.tunnelId, since: callOut.startedAt, until: asOf })
  return named(db, rollOf(standingsIn(callOut.tunnelId, items, asOf), callOut))
}

/** Who is in a tunnel now, as the lists `inside` and `unaccounted`. */
export async function readUnderground (db, tunnelId) {
  return named(db, rollOf(standingsIn(tunnelId, await readMovements(db, { tunnelId, since: 'infinity' }))))
}
