import { after, before, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole, startEmptyConsole } from '../../../test/support/consoleClient.mjs'
import { emptyRecords, hoursAgo, NO_FIX, signInStaff } from '../../../test/support/shiftStaff.mjs'
import { readSurface } from './readSurface.js'

describe('the surface record', () => {
  let server, staff, ana, ben
  before(async () => {
    staff = await signInStaff(server = await startConsole())
    ana = server.mine.ana
    ben = server.mine.ben
  })
  after(() => server.stop())
  beforeEach(() => emptyRecords(server.db))

  const frontPage = async () => (await server.browser.get('/console')).text

  async function clearOverAna () {
    await staff.punch(ana, 'in', hoursAgo(3))
    await staff.clear(await staff.startCallOut(hoursAgo(2)), hoursAgo(1))
    return /href="(\/console\/alarms\/.+?)"/.exec((await server.browser.get('/console')).html)[1]
  }

  it('names who is inside, why, on whose word and for how long', async () => {
    await staff.punch(ana, 'in', hoursAgo(2.5))

    expect(await frontPage()).toMatch(/Tunnel A Inside 1 .* Ana Ruvo .* Inside Clocked in .* by Sipho Dube 2 h 30 min/)
  })

  it('keeps someone whose In had no fix, as Unaccounted', async () => {
    await staff.punch(ana, 'in', hoursAgo(1), NO_FIX)

    expect(await frontPage()).toMatch(/Ana Ruvo .* Unaccounted In punch with no fix/)
  })

  it('drops someone who has clocked out', async () => {
    await staff.punch(ana, 'in', hoursAgo(3))
    await staff.punch(ana, 'out', hoursAgo(1))

    expect(await frontPage()).not.toContain('Ana Ruvo')
  })

  it('shows as overdue someone who went in days ago', async () => {
    await staff.punch(ana, 'in', hoursAgo(50))

    expect(await frontPage()).toMatch(/Ana Ruvo .* 50 h 00 min Overdue/)
  })

  it('counts once a person who is recorded in two tunnels', async () => {
    await staff.punch(ana, 'in', hoursAgo(3))
    await staff.punch(ana, 'in', hoursAgo(1), { tunnelId: server.mine.tunnelB.id })

    expect(await frontPage()).toMatch(/Underground 1 .* Tunnel A Inside 1 .* Tunnel B Inside 1/)
  })

  it('lists the visitors still on site, the overstayed first', async () => {
    await staff.signInVisitor('Just Came', hoursAgo(1))
    await staff.signInVisitor('Long Here', hoursAgo(5))
    await staff.signInVisitor('Gone Home', hoursAgo(5), { outAt: hoursAgo(4) })

    expect(await frontPage()).toMatch(/2 on site .* Long Here Drillco Overstayed .* Just Came Drillco On site/)
  })

  it('shows a running call-out with how many are still to count', async () => {
    await staff.punch(ana, 'in', hoursAgo(3))
    await staff.startCallOut(hoursAgo(0.25))

    expect(await frontPage()).toContain('Call-out running in Tunnel A, North 1 person not yet counted out after 15 min')
  })

  it('shows a cleared tunnel as closed until it is reopened', async () => {
    const cleared = await staff.clear(await staff.startCallOut(hoursAgo(2)), hoursAgo(1))
    expect(await frontPage()).toContain('Tunnel A, North, is closed Cleared by Thandi Mokoena')

    await staff.superintendent.upload('call-outs', { ...cleared, reopenedAt: hoursAgo(0.5) })
    expect(await frontPage()).not.toMatch(/closed/i)
  })

  it('never says that an empty, cleared tunnel is safe', async () => {
    await staff.clear(await staff.startCallOut(hoursAgo(2)), hoursAgo(1))

    expect(await frontPage()).not.toMatch(/safe|fire|all clear|ready/i)
  })

  it('names a handset as silent until it is heard with nothing waiting', async () => {
    await staff.superintendent.get('/changes?pending=0')
    await staff.supervisor.get('/changes?pending=3')

    expect(await frontPage()).toMatch(/1 silent handset .* Portal handset · last used by Sipho Dube .* 3 entries waiting/)
  })

  it('shows an alarm with its names', async () => {
    await clearOverAna()

    expect(await frontPage()).toMatch(/Alarm: Tunnel A was cleared with someone recorded inside .* Ana Ruvo .* is closed/)
  })

  it('names the people before an alarm is acknowledged', async () => {
    expect((await server.browser.get(await clearOverAna())).text).toContain('recorded inside: Ana Ruvo.')
  })

  it('logs who acknowledged an alarm, with the names', async () => {
    await server.browser.post(await clearOverAna())

    expect(await server.lastLogged()).toEqual({
      administratorId: server.administrator.id,
      summary: 'Acknowledged an alarm at Tunnel A, North',
      details: ['Tunnel A was cleared with someone recorded inside: Ana Ruvo.']
    })
  })

  it('still shows the person and the contest once the alarm is acknowledged', async () => {
    const { text } = await server.browser.post(await clearOverAna())

    expect(text).not.toContain('Alarm:')
    expect(text).toMatch(/The clear is contested\. 1 person is recorded in it\. .* Ana Ruvo/)
  })

  it('keeps the first acknowledgement', async () => {
    const path = await clearOverAna()
    await server.browser.post(path)

    expect(await server.browser.post(path)).toMatchObject({ status: 409, text: expect.stringContaining('already') })
  })

  it('reads no more rows after weeks of history than after one shift', async () => {
    async function rowsRead () {
      let count = 0
      const rows = (query) => server.db.rows(query).then((found) => { count += found.length; return found })
      await readSurface({ rows }, Date.now())
      return count
    }
    await staff.punch(ben, 'in', hoursAgo(1))
    const atFirst = await rowsRead()

    for (let days = 20; days > 2; days--) {
      await staff.punch(ana, 'in', hoursAgo(days * 24))
      await staff.punch(ana, 'out', hoursAgo(days * 24 - 8))
      await staff.signInVisitor('Gone Home', hoursAgo(days * 24), { outAt: hoursAgo(days * 24 - 1) })
    }

    expect(await rowsRead()).toBe(atFirst)
  })
})

describe('the surface record of an empty database', () => {
  it('points to the set-up steps', async (t) => {
    const server = await startEmptyConsole()
    t.after(() => server.stop())

    expect((await server.browser.get('/console')).html).toContain('href="/console/setup">See the set-up steps')
  })
})
