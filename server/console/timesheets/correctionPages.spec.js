import { after, before, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { NO_FIX, signInStaff } from '../../../test/support/shiftStaff.mjs'
import { sql } from '../../database/index.js'
import { readUnderground } from '../../roll/readRoll.js'

const YEAR = { from: '2025-01-01', to: '2025-12-31' }

describe('correcting a timesheet', () => {
  let server, staff, miner, punchIn
  before(async () => { staff = await signInStaff(server = await startConsole()) })
  after(() => server.stop())
  beforeEach(async () => {
    miner = await server.mine.addEmployee('Mia Nkosi')
    punchIn = await staff.punch(miner, 'in', '2025-03-10T06:00+02:00')
  })

  const correct = (path, fields) =>
    server.browser.post(`/console/timesheets/${miner.id}${path}`, { ...YEAR, reason: 'Lamp room book', ...fields })
  const add = (fields) =>
    correct('/add', { direction: 'out', tunnelId: server.mine.tunnelA.id, day: '2025-03-10', time: '14:00', ...fields })
  const addInSydney = (fields) => add({ site: server.mine.south.id, tunnelId: server.mine.tunnelC.id, ...fields })
  const corrections = () => server.db.rows(sql`select * from corrections where employee_id = ${miner.id} order by made_at`)
  const takeBackFirst = async () =>
    correct(`/corrections/${(await corrections())[0].id}/take-back`, { reason: 'Wrong miner' })

  it('adds a missing Out in the site\'s time, with its author and reason', async () => {
    expect((await add()).text)
      .toMatch(/Shift, corrected 06:00 to 14:00 .* Added Out, 10 Mar 2025, 14:00 Lamp room book Ada Marsh/)
  })

  it('offers the next day for the missing Out of a night shift', async () => {
    await staff.punch(miner, 'in', '2025-06-02T22:00+02:00')
    const { html } = await server.browser.get(`/console/timesheets/${miner.id}?to=2025-06-30`)

    const form = await server.browser.get(/href="([^"]+)">Add Out/.exec(html)[1].replaceAll('&amp;', '&'))

    expect(form.html).toMatch(/name="day"[^>]* value="2025-06-03"/)
  })

  for (const [when, time] of Object.entries({ before: '02:00', '16 hours after': '22:00' })) {
    it(`refuses a missing Out that is dated ${when} its In`, async () => {
      expect((await add({ time, partner: Date.parse(punchIn.at) })).errors.time).toContain('16 hours after the In')
    })
  }

  it('takes a missing In on the day before its Out', async () => {
    const { at } = await staff.punch(miner, 'out', '2025-06-03T06:00+02:00')

    expect((await add({ direction: 'in', day: '2025-06-02', time: '22:00', partner: Date.parse(at) })).text)
      .toContain('Shift, corrected 22:00 to 06:00')
  })

  it('logs the correction', async () => {
    await add()

    expect(await server.lastLogged()).toMatchObject({
      summary: `Added the Out of Mia Nkosi (${miner.number}) on 10 Mar 2025, 14:00`, details: ['Reason: Lamp room book']
    })
  })

  it('takes nobody off the blast roll', async () => {
    await add()
    await correct(`/records/${punchIn.id}`, { kind: 'setAside' })

    const { inside } = await readUnderground(server.db, server.mine.tunnelA.id)
    expect(inside.map((row) => row.employeeId)).toContain(miner.id)
  })

  it('counts a refused punch, and leaves the punch as it was', async () => {
    const { id } = await staff.punch(miner, 'out', '2025-03-10T14:00+02:00', NO_FIX)
    const stored = () => server.db.row(sql`select * from punches where id = ${id}`)
    const asUploaded = await stored()

    const { text } = await correct(`/records/${id}`, { kind: 'count' })

    expect(text).toContain('Hours 8 h 00 min Leave days 0 Exceptions 0')
    expect(await stored()).toEqual(asUploaded)
  })

  it('takes a wrong correction back, and keeps both', async () => {
    await add()

    expect((await takeBackFirst()).text)
      .toMatch(/Shifts 0 .* No Out .* Added Out.* Lamp room book .* Taken back .* Wrong miner/)
  })

  it('lets a punch be corrected again only once its correction is taken back', async () => {
    const rule = async (kind) => (await correct(`/records/${punchIn.id}`, { kind })).status
    await rule('setAside')
    expect(await rule('count')).toBe(409)

    await takeBackFirst()
    expect(await rule('count')).toBe(200)
  })

  it('takes a correction back once only', async () => {
    await add()
    await takeBackFirst()

    expect((await takeBackFirst()).text).toContain('This correction has been taken back already.')
  })

  it('stores a form that is sent twice once', async () => {
    await Promise.all([add(), add()])

    expect(await corrections()).toHaveLength(1)
  })

  it('needs a reason', async () => {
    expect((await add({ reason: ' ' })).errors).toEqual({ reason: 'Fill this in.' })
  })

  it('refuses a time that has not come', async () => {
    expect((await add({ day: '2999-01-01' })).errors).toEqual({ time: 'This time has not come yet.' })
  })

  it('refuses a tunnel of another site, where the time would mean something else', async () => {
    expect((await add({ tunnelId: server.mine.tunnelC.id })).errors).toEqual({ tunnelId: 'Choose a tunnel of North.' })
  })

  it('does not find a punch under another person\'s name', async () => {
    miner = server.mine.ana

    expect((await correct(`/records/${punchIn.id}`, { kind: 'setAside' })).status).toBe(404)
  })

  it('refuses a time that daylight saving skipped', async () => {
    expect((await addInSydney({ day: '2025-10-05', time: '02:30' })).errors.time).toContain('skipped this time')
  })

  it('asks which is meant of a time that came twice', async () => {
    expect((await addInSydney({ day: '2025-04-06', time: '02:30' })).errors.pass).toContain('came twice')
  })

  it('stores the one that was chosen of a time that came twice', async () => {
    for (const pass of ['first', 'second']) await addInSydney({ day: '2025-04-06', time: '02:30', pass })

    expect((await corrections()).map(({ at }) => at)).toEqual(['2025-04-05T15:30:00.000Z', '2025-04-05T16:30:00.000Z'])
  })

  it('cannot be edited or deleted, even in SQL', async () => {
    await add()

    await expect(server.db.row(sql`update corrections set reason = 'Another'`)).rejects.toThrow('not allowed')
    await expect(server.db.row(sql`delete from corrections`)).rejects.toThrow('not allowed')
  })
})
