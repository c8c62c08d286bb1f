import { afterEach, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { startEmptyConsole } from '../../../test/support/consoleClient.mjs'

describe('an empty database', () => {
  let server, browser
  beforeEach(async () => { ({ browser } = server = await startEmptyConsole()) })
  afterEach(() => server.stop())

  const addSite = () =>
    browser.post('/console/sites/new', { name: 'North', timeZone: 'Africa/Johannesburg', toleranceM: 30 })

  it('opens every page that the menu and the steps link to', async () => {
    const { html } = await browser.get('/console/setup')
    const paths = new Set([...html.matchAll(/href="(\/console.*?)"/g)].map(([, path]) => path))

    expect(paths.size).toBeGreaterThan(15)
    for (const path of paths) expect([path, (await browser.get(path)).status]).toEqual([path, 200])
  })

  it('offers a page\'s main action beside its title', async () => {
    expect((await browser.get('/console/employees')).text).toContain('Import a roster')
  })

  it('points to the next step once one is done', async () => {
    expect((await browser.get('/console/sites')).html).toMatch(/Step 1 of 8.*?>Add a site</s)
    expect((await addSite()).html).toMatch(/Step 2 of 8.*?>Import its geofence</s)
  })

  it('gets the usual leave types with its first site', async () => {
    await addSite()

    expect((await browser.get('/console/leave-types')).rowHeadings).toEqual(['Annual', 'Family', 'Sick', 'Unpaid'])
  })
})
