import { personIdOf } from '@adit/rules'

import { sql } from '../database/index.js'
import { fields, instant, text, uuid } from '../http/schemas.js'

export const namedRow = fields(
  { name: text(), reason: text(), since: instant, recordedBy: uuid, recordId: uuid },
  { employeeId: uuid, visitId: uuid, number: text(), group: text() }
)

const byName = new Intl.Collator('en')

/** Rows of a roll, each with its person's `name`, `number` and `group` (crew, or a visitor's company), in name order. */
export async function withNames (db, rows) {
  if (rows.length === 0) return []
  const ids = rows.map(personIdOf)
  const found = await db.rows(sql`
    select employees.id, full_name as name, number, crews.name as group
    from employees left join crews on crews.id = crew_id where employees.id = any(${ids})
    union all
    select id, name, null, company from visits where id = any(${ids})
    union all
    select visit_id, name, null, null from sightings
    where visit_id = any(${ids}) and name is not null and not exists (select from visits where id = visit_id)`)
  const people = new Map(found.map(({ id, ...person }) => [id, person]))

  return rows
    .map((row) => ({ ...row, name: 'Visitor, name not yet received', ...people.get(personIdOf(row)) }))
    .sort((a, b) => byName.compare(a.name, b.name))
}
