import { LIMITS } from '@adit/rules'

import { readPack } from '../feed/readPack.js'
import { fields, text, uuid } from '../http/schemas.js'
import { endSession } from './sessions.js'
import { changePassword, signIn } from './signIn.js'

const SIGN_IN_BODY_BYTES = 8 * 1024

const password = text(LIMITS.longestPassword)
const handset = fields({ id: uuid, name: text(), secret: { ...text(128), minLength: 32 } })

export async function signInRoutes (app, { db }) {
  app.post('/auth/login', {
    bodyLimit: SIGN_IN_BODY_BYTES,
    schema: {
      summary: 'Signs in, and answers with a token, the account and the reference pack.',
      security: [],
      body: fields({ employeeNumber: text(), password }, { handset })
    }
  }, async (request) => {
    const session = await signIn(db, request.body, request.ip)
    return { ...session, ...await readPack(db, session.account) }
  })
}

export async function sessionRoutes (app, { db }) {
  app.post('/auth/password', {
    schema: {
      summary: 'Changes the account\'s own password, and ends its other sessions.',
      body: fields({ currentPassword: password, newPassword: { ...password, minLength: LIMITS.shortestPassword } })
    }
  }, (request) => changePassword(db, request.session, request.body))

  app.post('/auth/logout', { schema: { summary: 'Revokes the token.' } }, async (request, reply) => {
    await endSession(db, request.session)
    return reply.code(204).send()
  })
}
