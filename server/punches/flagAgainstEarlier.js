import { groupBy, repeats } from '@adit/rules'

import { sql } from '../database/index.js'

const readPunchBeforeEach = (db, punches) => db.rows(sql`
  select distinct earlier.*
  from unnest(
    ${punches.map((punch) => punch.employeeId)}::uuid[],
    ${punches.map((punch) => punch.tunnelId)}::uuid[],
    ${punches.map((punch) => punch.at)}::timestamptz[]
  ) as new (employee_id, tunnel_id, at)
  cross join lateral (
    select employee_id, tunnel_id, direction, at, geo_status, roll_entry_id from punches
    where employee_id = new.employee_id and tunnel_id = new.tunnel_id and at <= new.at
    order by at desc limit 1
  ) earlier`)

/** Flags the new punches that repeat the one before, and works out `withoutOpenIn` for a terminal that does not say. */
export async function flagAgainstEarlierPunches (db, punches) {
  const isNew = new Set(punches)
  const all = [...await readPunchBeforeEach(db, punches), ...punches].sort((a, b) => Date.parse(a.at) - Date.parse(b.at))

  for (const history of groupBy(all, (punch) => punch.employeeId + punch.tunnelId).values()) {
    history.forEach((punch, index) => {
      if (!isNew.has(punch)) return
      const before = history[index - 1]
      if (before && repeats(punch, before)) punch.flags.push('repeat')
      punch.withoutOpenIn ??= punch.direction === 'out' && before?.direction !== 'in'
    })
  }
}
