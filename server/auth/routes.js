import { LIMITS } from '@adit/rules'

import { withPack } from '../feed/pack.js'
import { count, fields, text, uuid } from '../http/schemas.js'
import { endSession } from './sessions.js'
import { changePassword, signIn } from './signIn.js'
import { signInAnswer } from './signInAnswer.js'

const SIGN_IN_BODY_BYTES = 8 * 1024

const password = text(LIMITS.longestPassword)
const handset = fields({ id: uuid, name: text(), secret: { ...text(128), minLength: 32 } })

export async function signInRoutes (app, { db }) {
  app.post('/auth/login', {
    bodyLimit: SIGN_IN_BODY_BYTES,
    schema: {
      summary: 'Signs in, and answers with a token, the account and the reference pack.',
      security: [],
      body: fields({ employeeNumber: text(), password }, { handset }),
      answers: { 200: { description: 'Signed in.', ...signInAnswer } }
    }
  }, async (request, reply) => {
    const answer = await withPack(db, await signIn(db, request.body, request.ip))
    return reply.type('application/json; charset=utf-8').send(answer)
  })
}

export async function sessionRoutes (app, { db }) {
  app.post('/auth/password', {
    schema: {
      summary: 'Changes the account\'s own password, and ends its other sessions.',
      body: fields({ currentPassword: password, newPassword: { ...password, minLength: LIMITS.shortestPassword } }),
      answers: { 200: { description: 'Changed. This token stays good.', ...fields({ credentialVersion: count }) } }
    }
  }, (request) => changePassword(db, request.session, request.body))

  app.post('/auth/logout', {
    schema: { summary: 'Revokes the token.', answers: { 204: { description: 'Signed out.', type: 'null' } } }
  }, async (request, reply) => {
    await endSession(db, request.session)
    return reply.code(204).send()
  })
}
