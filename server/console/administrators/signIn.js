import { LIMITS } from '@adit/rules'

import { tryPassword } from '../../auth/tryPassword.js'
import { sql } from '../../database/index.js'
import { Refusal } from '../../http/Refusal.js'
import { field, newForm, submitForm } from '../forms/index.js'
import { protectForms } from '../protection.js'
import { startSession } from './sessions.js'

const SIGN_IN_BODY_BYTES = 8 * 1024
const FIELDS = { number: field.text(LIMITS.numberLength), password: field.password }
const CONSOLE_PAGE = /^\/console\/[\w-][\w/-]*(\?[!-~]*)?$/

// The address of the last sign-in has an allowance of its own, so nobody can lock the control room out from elsewhere.
// A new password starts the count again.
const loginOf = ({ id, credentialVersion, lastAddress }, address) =>
  `${id} ${credentialVersion} from ${address === lastAddress ? address : 'elsewhere'}`

async function identify (db, { number, password }, address) {
  const administrator = await db.row(sql`select * from administrators where lower(number) = lower(${number})`)
  const isRight = await tryPassword(db, {
    login: administrator ? loginOf(administrator, address) : `console ${number.toLowerCase()}`,
    source: `console ${address}`,
    password,
    passwordHash: administrator?.passwordHash
  })
  if (!isRight) throw new Refusal(401, 'wrongCredentials', 'Wrong credentials')
  if (administrator.disabled) throw new Refusal(403, 'accountDisabled', 'Account disabled')

  await db.row(sql`update administrators set last_address = ${address} where id = ${administrator.id}`)
  return administrator
}

async function firstPage (db, { next }) {
  if (typeof next === 'string' && CONSOLE_PAGE.test(next)) return next
  return await db.row(sql`select from tunnels limit 1`) ? '/console' : '/console/setup'
}

export async function signInRoutes (app, { db }) {
  await protectForms(app, 'adit_sign_in')

  async function show (reply, form) {
    const hasAdministrator = Boolean(await db.row(sql`select from administrators limit 1`))
    return reply.viewAsync('administrators/signIn', { form, hasAdministrator })
  }

  app.get('/sign-in', (request, reply) => {
    const problem = request.query.unsaved ? 'Your session had ended, so nothing was changed. Sign in and try again.' : null
    return show(reply, { ...newForm(), problem })
  })

  app.post('/sign-in', { bodyLimit: SIGN_IN_BODY_BYTES }, (request, reply) => submitForm(request, reply, {
    fields: FIELDS,
    show: (form) => show(reply, form),
    async save (credentials) {
      await startSession(db, reply, await identify(db, credentials, request.ip))
      return reply.redirect(await firstPage(db, request.query), 303)
    }
  }))
}
