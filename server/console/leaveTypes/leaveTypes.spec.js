import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { sql } from '../../database/index.js'

describe('leave types', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const offered = async () => (await server.signIn(mine.accounts.employee)).pack.leaveTypes

  async function addAndRetire (name) {
    await browser.post('/console/leave-types', { name })
    const { id } = await server.db.row(sql`select id from leave_types where name = ${name}`)
    await browser.post(`/console/leave-types/${id}/retire`)
    return id
  }

  it('refuses a name that is taken, in any letter case', async () => {
    expect((await browser.post('/console/leave-types', { name: 'ANNUAL' })).errors.name)
      .toContain('already a type with this name')
  })

  it('stops offering a retired type', async () => {
    await addAndRetire('Study')

    expect(await offered()).not.toContain('Study')
  })

  it('offers a restored type again', async () => {
    await browser.post(`/console/leave-types/${await addAndRetire('Parental')}/restore`)

    expect(await offered()).toContain('Parental')
  })

  it('still takes a request that was waiting on a handset when its type was retired', async () => {
    const handset = await server.signIn(mine.accounts.employee)
    await addAndRetire('Jury')
    const { employeeId } = mine.accounts.employee
    const request = {
      id: randomUUID(), employeeId, type: 'Jury', startDate: '2027-03-03', endDate: '2027-03-05', status: 'pending'
    }

    expect((await handset.post('/leave-requests', request)).status).toBe(201)
  })

  it('adds none of the usual types to a company that has its own', async () => {
    await browser.post('/console/sites/new', { name: 'East', timeZone: 'UTC', toleranceM: 30 })

    expect(await offered()).not.toContain('Unpaid')
  })
})
