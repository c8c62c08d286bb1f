import { after, before, describe, it } from 'node:test'
import { HOUR } from '@adit/rules'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { serveToChromium } from '../../../test/support/consolePage.mjs'
import { hoursAgo, signInStaff } from '../../../test/support/shiftStaff.mjs'

describe('the surface record, left open in a browser', () => {
  let server, staff, chromium
  before(async () => {
    staff = await signInStaff(server = await startConsole())
    await staff.punch(server.mine.ana, 'in', hoursAgo(1))
    chromium = await serveToChromium(server)
  })
  after(() => chromium.close().then(server.stop))

  async function open () {
    const page = await chromium.newPage()
    await page.clock.install()
    await page.goto('/console')
    return page
  }

  async function textOnceStale (page, wait = '00:10') {
    await page.clock.fastForward(wait)
    await page.getByText('This record is out of date').waitFor()
    return page.locator('main').innerText()
  }

  it('shows a new name with no reload', async () => {
    const page = await open()
    await staff.punch(server.mine.ben, 'in', hoursAgo(0))

    await page.clock.fastForward('00:10')

    expect(await page.getByRole('row', { name: 'Ben Okoro' }).innerText()).toContain('Inside')
  })

  it('keeps the last names, marked out of date, when the server cannot be reached', async () => {
    const page = await open()
    await page.context().setOffline(true)

    expect(await textOnceStale(page)).toMatch(/The server is not answering.*Ana Ruvo/s)
  })

  it('does not take an error page for the record', async () => {
    const page = await open()
    await page.route('**/console/surface', (route) => route.fulfill({ status: 503, body: 'Database down' }))

    expect(await textOnceStale(page)).toContain('Ana Ruvo')
  })

  it('drops the warning when the server answers again', async () => {
    const page = await open()
    await page.context().setOffline(true)
    await textOnceStale(page)

    await page.context().setOffline(false)
    await page.clock.fastForward('00:10')
    await page.getByText('This record is out of date').waitFor({ state: 'hidden' })

    expect(await page.title()).toBe('Surface record · Adit')
  })

  it('says that the session has ended', async () => {
    const page = await open()
    await page.context().clearCookies()

    expect(await textOnceStale(page)).toMatch(/Your session has ended.*Ana Ruvo/s)
  })

  it('is out of date as soon as a computer wakes, before any request has failed', async () => {
    const page = await open()
    await page.route('**/console/surface', () => {})

    await page.clock.fastForward(8 * HOUR)

    expect(await page.getByText('This record is out of date').isVisible()).toBe(true)
  })

  it('prints its time, and the warning when it is out of date', async () => {
    const page = await open()
    await page.emulateMedia({ media: 'print' })
    await page.context().setOffline(true)

    expect(await textOnceStale(page)).toMatch(/As at \d+ \w+ \d{4}, \d\d:\d\d:\d\d \(Africa\/Johannesburg\)/)
  })
})
