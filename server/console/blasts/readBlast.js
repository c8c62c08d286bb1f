import { enteredWhileClosed, rollEndTime } from '@adit/rules'

import { sql } from '../../database/index.js'
import { readMovements } from '../../roll/movements.js'
import { withNames } from '../../roll/names.js'
import { readRoll } from '../../roll/readRoll.js'
import { readAlarms } from './readAlarms.js'
import { howMarkedOut, inWords, readAccountNames } from './rollRows.js'

async function readEnteredWhileClosed (db, callOut) {
  if (callOut.state !== 'cleared') return []
  const { tunnelId, clearedAt } = callOut
  const items = await readMovements(db, { tunnelId, since: clearedAt, until: rollEndTime(callOut) })
  return inWords(db, await withNames(db, enteredWhileClosed(callOut, items)))
}

/** The mark-outs that no row of Confirmed out shows: undone, made after the end, or overtaken by a later record. */
async function readOtherMarkOuts (db, callOut, confirmedOut) {
  const entries = await db.rows(sql`
    select employee_id, visit_id, out_at, method, undone_at,
      (select name from account_names where id = marked_by) as marked_by_name,
      (select name from account_names where id = undone_by) as undone_by_name
    from roll_entries
    where call_out_id = any(${callOut.ids}) and out_at is not null and id <> all(${confirmedOut.map((row) => row.recordId)})
    order by out_at`)
  return withNames(db, entries.map((entry) => ({ ...entry, how: howMarkedOut(entry) })))
}

const readStarts = (db, callOut) => db.rows(sql`
  select own_started_at, received_at, time_in_doubt,
    (select name from account_names where id = started_by) as started_by_name,
    (select name from handsets where id = handset_id) as handset_name
  from call_outs where id = any(${callOut.ids}) order by own_started_at`)

/** The record of a call-out from readCallOut. Its roll is as it stood at the end, by all that the server now knows. */
export async function readBlast (db, callOut) {
  const endedAt = callOut.clearedAt ?? callOut.cancelledAt
  const roll = await readRoll(db, callOut, endedAt ? Date.parse(endedAt) : Infinity)

  return {
    callOut,
    endedAt,
    ...await db.row(sql`
      select tunnels.name as tunnel_name, sites.name as site_name, time_zone
      from tunnels join sites on sites.id = site_id where tunnels.id = ${callOut.tunnelId}`),
    nameOf: await readAccountNames(db, [callOut.clearedBy, callOut.cancelledBy, callOut.reopenedBy]),
    starts: await readStarts(db, callOut),
    inside: await inWords(db, roll.inside),
    unaccounted: await inWords(db, roll.unaccounted),
    confirmedOut: await inWords(db, roll.confirmedOut),
    otherMarkOuts: await readOtherMarkOuts(db, callOut, roll.confirmedOut),
    enteredWhileClosed: await readEnteredWhileClosed(db, callOut),
    alarms: await readAlarms(db, sql`call_out_id = any(${callOut.ids})`)
  }
}
