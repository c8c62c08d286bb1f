import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { newHandset } from '../../../test/support/testServer.mjs'
import { sql } from '../../database/index.js'

describe('handsets', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const signInOn = (name) => server.signIn(mine.accounts.supervisor, newHandset(name))
  const act = ({ handset }, deed) => browser.post(`/console/handsets/${handset.id}/${deed}`)

  it('are listed with their last user, their last contact in the site\'s time, and their queue', async () => {
    const session = await signInOn('Portal 1')
    await session.get('/changes?pending=4&queued=12')
    await server.db.row(sql`update handsets set last_heard_at = '2025-03-09T03:40Z' where id = ${session.handset.id}`)

    expect((await browser.get('/console/handsets?search=portal+1')).text)
      .toMatch(/Portal 1 Sipho Dube 9 Mar 2025, 05:40 .* 12 waiting/)
  })

  it('warn of a queue before they are revoked', async () => {
    const session = await signInOn('Portal 2')
    await session.get('/changes?pending=0&queued=3')

    expect((await browser.get(`/console/handsets/${session.handset.id}/revoke`)).text).toContain('it held 3 records')
  })

  it('are shut out once revoked, while the same user goes on with another', async () => {
    const [lost, spare] = [await signInOn('Lost'), await signInOn('Spare')]
    await act(lost, 'revoke')

    expect((await lost.get('/changes')).body.code).toBe('handsetRevoked')
    expect((await spare.get('/changes')).status).toBe(200)
  })

  it('work again once restored, but only after a new sign-in', async () => {
    const lost = await signInOn('Found')
    await act(lost, 'revoke')
    await act(lost, 'restore')

    expect((await lost.get('/changes')).status).toBe(401)
    await expect(server.signIn(mine.accounts.supervisor, lost.handset)).resolves.toHaveProperty('accessToken')
  })
})
