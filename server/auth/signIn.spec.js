import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { newHandset, startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'

const { db, mine, call, signIn, stop } = await startTestServer()
after(stop)

const { supervisor, gate, employee } = mine.accounts

const attempt = (employeeNumber, password, handset) =>
  call('POST', '/auth/login', { body: { employeeNumber, password, handset } })

async function guess (times, employeeNumber, handset) {
  const answers = []
  while (answers.length < times) answers.push(await attempt(employeeNumber, 'a wrong guess', handset))
  return answers
}

describe('signing in', () => {
  it('answers with the account and its rights', async () => {
    const { account } = await signIn(mine.accounts.superintendentA)

    expect(account)
      .toMatchObject({ role: 'superintendent', siteIds: [mine.north.id], tunnelIds: [mine.tunnelA.id], crewIds: [] })
  })

  it('forgives the case of the number and spaces around it, and needs no handset', async () => {
    const { body } = await attempt(` ${supervisor.number.toLowerCase()} `, mine.password)

    expect(body.account.id).toBe(supervisor.id)
  })

  it('refuses a wrong password', async () => {
    expect(await guess(1, supervisor.number))
      .toEqual([{ status: 401, body: { code: 'wrongCredentials', message: 'Wrong credentials' } }])
  })

  it('says that an account is disabled only to someone who knows its password', async () => {
    const leaver = await mine.addAccount('Lou Leaver', 'employee')
    await db.row(sql`update accounts set disabled = true where id = ${leaver.id}`)

    expect(await attempt(leaver.number, mine.password))
      .toMatchObject({ status: 403, body: { message: 'Account disabled' } })
    expect(await attempt(leaver.number, 'a wrong guess')).toMatchObject({ status: 401 })
  })

  it('refuses a handset that has another\'s id and not its secret', async () => {
    const { handset } = await signIn(supervisor)

    expect(await attempt(employee.number, mine.password, { ...newHandset(), id: handset.id }))
      .toMatchObject({ status: 401, body: { code: 'wrongHandsetSecret' } })
  })

  it('refuses a revoked handset', async () => {
    const { handset } = await signIn(supervisor)
    await db.row(sql`update handsets set revoked_at = now() where id = ${handset.id}`)

    expect(await attempt(supervisor.number, mine.password, handset))
      .toMatchObject({ status: 403, body: { code: 'handsetRevoked' } })
  })

  it('leaves no password, token or handset secret in the database', async () => {
    const { accessToken, handset } = await signIn(supervisor)
    const stored = await db.row(sql`
      select password_hash, token_hash, secret_hash
      from sessions join accounts on accounts.id = account_id join handsets on handsets.id = handset_id
      where handset_id = ${handset.id}`)

    expect(stored.passwordHash).toMatch(/^\$argon2id\$/)
    expect([stored.tokenHash.toString(), stored.tokenHash.toString('base64url')]).not.toContain(accessToken)
    expect([stored.secretHash.toString(), stored.secretHash.toString('base64url')]).not.toContain(handset.secret)
  })
})

describe('guessing passwords', () => {
  beforeEach(() => db.row(sql`delete from failed_sign_ins`))

  it('is stopped after 10 wrong ones, even if the next is right', async () => {
    await guess(10, supervisor.number)

    expect(await attempt(supervisor.number, mine.password))
      .toMatchObject({ status: 429, body: { code: 'tooManyAttempts' } })
  })

  it('gains little by sending many at once', async () => {
    const answers = await Promise.all(Array.from({ length: 40 }, () => attempt(supervisor.number, 'a wrong guess')))

    expect(answers.filter(({ status }) => status !== 429).length).toBeLessThanOrEqual(13)
  })

  it('gains nothing by moving to a handset that the guesser has registered', async () => {
    const { handset } = await signIn(employee)
    await guess(10, supervisor.number)

    expect(await guess(1, supervisor.number, handset)).toMatchObject([{ status: 429 }])
  })

  it('is forgotten after 15 minutes', async () => {
    await guess(10, supervisor.number)
    await db.row(sql`update failed_sign_ins set expires_at = expires_at - interval '15 minutes'`)

    expect((await attempt(supervisor.number, mine.password)).status).toBe(200)
  })

  it('does not lock the owner out of their own handset', async () => {
    const { handset } = await signIn(supervisor)
    await guess(10, supervisor.number)

    expect((await attempt(supervisor.number, mine.password, handset)).status).toBe(200)
  })

  it('does not lock out the rest of the shift behind the same address', async () => {
    await Promise.all([supervisor, employee].map(({ number }) => guess(11, number)))

    expect((await attempt(gate.number, mine.password, newHandset())).status).toBe(200)
  })

  it('stops an address after 1,000 wrong ones, but not the known handsets behind it', async () => {
    const { handset } = await signIn(supervisor)
    await guess(1, 'nobody')
    await db.row(sql`update failed_sign_ins set failures = 1000`)

    expect((await attempt(gate.number, mine.password, newHandset())).status).toBe(429)
    expect((await attempt(gate.number, mine.password, handset)).status).toBe(200)
  })

  it('gets the same answers for an account, an employee with none, and a number that does not exist', async () => {
    const forAnAccount = await guess(11, supervisor.number)

    expect(await guess(11, mine.ana.number)).toEqual(forAnAccount)
    expect(await guess(11, 'E999999')).toEqual(forAnAccount)
  })

  it('does not learn whether a number exists from how its other spellings are counted', async () => {
    const { employeeId } = await mine.addAccount('Ilse Roos', 'employee')
    await db.row(sql`update employees set number = 'IK1' where id = ${employeeId}`)

    // PostgreSQL and JavaScript do not agree on the small forms of the dotted I and the Kelvin sign.
    async function answersToOtherSpellings (digit) {
      await guess(10, `IK${digit}`)
      return [...await guess(1, `\u0130K${digit}`), ...await guess(1, `I\u212A${digit}`)]
    }

    expect(await answersToOtherSpellings(1)).toEqual(await answersToOtherSpellings(2))
  })
})
