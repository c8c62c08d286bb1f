import { byText, groupBy, repeats } from '@adit/rules'

import { sql } from '../database/index.js'

// A refused Out ends no shift, and a mark-out can be undone.
const counts = (punch) => !punch.rollEntryId && (punch.direction === 'in' || punch.geoStatus === 'accepted')

const COUNTED_PUNCHES = sql`
  select id, employee_id, tunnel_id, direction, at, geo_status from punches
  where employee_id = new.employee_id and tunnel_id = new.tunnel_id
    and roll_entry_id is null and (direction = 'in' or geo_status = 'accepted')`

const readNeighbours = (db, punches) => db.rows(sql`
  select distinct neighbour.*
  from unnest(
    ${punches.map((punch) => punch.employeeId)}::uuid[],
    ${punches.map((punch) => punch.tunnelId)}::uuid[],
    ${punches.map((punch) => punch.at)}::timestamptz[]
  ) as new (employee_id, tunnel_id, at)
  cross join lateral (
    (${COUNTED_PUNCHES} and at <= new.at order by at desc limit 1)
    union all
    (${COUNTED_PUNCHES} and at > new.at order by at limit 1)
  ) neighbour`)

// Every instant here is spelt alike, so it sorts as text.
const byDate = (a, b) => byText(a.at, b.at)

/** Flags the new punches that repeat another, and works out `withoutOpenIn` for a terminal that does not say. */
export async function flagAgainstNeighbours (db, punches) {
  const isNew = new Set(punches)
  const all = [...await readNeighbours(db, punches), ...punches].sort(byDate)

  for (const history of groupBy(all, (punch) => punch.employeeId + punch.tunnelId).values()) {
    let before = null
    for (const [index, punch] of history.entries()) {
      if (isNew.has(punch)) {
        const storedAfter = !isNew.has(history[index + 1]) && history[index + 1]
        if ([before, storedAfter].some((other) => other && repeats(punch, other))) punch.flags.push('repeat')
        punch.withoutOpenIn ??= punch.direction === 'out' && before?.direction !== 'in'
      }
      if (counts(punch)) before = punch
    }
  }
}
