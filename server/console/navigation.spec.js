import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../test/support/consoleClient.mjs'
import { sql } from '../database/index.js'

describe('the frame around every page', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  it('marks the one section that a page belongs to', async () => {
    const { html } = await browser.get(`/console/tunnels/${mine.tunnelA.id}`)

    expect(html.match(/[^"]+(?=" aria-current)/g)).toEqual(['/console/sites'])
  })

  it('shows an alarm to an administrator who is busy on another page', async () => {
    const callOut = { id: randomUUID(), tunnelId: mine.tunnelA.id, startedAt: new Date().toISOString(), state: 'open' }
    await (await server.signIn(mine.accounts.superintendentA)).post('/call-outs', callOut)
    await server.db.row(sql`
      insert into alarms (call_out_id, tunnel_id, kind, people)
      values (${callOut.id}, ${callOut.tunnelId}, 'contested', ${JSON.stringify([{ employeeId: mine.ana.id }])})`)

    expect((await browser.get('/console/employees')).html).toContain('Someone may be inside a cleared tunnel.')
  })
})
