import { isOverstayed, toInstant } from '@adit/rules'

import { sql } from '../../database/index.js'

export const beganAt = (site, { startTime, endTime }) =>
  sql`site_id = ${site.id} and in_at >= ${toInstant(startTime)} and in_at < ${toInstant(endTime)}`

/** Visits with the names that they refer to, and without the signature's markup, which no page may hold. */
export const selectVisits = (condition, order = sql`in_at`) => sql`
  select id, site_id, kind, name, company, vehicle, in_at, expected_out_at, out_at, flags, time_in_doubt,
    signature_svg is not null as has_signature,
    (select number from employees where id = employee_id) as employee_number,
    (select full_name from employees where id = host_id) as host_name,
    (select name from account_names where id = signed_in_by) as signed_in_by_name,
    (select name from account_names where id = signed_out_by) as signed_out_by_name
  from visits where ${condition} order by ${order}, id`

export function stateOf (visit, now) {
  if (isOverstayed(visit, now)) return { label: 'Overstayed', tone: 'danger' }
  if (!visit.outAt) return { label: 'On site', tone: 'warning' }
  return { label: isOverstayed({ ...visit, outAt: null }, visit.outAt) ? 'Left late' : 'Left', tone: 'done' }
}
