// Punches and sightings in full, for someone who has to judge them.

import { sql } from '../database/index.js'

export const PUNCH_ORIGIN = sql`
  case when roll_entry_id is null then 'punch' else 'markOut' end as source,
  roll_entry_id is not null and (select undone_at is not null from roll_entries where id = roll_entry_id) as is_undone`

const PARTICULARS = sql`
  id, employee_id, tunnel_id, direction, at, received_at, time_in_doubt, flags,
  (select name from account_names where id = captured_by) as captured_by_name,
  (select name from handsets where id = handset_id) as handset_name,
  (select kind from standing_corrections where employee_id = record.employee_id and record_id = record.id) as correction`

export const readPunches = (db, condition) => db.rows(sql`
  select ${PARTICULARS}, ${PUNCH_ORIGIN}, geo_status, lat, lng, accuracy_m, used_mouth_fix, match_score
  from punches record where ${condition} order by at, sequence`)

/** One employee's punch or sighting. */
export async function readRecord (db, { id, employeeId }) {
  const isMeant = sql`id = ${id} and employee_id = ${employeeId}`
  const [punch] = await readPunches(db, isMeant)
  return punch ?? db.row(sql`select ${PARTICULARS}, 'sighting' as source, reason from sightings record where ${isMeant}`)
}
