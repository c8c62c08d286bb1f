import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { sql } from '../../database/index.js'

describe('employees', () => {
  let server, browser, mine
  before(async () => {
    ({ browser, mine } = server = await startConsole())
    await server.db.row(sql`
      insert into employees (number, full_name, home_site_id)
      select n, 'Miner ' || lpad((20001 - n)::text, 5, '0'), ${mine.south.id} from generate_series(1, 20000) n`)
  })
  after(() => server.stop())

  const add = (fields) =>
    browser.post('/console/employees/new', {
      number: 'N1', fullName: 'Nia Cole', homeSiteId: mine.north.id, active: 'on', ...fields
    })
  const list = (query) => browser.get(`/console/employees?${new URLSearchParams(query)}`)

  it('finds a name whatever its accents, case and word order', async () => {
    expect((await list({ search: 'MUNOZ ines' })).rowHeadings).toEqual(['Inés Muñoz'])
  })

  it('puts the exact number above the numbers that contain it', async () => {
    expect((await list({ search: '417' })).rowHeadings[0]).toBe('Miner 19584')
  })

  it('takes % in a search as a character', async () => {
    expect((await list({ search: '%' })).text).toContain('Nobody found')
  })

  it('lists one crew', async () => {
    expect((await list({ site: mine.north.id, crew: mine.drillers.id })).rowHeadings)
      .toEqual(['Ana Ruvo', 'Ben Okoro', 'Eli Moyo'])
  })

  it('pages through 20,000 and keeps the filter', async () => {
    const page = await list({ site: mine.south.id, search: 'miner', page: 2 })

    expect(page.rowHeadings[0]).toBe('Miner 00051')
    expect(page.text).toContain('51–100 of 20,000')
    expect(page.html).toContain(`href="?site=${mine.south.id}&amp;search=miner&amp;page=3"`)
  })

  it('shows the last page for one past the end', async () => {
    expect((await list({ search: 'miner', page: 999 })).text).toContain('19,951–20,000 of 20,000')
  })

  it('never offers the whole roster when an account is issued', async () => {
    expect((await browser.get('/console/accounts/new')).rowHeadings).toHaveLength(50)
  })

  it('tells 00417 from 417', async () => {
    expect((await add({ number: '00417' })).text).toContain('Added the employee Nia Cole (00417).')
  })

  it('refuses a number that is taken', async () => {
    expect((await add({ number: mine.ana.number.toLowerCase() })).errors.number)
      .toContain('Another employee has this number.')
  })

  it('refuses a crew of another site', async () => {
    expect((await add({ homeSiteId: mine.south.id, crewId: mine.drillers.id })).errors)
      .toEqual({ crewId: 'Choose a crew of the home site, or no crew.' })
  })

  it('refuses a site that does not exist', async () => {
    expect((await add({ homeSiteId: randomUUID() })).errors).toEqual({ homeSiteId: 'Choose a site from the list.' })
  })

  it('disables the account of someone who is made inactive, and logs that too', async () => {
    const leaver = await mine.addAccount('Leo Vega', 'supervisor')
    const handset = await server.signIn(leaver)
    await browser.post(`/console/employees/${leaver.employeeId}/edit`, { ...leaver, homeSiteId: mine.north.id })

    expect((await handset.get('/leave-requests')).status).toBe(401)
    expect((await server.lastLogged()).details).toEqual(['Active: yes → no', 'Account disabled: no → yes'])
  })
})
