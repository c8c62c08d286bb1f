import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { newHandset } from '../../../test/support/testServer.mjs'
import { sql } from '../../database/index.js'

describe('an account\'s access', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const newAccount = () => mine.addAccount('Leo Vega', 'supervisor')
  const act = (account, deed, fields) => browser.post(`/console/accounts/${account.id}/${deed}`, fields)
  const signInStatus = async ({ number }, password = mine.password) =>
    (await server.call('POST', '/auth/login', { body: { employeeNumber: number, password, handset: newHandset() } })).status

  for (const deed of ['password', 'end-sessions', 'disable']) {
    it(`ends at once on "${deed}"`, async () => {
      const account = await newAccount()
      const handset = await server.signIn(account)
      await act(account, deed, { password: 'a fresh password' })

      expect((await handset.get('/changes')).status).toBe(401)
    })
  }

  it('comes back with the password that the page suggested', async () => {
    const account = await newAccount()
    const { html } = await browser.get(`/console/accounts/${account.id}/password`)
    const [, password] = /name="password"[^>]* value="(.+?)"/.exec(html)
    await act(account, 'password', { password })

    expect([await signInStatus(account, password), await signInStatus(account)]).toEqual([200, 401])
  })

  it('does not depend on a space that was pasted with the password', async () => {
    const account = await newAccount()
    await act(account, 'password', { password: 'a fresh password ' })

    expect(await signInStatus(account, 'a fresh password')).toBe(200)
  })

  it('needs a password of ten characters', async () => {
    expect((await act(mine.accounts.gate, 'password', { password: '123456789' })).errors)
      .toEqual({ password: 'Use at least 10 characters.' })
  })

  it('is refused only for as long as the account is disabled', async () => {
    const account = await newAccount()
    await act(account, 'disable')
    const whileDisabled = await signInStatus(account)
    await act(account, 'enable')

    expect([whileDisabled, await signInStatus(account)]).toEqual([403, 200])
  })

  it('is not given back to someone who has left', async () => {
    const account = await newAccount()
    await server.db.row(sql`update employees set active = false where id = ${account.employeeId}`)

    expect((await act(account, 'enable')).text).toContain('Leo Vega is inactive.')
  })

  it('is shown with the handsets that hold a session', async () => {
    const account = await newAccount()
    await server.signIn(account, newHandset('Portal 3'))

    expect((await browser.get(`/console/accounts/${account.id}`)).text).toContain('Signed in on Portal 3')
  })

  it('is not taken from a superintendent without a word about their tunnel', async () => {
    const { superintendentB } = mine.accounts
    const question = await browser.get(`/console/accounts/${superintendentB.id}/disable`)
    const outcome = await act(superintendentB, 'disable')

    expect(question.text).toContain('Nobody will be able to clear Tunnel B')
    expect(outcome.text).toContain('Tunnel B has no superintendent who can act')
  })

  it('is listed by site and role', async () => {
    expect((await browser.get(`/console/accounts?site=${mine.south.id}&show=supervisor`)).rowHeadings)
      .toEqual(['Bree Walsh'])
  })
})
