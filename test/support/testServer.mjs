import { randomUUID } from 'node:crypto'

import { newToken } from '../../server/auth/secrets.js'
import { buildServer } from '../../server/buildServer.js'
import { loadSmallMine } from './smallMine.mjs'
import { createTestDatabase } from './testDatabase.mjs'

export const newHandset = (name = 'Test handset') => ({ id: randomUUID(), name, secret: newToken() })

/** The real server on a database of its own that holds the small mine. Requests reach it with no socket. */
export async function startTestServer (options) {
  const { db, url, drop } = await createTestDatabase()
  const mine = await loadSmallMine(db)
  const app = buildServer(db, options)

  async function call (method, path, { token, body } = {}) {
    const answer = await app.inject({ method, url: path, body, headers: token ? { authorization: `Bearer ${token}` } : {} })
    return { status: answer.statusCode, body: answer.body && answer.json() }
  }

  /** What sign-in answered, with `get` and `post` for that session. */
  async function signIn (account, handset = newHandset()) {
    const credentials = { employeeNumber: account.number, password: mine.password, handset }
    const { status, body } = await call('POST', '/auth/login', { body: credentials })
    if (status !== 200) throw new Error(`Sign-in answered ${status}: ${body.message}`)

    const token = body.accessToken
    return {
      ...body,
      handset,
      get: (path) => call('GET', path, { token }),
      post: (path, record) => call('POST', path, { token, body: record })
    }
  }

  return { app, db, databaseUrl: url, mine, call, signIn, stop: () => app.close().then(drop) }
}
