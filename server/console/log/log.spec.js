import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { raw, sql } from '../../database/index.js'
import { logChange } from './logChange.js'

describe('the log', () => {
  let server, browser, db, mine
  before(async () => { ({ browser, db, mine } = server = await startConsole()) })
  after(() => server.stop())

  const setTolerance = (toleranceM) =>
    browser.post(`/console/sites/${mine.north.id}/edit`, { name: 'North', timeZone: mine.north.timeZone, toleranceM })

  it('says who changed what, from what, to what', async () => {
    await setTolerance(45)

    expect(await server.lastLogged()).toEqual({
      administratorId: server.administrator.id,
      summary: 'Changed the site North',
      details: ['Tolerance in metres: 30 → 45']
    })
  })

  it('gets no entry for a save that changes nothing', async () => {
    await setTolerance(50)
    await logChange(db, null, 'The last entry')

    expect((await setTolerance(50)).text).toContain('Nothing was changed.')
    expect((await server.lastLogged()).summary).toBe('The last entry')
  })

  it('lets no change through whose entry cannot be written', async (t) => {
    await db.row(sql`alter table administrator_log add constraint broken check (false) not valid`)
    t.after(() => db.row(sql`alter table administrator_log drop constraint broken`))

    await setTolerance(99)

    expect(await db.rows(sql`select from sites where tolerance_m = 99`)).toEqual([])
  })

  const REWRITES = [
    "update administrator_log set summary = ''", 'delete from administrator_log', 'truncate administrator_log'
  ]
  for (const statement of REWRITES) {
    it(`refuses "${statement}"`, async () => {
      await expect(db.row(raw(statement))).rejects.toThrow('is not allowed')
    })
  }

  it('holds no password and no hash of one', async () => {
    const password = 'never-in-the-log'
    await browser.post(`/console/accounts/new/${mine.ana.id}`, { role: 'employee', siteIds: mine.north.id, password })
    await browser.post(`/console/accounts/${mine.accounts.gate.id}/password`, { password })
    const log = JSON.stringify(await db.rows(sql`select * from administrator_log`))

    expect(log).toMatch(/Issued an account.*Reset the password/)
    expect(log).not.toMatch(/never-in-the-log|argon2/)
  })

  it('finds an entry by a name deep in its details, and leads to all of them', async () => {
    const lines = Array.from({ length: 300 }, (_, index) => `Added person ${index}`)
    await logChange(db, null, 'Imported a roster', [...lines, 'Added Zoë Quill'])

    const list = await browser.get('/console/log?search=zoe')
    const [entryPath] = /\/console\/log\/[\w-]+/.exec(list.html)

    expect(list.text).toContain('All 301 lines')
    expect((await browser.get(entryPath)).text).toContain('Added Zoë Quill')
  })
})
