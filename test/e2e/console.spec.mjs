import { execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { after, before, describe, it } from 'node:test'
import { parse } from 'csv-parse/sync'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { launchBrowser } from '../support/browser.mjs'
import { createTestDatabase } from '../support/testDatabase.mjs'
import { newHandset } from '../support/testServer.mjs'

const PROJECT = new URL('../..', import.meta.url)

const FENCE = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>
  121.50,-30.78,0 121.51,-30.78,0 121.51,-30.77,0 121.50,-30.77,0 121.50,-30.78,0
</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`

const AT_THE_PORTAL = { lat: -30.775, lng: 121.505, accuracyM: 8, geoStatus: 'accepted' }

const ROSTER = `Employee number,Full name,Site,Crew
1001,Thandi Mokoena,Long Reef,
00417,Inés Muñoz,Long Reef,Night shift
417,Ben Okoro,Long Reef,Night shift
`

const fileOf = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) })

async function addressOf (server) {
  for await (const line of createInterface(server.stdout)) {
    if (line.includes('listening at')) return line.split(' ').at(-1)
  }
  throw new Error('The server ended before it listened.')
}

// One story: each step goes on from where the last one stopped.
describe('a company gets from an empty database to a timesheet', () => {
  const cleanUps = []
  const browserErrors = []
  let settings, page, password

  before(async () => {
    const { db, url, drop } = await createTestDatabase()
    cleanUps.push(drop)
    await db.rows(sql`drop schema public cascade`)
    await db.rows(sql`create schema public`)

    settings = { cwd: PROJECT, env: { ...process.env, DATABASE_URL: url, PORT: '0', TLS_CERT_FILE: '', TLS_KEY_FILE: '' } }
    const server = spawn(process.execPath, ['server/main.js'], { ...settings, stdio: ['ignore', 'pipe', 'inherit'] })
    const hasEnded = once(server, 'exit')
    cleanUps.push(() => server.kill() && hasEnded)
    const baseURL = await addressOf(server)

    const browser = await launchBrowser()
    cleanUps.push(() => browser.close())
    page = await browser.newPage({ baseURL })
    page.on('console', (message) => message.type() === 'error' && browserErrors.push(message.text()))
    page.on('pageerror', (error) => browserErrors.push(error.message))
  })

  after(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp()
  })

  const press = (name) => page.getByRole('button', { name, exact: true }).click()
  const openFromMenu = (name) => page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click()
  const takeNextStep = (name) => page.getByLabel('Getting started').getByRole('link', { name }).click()
  const outcome = () => page.getByRole('status').innerText()

  async function callApi (path, body, token) {
    const headers = { 'content-type': 'application/json', ...token && { authorization: `Bearer ${token}` } }
    return (await fetch(new URL(path, page.url()), { method: 'POST', headers, body: JSON.stringify(body) })).json()
  }

  it('is told how to create the first administrator', async () => {
    await page.goto('/')

    expect(await page.getByRole('main').innerText()).toContain('npm run admin -- create-administrator')
  })

  it('creates one by command and signs in', async () => {
    const input = randomUUID()
    execFileSync('npm', ['run', 'admin', '--', 'create-administrator', '7', 'Ada Marsh'], { ...settings, input })

    await page.getByLabel('Administrator number').fill('7')
    await page.getByLabel('Password').fill(input)
    await press('Sign in')
    await page.waitForURL('/console/setup')

    expect(await page.locator('[aria-current=step] h2').innerText()).toBe('Add a site')
  })

  it('adds a site', async () => {
    await page.getByRole('link', { name: 'Add a site' }).click()
    await page.getByLabel('Name').fill('Long Reef')
    await page.getByLabel('Time zone').selectOption({ label: 'Perth, Australia' })
    await press('Add site')

    expect(await outcome()).toBe('Added the site Long Reef.')
  })

  it('imports its geofence from a KML file', async () => {
    await takeNextStep('Import its geofence')
    await page.getByLabel('Geofence file').setInputFiles(fileOf('Long Reef.kml', FENCE))
    await press('Preview')
    await press('Save geofence')

    expect(await outcome()).toContain('geofence of Long Reef')
  })

  it('adds a tunnel', async () => {
    await takeNextStep('Add a tunnel')
    await page.getByLabel('Name').fill('Main decline')
    await press('Add tunnel')

    expect(await outcome()).toBe('Added the tunnel Main decline at Long Reef.')
  })

  it('imports the roster from a CSV file', async () => {
    await takeNextStep('Import the roster')
    await page.getByLabel('Roster file').setInputFiles(fileOf('roster.csv', ROSTER))
    await press('Preview')
    await press('Import 3 people')
    await page.waitForURL('/console/employees')

    expect(await page.getByRole('rowheader').allInnerTexts()).toEqual(['Ben Okoro', 'Inés Muñoz', 'Thandi Mokoena'])
  })

  it('issues the superintendent\'s account as the console suggests it', async () => {
    await takeNextStep('Issue the superintendent’s account')
    await page.getByRole('link', { name: 'Choose Thandi Mokoena' }).click()
    password = await page.getByLabel('Password').inputValue()
    await press('Issue account')

    expect(await outcome()).toBe('Issued an account to Thandi Mokoena (1001).')
    expect(await page.getByLabel('Getting started').innerText()).toContain('Sign in on a handset')
  })

  it('punches a night shift through the API', async () => {
    const { accessToken, pack } = await callApi('/auth/login', { employeeNumber: '1001', password, handset: newHandset() })
    const employeeId = pack.employees.find(({ number }) => number === '00417').id
    const punch = (direction, at) => callApi('/punches', {
      id: randomUUID(), employeeId, tunnelId: pack.tunnels[0].id, direction, at, matchScore: 0.93, ...AT_THE_PORTAL
    }, accessToken)

    expect(await punch('in', '2025-03-09T21:50:00+08:00')).toMatchObject({ geoStatus: 'accepted' })
    expect(await punch('out', '2025-03-10T06:10:00+08:00')).toMatchObject({ geoStatus: 'accepted' })
  })

  it('downloads the timesheet for the dates just typed, with that shift in the site\'s time', async () => {
    await openFromMenu('Timesheets')
    await page.getByLabel('From', { exact: true }).fill('2025-03-01')
    await page.getByLabel('To', { exact: true }).fill('2025-03-31')
    const download = page.waitForEvent('download')
    await press('Download timesheet')

    expect(parse(await readFile(await (await download).path()), { bom: true, columns: true })).toMatchObject([{
      'Employee number': expect.stringContaining('00417'),
      'Full name': 'Inés Muñoz',
      Crew: 'Night shift',
      Date: '2025-03-09',
      In: '2025-03-09 21:50',
      Out: '2025-03-10 06:10',
      Minutes: '500'
    }])
  })

  it('is no longer shown the steps', async () => {
    expect(await page.getByLabel('Getting started').count()).toBe(0)
  })

  it('finds each of the six changes in the log', async () => {
    await openFromMenu('Log')
    await page.waitForURL('/console/log')

    expect((await page.getByRole('rowheader').allInnerTexts()).reverse()).toEqual(
      ['administrator', 'site', 'geofence', 'tunnel', 'roster', 'account']
        .map((subject) => expect.stringContaining(subject)))
  })

  it('met no page that broke the content policy or missed a file', () => {
    expect(browserErrors).toEqual([])
  })
})
