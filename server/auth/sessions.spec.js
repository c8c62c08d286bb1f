import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { forgetExpiredSignIns } from './sessions.js'

const { db, mine, call, signIn, stop } = await startTestServer()
after(stop)

const isAlive = async (session) => (await session.get('/leave-requests')).status !== 401
const whichAreAlive = (...sessions) => Promise.all(sessions.map(isAlive))

async function signInTwice () {
  const account = await mine.addAccount('Sam Twice', 'supervisor')
  return { account, first: await signIn(account), second: await signIn(account) }
}

describe('of an account\'s two sessions', () => {
  it('signing out ends one', async () => {
    const { first, second } = await signInTwice()
    await first.post('/auth/logout')

    expect(await whichAreAlive(first, second)).toEqual([false, true])
  })

  it('revoking a handset ends the one on it', async () => {
    const { first, second } = await signInTwice()
    await db.row(sql`update handsets set revoked_at = now() where id = ${first.handset.id}`)

    expect(await whichAreAlive(first, second)).toEqual([false, true])
  })

  it('disabling the account ends both at once', async () => {
    const { account, first, second } = await signInTwice()
    await db.row(sql`update accounts set disabled = true where id = ${account.id}`)

    expect(await whichAreAlive(first, second)).toEqual([false, false])
  })

  it('enabling the account again brings back neither', async () => {
    const { account, first, second } = await signInTwice()
    for (const disabled of [true, false]) {
      await db.row(sql`update accounts set disabled = ${disabled} where id = ${account.id}`)
    }

    expect(await whichAreAlive(first, second)).toEqual([false, false])
  })

  it('housekeeping deletes only one that has expired', async () => {
    const { account, first, second } = await signInTwice()
    await db.row(sql`update sessions set expires_at = now() where handset_id = ${first.handset.id}`)
    await forgetExpiredSignIns(db)

    expect(await db.rows(sql`select handset_id from sessions where account_id = ${account.id}`))
      .toEqual([{ handsetId: second.handset.id }])
  })
})

describe('changing a password', () => {
  const newPassword = 'three lamps at the portal'
  const change = (session, particulars) =>
    session.post('/auth/password', { currentPassword: mine.password, newPassword, ...particulars })

  it('makes the new one the only one that signs in', async () => {
    const { account, first } = await signInTwice()
    const attempt = (password) => call('POST', '/auth/login', { body: { employeeNumber: account.number, password } })
    await change(first)

    expect([await attempt(newPassword), await attempt(mine.password)]).toMatchObject([{ status: 200 }, { status: 401 }])
  })

  it('keeps this session and ends the others', async () => {
    const { first, second } = await signInTwice()
    await change(first)

    expect(await whichAreAlive(first, second)).toEqual([true, false])
  })

  it('needs the current one, and refuses with 403 because a 401 would sign the handset out', async () => {
    const { first } = await signInTwice()

    expect(await change(first, { currentPassword: 'a wrong guess' }))
      .toMatchObject({ status: 403, body: { code: 'wrongPassword' } })
  })

  it('refuses a new one that is too short, and says so', async () => {
    const { first } = await signInTwice()

    expect((await change(first, { newPassword: 'short' })).body.message)
      .toBe('"newPassword" must NOT have fewer than 10 characters.')
  })

  it('gives whoever finds a signed-in handset only 10 guesses', async () => {
    const { first } = await signInTwice()
    for (let guesses = 0; guesses < 10; guesses++) await change(first, { currentPassword: 'a wrong guess' })

    expect((await change(first)).status).toBe(429)
  })
})
