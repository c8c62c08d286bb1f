import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { recordsFor } from '../../test/support/apiRecords.mjs'
import { startConsole } from '../../test/support/consoleClient.mjs'
import { sql } from '../database/index.js'

let log = ''
const stream = { write: (line) => { log += line } }
const { app, db, mine, call, signIn, signInAnother, stop } = await startConsole({ logger: { level: 'trace', stream } })
after(stop)

const { faceTemplate } = recordsFor(mine)
const VECTOR = String(faceTemplate().vector[0])

// A Buffer is logged as a list of its bytes.
const logged = (...secrets) => secrets.filter((secret) => log.includes(secret) || log.includes(Buffer.from(secret).join()))

describe('the log, at its most talkative, holds no secret', () => {
  beforeEach(() => { log = '' })

  it('after sign-in, an enrolment, the feed and a change of password', async () => {
    const session = await signIn(await mine.addAccount('Pat Private', 'supervisor'))
    await session.post('/face-templates', faceTemplate())
    await session.get('/changes')
    await session.post('/auth/password', { currentPassword: mine.password, newPassword: 'three lamps at the portal' })

    expect(log).toContain('/auth/password')
    expect(logged(mine.password, 'three lamps', session.accessToken, session.handset.secret, VECTOR)).toEqual([])
  })

  it('after a script puts its secrets in the wrong place', async () => {
    const headers = { 'content-type': 'application/json' }
    await call('POST', `/auth/login?password=${mine.password}`, { body: { employeeNumber: mine.password, password: '' } })
    await app.inject({ method: 'POST', url: '/auth/login', headers, body: `{"password":${mine.password}}` })
    await call('GET', `/nowhere?password=${mine.password}`)

    expect(log).toContain('/nowhere')
    expect(logged(mine.password.slice(0, 8))).toEqual([])
  })

  it('after a request that is not valid HTTP', async () => {
    const { accessToken } = await signIn(mine.accounts.supervisor)
    const { port, hostname } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }))
    const brokenRequest = `GET /changes HTTP/1.1\r\nAuthorization: Bearer ${accessToken}\r\nno header\r\n\r\n`
    await text(connect(port, hostname).end(brokenRequest))

    expect(log).toContain('Parse Error')
    expect(logged(accessToken)).toEqual([])
  })

  it('after the database refuses a template, and quotes it', async () => {
    await db.row(sql`alter table face_templates add constraint stands_in_for_a_bug check (version <> 13)`)
    await (await signIn(mine.accounts.supervisor)).post('/face-templates', faceTemplate({ version: 13 }))

    expect(log).toContain('stands_in_for_a_bug')
    expect(logged(VECTOR)).toEqual([])
  })

  it('after an administrator signs in to the console', async () => {
    const { administrator, browser } = await signInAnother()
    const cookies = [...browser.cookies.values()].map(({ value }) => value)

    expect(log).toContain('/console/sign-in')
    expect(logged(administrator.password, browser.csrfToken(), ...cookies)).toEqual([])
  })
})
