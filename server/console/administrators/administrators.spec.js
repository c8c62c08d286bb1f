import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { consoleClient, startConsole } from '../../../test/support/consoleClient.mjs'
import { sql } from '../../database/index.js'
import { createAdministrator } from './administrators.js'

describe('administrators', () => {
  let server
  before(async () => { server = await startConsole() })
  after(() => server.stop())

  const changePassword = (browser, currentPassword, repeatedPassword = 'a fresh password') =>
    browser.post('/console/password', { currentPassword, newPassword: 'a fresh password', repeatedPassword })

  it('keeps a password as an Argon2 hash', async () => {
    const { passwordHash } = await server.db.row(sql`select password_hash from administrators limit 1`)

    expect(passwordHash).toMatch(/^\$argon2id\$/)
  })

  it('refuses a number that is taken, in any letter case', async () => {
    const twin = { number: server.administrator.number.toLowerCase(), name: 'Twin', password: 'a long password' }

    await expect(createAdministrator(server.db, twin)).rejects.toThrow('There is already an administrator')
  })

  it('refuses a short password', async () => {
    await expect(createAdministrator(server.db, { number: '7', name: 'Kim', password: 'short' }))
      .rejects.toThrow('10 to 200')
  })

  it('keeps a superintendent out of the console', async () => {
    const credentials = { number: server.mine.accounts.superintendentA.number, password: server.mine.password }

    expect((await consoleClient(server.app).signIn(credentials)).status).toBe(401)
  })

  it('signs in with a changed password', async () => {
    const { administrator, browser } = await server.signInAnother()
    await changePassword(browser, administrator.password)

    expect((await consoleClient(server.app).signIn({ ...administrator, password: 'a fresh password' })).path)
      .toBe('/console')
  })

  it('stays signed in only where the password was changed', async () => {
    const { administrator, browser } = await server.signInAnother()
    const elsewhere = consoleClient(server.app)
    await elsewhere.signIn(administrator)
    await changePassword(browser, administrator.password)

    expect([await browser.isSignedIn(), await elsewhere.isSignedIn()]).toEqual([true, false])
  })

  it('needs the current password to change it', async () => {
    expect((await changePassword(server.browser, 'wrong')).errors)
      .toEqual({ currentPassword: 'That is not your current password.' })
  })

  it('catches a slip in the new password', async () => {
    const page = await changePassword(server.browser, server.administrator.password, 'a fresh passwrod')

    expect(page.errors).toEqual({ repeatedPassword: 'This differs from the new password.' })
  })

  it('keeps a disabled colleague out', async () => {
    const { administrator, browser } = await server.signInAnother()
    await server.browser.post(`/console/administrators/${administrator.id}/disable`)

    expect(await browser.isSignedIn()).toBe(false)
    expect((await browser.signIn(administrator)).text).toContain('Account disabled')
  })

  it('does not revive old sessions when a colleague is enabled again', async () => {
    const { administrator, browser } = await server.signInAnother()
    await server.browser.post(`/console/administrators/${administrator.id}/disable`)
    await server.browser.post(`/console/administrators/${administrator.id}/enable`)

    expect(await browser.isSignedIn()).toBe(false)
    expect((await browser.signIn(administrator)).path).toBe('/console')
  })

  it('lets nobody disable themselves', async () => {
    expect((await server.browser.post(`/console/administrators/${server.administrator.id}/disable`)).status).toBe(403)
  })
})
