import { tryPassword } from '../../auth/tryPassword.js'
import { sql } from '../../database/index.js'
import { redirectWith } from '../flash.js'
import { field, FieldRefusal, newForm, submitForm } from '../forms/index.js'
import { changeOwnPassword } from './administrators.js'
import { endSession, startSession } from './sessions.js'

const FIELDS = { currentPassword: field.password, newPassword: field.newPassword, repeatedPassword: field.password }

async function checkPasswords (db, { id }, { currentPassword, newPassword, repeatedPassword }) {
  if (newPassword !== repeatedPassword) throw new FieldRefusal('repeatedPassword', 'This differs from the new password.')

  const { passwordHash } = await db.row(sql`select password_hash from administrators where id = ${id}`)
  const isRight = await tryPassword(db, { login: id, source: id, password: currentPassword, passwordHash })
  if (!isRight) throw new FieldRefusal('currentPassword', 'That is not your current password.')
}

export async function ownAccountRoutes (app, { db }) {
  const show = (reply, form) => reply.viewAsync('administrators/password', { form })

  app.get('/password', (request, reply) => show(reply, newForm()))

  app.post('/password', (request, reply) => submitForm(request, reply, {
    fields: FIELDS,
    show: (form) => show(reply, form),
    async save (passwords) {
      await checkPasswords(db, request.administrator, passwords)
      await startSession(db, reply, await changeOwnPassword(db, request.administrator, passwords.newPassword))
      return redirectWith(reply, '/console/administrators', 'Changed your password, and signed you out everywhere else.')
    }
  }))

  app.post('/sign-out', async (request, reply) => {
    await endSession(db, request, reply)
    return redirectWith(reply, '/console/sign-in', 'You are signed out.')
  })
}
