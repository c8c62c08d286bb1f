import { hashPassword } from '../../auth/secrets.js'
import { sql } from '../../database/index.js'
import { linkToEmployee, nameOf, readEmployee } from '../employees/employees.js'
import { conflict } from '../errors.js'
import { formPage } from '../forms/index.js'
import { describe, differences } from '../log/logChange.js'
import { linkToAccount, readAccount, refuseIfInactive } from './accounts.js'
import { issuedPassword, suggestPassword } from './passwords.js'
import { checkRights, readMine, RIGHTS_FIELDS, RIGHTS_LABELS, rightsInWords, saveRights, shareOf } from './rights.js'

/** A company's first account is the one that gets it going. After that, no role is chosen for the administrator. */
async function suggestRights (db, mine, { homeSiteId }) {
  const siteIds = [homeSiteId]
  if (await db.row(sql`select from accounts limit 1`)) return { siteIds }

  const idsAtHome = (parts) => parts.filter(({ siteId }) => siteId === homeSiteId).map(({ id }) => id)
  return { role: 'superintendent', siteIds, tunnelIds: idsAtHome(mine.tunnels), crewIds: idsAtHome(mine.crews) }
}

const takeOvers = (mine, rights, accountId) => shareOf(mine, rights).tunnels
  .filter(({ superintendent }) => superintendent && superintendent.id !== accountId)
  .map(({ name, superintendent }) => `Took ${name} over from ${nameOf(superintendent)}`)

export async function rightsForms (app, { db }) {
  formPage(app, db, '/accounts/new/:employeeId', {
    view: 'accounts/issue',
    fields: { ...RIGHTS_FIELDS, password: issuedPassword },

    async load (db, { params }) {
      const employee = await readEmployee(db, params.employeeId)
      const mine = await readMine(db)
      const typed = { ...await suggestRights(db, mine, employee), password: suggestPassword() }
      return { employee, mine, typed, back: linkToEmployee(employee) }
    },

    async save (tx, { password, ...rights }, { employee, mine }) {
      if (employee.accountId) throw conflict(`${employee.fullName} already has an account.`)
      refuseIfInactive(employee)
      checkRights(mine, rights)

      const account = await tx.row(sql`
        insert into accounts (employee_id, role, password_hash)
        values (${employee.id}, ${rights.role}, ${await hashPassword(password)}) returning id`)
      await saveRights(tx, account.id, rights)
      return {
        summary: `Issued an account to ${nameOf(employee)}`,
        details: [...describe(RIGHTS_LABELS, rightsInWords(mine, rights)), ...takeOvers(mine, rights, account.id)],
        next: linkToAccount(account).href
      }
    }
  })

  formPage(app, db, '/accounts/:id/rights', {
    view: 'accounts/rights',
    fields: RIGHTS_FIELDS,

    async load (db, { params }) {
      const account = await readAccount(db, params.id)
      return { account, mine: await readMine(db), typed: account, back: linkToAccount(account) }
    },

    async save (tx, rights, { account, mine, back }) {
      checkRights(mine, rights)
      await saveRights(tx, account.id, rights)
      const changes = differences(RIGHTS_LABELS, rightsInWords(mine, account), rightsInWords(mine, rights))
      return {
        summary: `Changed the rights of ${nameOf(account)}`,
        details: [...changes, ...takeOvers(mine, rights, account.id)],
        next: back.href
      }
    }
  })
}
