import { sql } from '../../database/index.js'
import { inRosterOrder } from '../employees/employees.js'
import { conflict, found } from '../errors.js'

export const ROLE_NAMES = {
  employee: 'Employee',
  gate: 'Gate officer',
  supervisor: 'Supervisor',
  superintendent: 'Superintendent'
}

export const selectAccounts = (condition, search) => sql`
  select accounts.id, employee_id, role, disabled, site_ids, tunnel_ids, crew_ids, number, full_name, active
  from accounts_with_rights accounts join employees on employees.id = employee_id
  where ${condition} ${inRosterOrder(search)}`

export const readAccount = async (db, id) => found(await db.row(selectAccounts(sql`accounts.id = ${id}`)))

export const linkToAccount = (account) => ({ href: `/console/accounts/${account.id}`, label: account.fullName })

export function refuseIfInactive ({ fullName, active }) {
  if (!active) throw conflict(`${fullName} is inactive. Make the employee active first.`)
}
