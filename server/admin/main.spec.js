import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { addAdministrator, consoleClient } from '../../test/support/consoleClient.mjs'
import { createTestDatabase } from '../../test/support/testDatabase.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { newToken } from '../auth/secrets.js'
import { sql } from '../database/index.js'
import { fileOf, kmlOf, kmlPolygon, moved, SQUARE } from '../imports/__fixtures__/files.js'
import { runAdmin } from './__fixtures__/runAdmin.js'

const NEXT_DOOR = moved(SQUARE, 0, 0.02)
const rosterOf = (...rows) => ({ 'staff.csv': fileOf('Employee number,Full name,Site', ...rows) })

describe('the admin command', () => {
  let server

  before(async () => { server = await startTestServer() })
  after(() => server.stop())

  const admin = (args, options) => runAdmin(server.databaseUrl, args, options)
  const employee = (number) => server.db.row(sql`select full_name from employees where number = ${number}`)
  const fenceOf = async (name) => (await server.db.row(sql`select geofence from sites where name = ${name}`)).geofence
  const signIn = async (credentials) => (await consoleClient(server.app).signIn(credentials)).status

  it('creates an administrator whose password is the line on standard input', async () => {
    const password = `two ${newToken()}`
    await admin(['create-administrator', '9001', 'Ada Marsh'], { input: `${password}\r\n` })

    expect(await signIn({ number: '9001', password })).toBe(200)
  })

  it('migrates an empty database first', async (test) => {
    const { db, url, drop } = await createTestDatabase()
    test.after(drop)
    await db.row(sql`drop schema public cascade`)
    await db.row(sql`create schema public`)
    await runAdmin(url, ['create-administrator', '1', 'Ada Marsh'], { input: newToken() })

    expect(await db.rows(sql`select name from administrators`)).toEqual([{ name: 'Ada Marsh' }])
  })

  it('lets a locked-out administrator back in with a new password', async () => {
    const { number } = await addAdministrator(server.db)
    for (let guess = 0; guess < 10; guess++) await signIn({ number, password: 'wrong' })
    const password = newToken()
    expect(await signIn({ number, password })).toBe(429)

    await admin(['reset-administrator', number], { input: password })

    expect(await signIn({ number, password })).toBe(200)
  })

  it('signs out an administrator whom it disables', async () => {
    const administrator = await addAdministrator(server.db)
    const browser = consoleClient(server.app)
    await browser.signIn(administrator)
    await admin(['disable-administrator', administrator.number])

    expect((await browser.get('/console/log')).path).toContain('/console/sign-in')
    expect(await signIn(administrator)).toBe(403)
  })

  it('imports a roster from the folder where npm was run', async () => {
    const { status } = await admin(['import-roster', 'staff.csv'], { files: rosterOf('A1,Kofi Mensah,North') })

    expect([status, await employee('A1')]).toEqual([0, { fullName: 'Kofi Mensah' }])
  })

  it('prints everyone that it read in a dry run, and imports nobody', async () => {
    const { number } = server.mine.ana
    const files = rosterOf('B1,Ola Berg,North', `${number},Ana Ruvo,North`)
    const { output } = await admin(['import-roster', '--dry-run', 'staff.csv'], { files })

    expect(output)
      .toContain(`Unchanged:\n  ${number} Ana Ruvo (North; Drillers)\n\nTo add:\n  B1 Ola Berg (North; no crew)`)
    expect(await employee('B1')).toBeUndefined()
  })

  it('makes a dry run when npm has kept --dry-run for itself', async () => {
    const options = { files: rosterOf('C1,Pia Holm,North'), env: { npm_config_dry_run: 'true' } }

    expect((await admin(['import-roster', 'staff.csv'], options)).output).toContain('This was a dry run')
    expect(await employee('C1')).toBeUndefined()
  })

  it('prints a geofence\'s corners, centre and area in a dry run, and keeps the old one', async () => {
    const files = { 'lease.kml': kmlOf({ Lease: kmlPolygon(NEXT_DOOR) }) }
    const { output } = await admin(['import-geofence', 'north', 'lease.kml', '--dry-run'], { files })

    expect(output).toMatch(/-26.2100000, 27.4200000.*Centre: -26.2050000, 27.4250000.*Area: 110.9 ha/s)
    expect((await fenceOf('North'))[0]).toEqual(SQUARE[0])
  })

  it('offers each of several outlines, and saves the one that is chosen', async () => {
    const files = { 'all.kml': kmlOf({ Dump: kmlPolygon(SQUARE), Lease: kmlPolygon(NEXT_DOOR) }) }

    expect((await admin(['import-geofence', 'South', 'all.kml'], { files })).errors).toContain('--outline 2  "Lease"')
    await admin(['import-geofence', 'South', 'all.kml', '--outline', '2'], { files })
    expect(await fenceOf('South')).toEqual(NEXT_DOOR)
  })

  const REFUSALS = {
    'an unknown command': [['import'], 'Usage:'],
    'a mistyped option': [['import-roster', 'staff.csv', '--dryrun'], 'Unknown option \'--dryrun\'.'],
    'a name with no quotation marks': [['create-administrator', '2', 'Ada', 'Marsh'], 'Put quotation marks around'],
    'no password': [['create-administrator', '2', 'Ada'], 'The password must have 10 to 200 characters.'],
    'an unknown administrator': [['disable-administrator', '2'], 'There is no administrator with the number 2.'],
    'a missing file': [['import-roster', 'other.csv'], 'other.csv: no such file or directory.'],
    'a bad row': [['import-roster', 'staff.csv'], 'Row 2: Full name is missing.'],
    'an unknown site': [['import-geofence', 'East', 'staff.csv'], 'The sites are: North, South.']
  }
  for (const [what, [args, message]] of Object.entries(REFUSALS)) {
    it(`refuses ${what} in plain words`, async () => {
      const { status, errors } = await admin(args, { files: rosterOf('D1,,North') })

      expect([status, errors]).toEqual([1, expect.stringContaining(message)])
      expect(errors).not.toContain('    at ')
    })
  }
})

describe('a dry run before there is any site', () => {
  let database
  before(async () => { database = await createTestDatabase() })
  after(() => database.drop())

  const dryRun = (args, files) => runAdmin(database.url, [...args, '--dry-run'], { files })

  it('prints the people that it read, and says once that a site is needed', async () => {
    const files = rosterOf('00417,Inés Muñoz,East', '417,Tom Reid,East')

    expect(await dryRun(['import-roster', 'staff.csv'], files)).toMatchObject({
      status: 1,
      output: 'Read:\n  00417 Inés Muñoz (East; no crew)\n  417 Tom Reid (East; no crew)\n\n',
      errors: 'Nothing was imported. There is no site yet. Add each site in the console, and try again.\n'
    })
  })

  it('prints the geofence that it read, and says that its site is needed', async () => {
    const files = { 'lease.kml': kmlOf({ Lease: kmlPolygon(SQUARE) }) }

    expect(await dryRun(['import-geofence', 'East', 'lease.kml'], files)).toMatchObject({
      status: 1,
      output: expect.stringContaining('Area: 110.9 ha'),
      errors: 'There is no site named "East". Add it in the console first.\n'
    })
  })
})
