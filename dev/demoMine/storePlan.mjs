import { hashPassword } from '../../server/auth/secrets.js'
import { createAdministrator } from '../../server/console/administrators/administrators.js'
import { insertInto } from '../../server/database/index.js'
import { ADMINISTRATOR, PASSWORD } from './logins.mjs'
import { SITES } from './places.mjs'

export async function storePlan (tx, mine) {
  const insert = (table, fields, rows) => tx.rows(insertInto(table, fields, Object.values(rows)))
  const passwordHash = await hashPassword(PASSWORD)
  const accounts = Object.values(mine.accounts).map((account) => ({ ...account, passwordHash }))

  await createAdministrator(tx, { number: ADMINISTRATOR.number, name: ADMINISTRATOR.fullName, password: PASSWORD })
  await insert('sites', ['id', 'name', 'timeZone', 'geofence', 'toleranceM'], SITES)
  await insert('leave_types', ['name'], mine.leaveTypes)
  await insert('crews', ['id', 'siteId', 'name'], mine.crews)
  await insert('employees', ['id', 'number', 'fullName', 'homeSiteId', 'crewId', 'isContractor'], mine.employees)
  await insert('accounts', ['id', 'employeeId', 'role', 'passwordHash', 'disabled'], accounts)
  await insert('tunnels', ['id', 'siteId', 'name', 'superintendentId'], mine.tunnels)
  await insert('account_sites', ['accountId', 'siteId'],
    accounts.flatMap(({ id, siteIds }) => siteIds.map((siteId) => ({ accountId: id, siteId }))))
  await insert('account_crews', ['accountId', 'crewId'],
    accounts.flatMap(({ id, crewIds }) => crewIds.map((crewId) => ({ accountId: id, crewId }))))
}
