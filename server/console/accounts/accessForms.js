import { hashPassword } from '../../auth/secrets.js'
import { sql } from '../../database/index.js'
import { nameOf } from '../employees/employees.js'
import { formPage } from '../forms/index.js'
import { readTunnels } from '../sites/tunnels.js'
import { linkToAccount, readAccount, refuseIfInactive } from './accounts.js'
import { issuedPassword, suggestPassword } from './passwords.js'

async function load (db, { params }) {
  const account = await readAccount(db, params.id)
  return { account, tunnels: await readTunnels(db, sql`superintendent_id = ${account.id}`), back: linkToAccount(account) }
}

async function change (tx, account, assignment, deed) {
  await tx.row(sql`update accounts set ${assignment} where id = ${account.id}`)
  return { summary: `${deed} of ${nameOf(account)}`, next: linkToAccount(account).href }
}

export async function accessForms (app, { db }) {
  formPage(app, db, '/accounts/:id/password', {
    view: 'accounts/resetPassword',
    fields: { password: issuedPassword },
    load: async (db, request) => ({ ...await load(db, request), typed: { password: suggestPassword() } }),
    save: async (tx, { password }, { account }) =>
      change(tx, account, sql`password_hash = ${await hashPassword(password)}`, 'Reset the password')
  })

  formPage(app, db, '/accounts/:id/end-sessions', {
    view: 'accounts/endSessions',
    load,
    save: (tx, values, { account }) =>
      change(tx, account, sql`credential_version = credential_version + 1`, 'Ended the sessions')
  })

  formPage(app, db, '/accounts/:id/disable', {
    view: 'accounts/disable',
    load,
    save: (tx, values, { account }) => change(tx, account, sql`disabled = true`, 'Disabled the account')
  })

  formPage(app, db, '/accounts/:id/enable', {
    view: 'accounts/enable',
    load,
    save (tx, values, { account }) {
      refuseIfInactive(account)
      return change(tx, account, sql`disabled = false`, 'Enabled the account')
    }
  })
}
