import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { addAdministrator, consoleClient, startEmptyConsole } from '../../../test/support/consoleClient.mjs'
import { hashToken } from '../../auth/secrets.js'
import { buildServer } from '../../buildServer.js'
import { sql } from '../../database/index.js'
import { resetAdministrator } from './administrators.js'

describe('signing in to the console', () => {
  let server
  before(async () => { server = await startEmptyConsole() })
  after(() => server.stop())

  const newBrowser = (remoteAddress) => consoleClient(server.app, { remoteAddress })

  async function guessTenTimes (number) {
    for (let guess = 1; guess <= 10; guess++) await newBrowser(`127.0.1.${guess}`).signIn({ number, password: 'wrong' })
  }

  const ageSessions = ({ id }, assignment) =>
    server.db.row(sql`update administrator_sessions set ${assignment} where administrator_id = ${id}`)

  it('opens the steps to a first punch while there is no mine', async () => {
    expect((await newBrowser().signIn(server.administrator)).path).toBe('/console/setup')
  })

  it('goes on to the page that was asked for', async () => {
    const browser = newBrowser()
    const { number, password } = server.administrator
    const signInPage = await browser.get('/console/employees?search=ana')

    expect((await browser.post(signInPage.path, { number, password })).path).toBe('/console/employees?search=ana')
  })

  it('never goes on to an address outside the console', async () => {
    const browser = newBrowser()
    const { number, password } = server.administrator
    const signInPage = await browser.get('/console/sign-in?next=/console/../health')

    expect((await browser.post(signInPage.path, { number, password })).path).toBe('/console/setup')
  })

  it('answers an unknown number as it does a wrong password', async () => {
    const wrong = await newBrowser().signIn({ number: server.administrator.number, password: 'wrong' })
    const unknown = await newBrowser().signIn({ number: 'nobody', password: 'wrong' })

    expect(wrong.text).toContain('Wrong credentials')
    expect(unknown).toMatchObject({ status: wrong.status, text: wrong.text })
  })

  it('does not send a typed password back', async () => {
    expect((await newBrowser().signIn({ number: 'nobody', password: 'my-typed-secret' })).html)
      .not.toContain('my-typed-secret')
  })

  it('stops after ten wrong passwords, however many addresses they came from', async () => {
    const administrator = await addAdministrator(server.db)
    await guessTenTimes(administrator.number)

    expect((await newBrowser().signIn(administrator)).status).toBe(429)
  })

  it('lets the administrator in at their usual address while others are locked out', async () => {
    const { administrator } = await server.signInAnother()
    await guessTenTimes(administrator.number)

    expect((await newBrowser().signIn(administrator)).path).toBe('/console/setup')
  })

  it('lifts the lock-out when the password is reset on the server', async () => {
    const { number } = await addAdministrator(server.db)
    await guessTenTimes(number)
    await resetAdministrator(server.db, { number, password: 'a fresh password' })

    expect((await newBrowser().signIn({ number, password: 'a fresh password' })).path).toBe('/console/setup')
  })

  it('stores only a hash of the session\'s token', async () => {
    const { administrator, browser } = await server.signInAnother()

    expect(await server.db.rows(sql`
      select token_hash from administrator_sessions where administrator_id = ${administrator.id}`))
      .toEqual([{ tokenHash: hashToken(browser.cookies.get('adit_session').value) }])
  })

  it('ends a session that was left alone for two hours', async () => {
    const { administrator, browser } = await server.signInAnother()
    await ageSessions(administrator, sql`last_used_at = now() - interval '121 minutes'`)

    expect(await browser.isSignedIn()).toBe(false)
  })

  it('ends a session after seven days, however busy it was', async () => {
    const { administrator, browser } = await server.signInAnother()
    await ageSessions(administrator, sql`started_at = now() - interval '169 hours'`)

    expect(await browser.isSignedIn()).toBe(false)
  })

  it('makes a copy of the cookie useless on sign-out', async () => {
    const { browser } = await server.signInAnother()
    const copy = browser.cookies.get('adit_session')
    await browser.post('/console/sign-out')
    browser.cookies.set('adit_session', copy)

    expect(await browser.isSignedIn()).toBe(false)
  })

  it('says that nothing was changed when a form is sent after the session has ended', async () => {
    expect((await newBrowser().post('/console/leave-types', { name: 'Study' })).text).toContain('nothing was changed')
  })

  it('takes a form that another server process showed', async (t) => {
    const secondProcess = buildServer(server.db)
    t.after(() => secondProcess.close())
    const browser = consoleClient(secondProcess)
    browser.cookies.set('adit_session', server.browser.cookies.get('adit_session'))

    const page = await browser.post('/console/leave-types', { name: 'Study', _csrf: server.browser.csrfToken() })

    expect(page.text).toContain('Added the leave type Study.')
  })
})
