import { FACE_MODEL_ID } from '@adit/rules'

import { sql } from '../../database/index.js'
import { found } from '../errors.js'

export const nameOf = ({ fullName, number }) => `${fullName} (${number})`

export const linkToEmployee = (employee) => ({ href: `/console/employees/${employee.id}`, label: employee.fullName })

/** SQL: handsets can recognise the employee. They cannot use a template that another model made. */
export const IS_ENROLLED = sql`coalesce(templates.model_id = ${FACE_MODEL_ID}, false)`

export const EMPLOYEES = sql`
  employees
  left join sites on sites.id = home_site_id
  left join crews on crews.id = crew_id
  left join accounts on accounts.employee_id = employees.id
  left join face_templates templates on templates.employee_id = employees.id and retired_at is null`

/** SQL: by name, but whoever has exactly the number that was searched for comes first. */
export const inRosterOrder = (search) =>
  sql`order by lower(number) = lower(${search}) desc, lower(unaccent(full_name)), number`

export const selectEmployees = (condition, search) => sql`
  select employees.id, number, full_name, home_site_id, crew_id, active, is_contractor,
    sites.name as site_name, time_zone, crews.name as crew_name,
    accounts.id as account_id, role, disabled, enrolled_at, consent_at, ${IS_ENROLLED} as is_enrolled
  from ${EMPLOYEES} where ${condition} ${inRosterOrder(search)}`

export const readEmployee = async (db, id) => found(await db.row(selectEmployees(sql`employees.id = ${id}`)))
