import { after, before, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { emptyRecords, NO_FIX, signInStaff } from '../../../test/support/shiftStaff.mjs'
import { sql } from '../../database/index.js'

const at = (time, day = '03-10') => `2025-${day}T${time}+02:00`

describe('the timesheet pages', () => {
  let server, staff, mine
  before(async () => {
    staff = await signInStaff(server = await startConsole())
    mine = server.mine
  })
  after(() => server.stop())
  beforeEach(() => emptyRecords(server.db))

  const open = (path, query) =>
    server.browser.get(
      `/console/timesheets${path}?${new URLSearchParams({ from: '2025-03-01', to: '2025-03-31', ...query })}`)
  const hours = async (query) => (await open('', query)).text
  const exceptions = async (query) => (await open('/exceptions', query)).text

  const deactivate = ({ id }) => server.db.row(sql`update employees set active = false where id = ${id}`)
  const giveSupervisorRole = (role) =>
    server.db.row(sql`update accounts set role = ${role} where id = ${mine.accounts.supervisor.id}`)

  async function workDay (employee) {
    await staff.punch(employee, 'in', at('06:00'))
    await staff.punch(employee, 'out', at('14:00'))
  }

  it('adds up a crew apart from the rest of its site', async () => {
    for (const employee of [mine.ana, mine.ben, mine.ines]) await workDay(employee)

    expect(await hours()).toContain('Shifts 3 Hours 24 h 00 min')
    expect(await hours({ crew: mine.fitters.id })).toContain('People 1 Shifts 1 Hours 8 h 00 min')
  })

  it('reads past both ends of the period, and pays only the shift that began in it', async () => {
    await staff.punch(mine.ana, 'in', at('22:00', '02-28'))
    await staff.punch(mine.ana, 'out', at('05:00', '03-01'))
    await staff.punch(mine.ana, 'in', at('21:50', '03-31'))
    await staff.punch(mine.ana, 'out', at('06:10', '04-01'))

    expect(await hours()).toContain('Shifts 1 Hours 8 h 20 min Leave days 0 Exceptions 0')
  })

  it('gives hours to the site where they were worked', async () => {
    await workDay(await mine.addEmployee('Guest Fitter', { site: mine.south }))

    expect(await hours()).toMatch(/Guest Fitter \w+ · from another site – 1 8 h 00 min/)
    expect(await hours({ site: mine.south.id })).toContain('Shifts 0')
  })

  it('still pays someone who has since been deactivated', async () => {
    const leaver = await mine.addEmployee('Leo Vega', { crew: mine.drillers })
    await workDay(leaver)
    await deactivate(leaver)

    expect(await hours()).toMatch(/Leo Vega \w+ Drillers 1 8 h 00 min/)
  })

  it('counts leave only once it is approved', async () => {
    const leave = await staff.fileLeave(mine.ana, '2025-03-30', '2025-04-04')
    expect(await hours()).toContain('Leave days 0')

    await server.browser.post(`/console/leave/${leave.id}`, { decision: 'approved' })
    expect(await hours()).toContain('Leave days 2')
  })

  it('ends a shift at a mark-out until that is undone', async () => {
    await staff.punch(mine.ana, 'in', at('06:00'))
    const entry = await staff.markOut(await staff.startCallOut(at('14:00')), mine.ana, at('14:05'))
    await staff.punch(mine.ana, 'out', at('14:05'), { rollEntryId: entry.id })
    expect(await hours()).toContain('Shifts 1 Hours 8 h 05 min')

    await staff.undo(entry, at('14:06'))
    expect(await exceptions()).toMatch(/Shifts 0 .* Ana Ruvo .* No Out/)
  })

  it('lists what the server refused or was only told of', async () => {
    await staff.punch(mine.ana, 'in', at('06:00'), { lat: -26 })
    await staff.punch(mine.ben, 'in', at('06:00'), NO_FIX)
    await staff.see(mine.ines, 'in', at('06:00'))

    expect(await exceptions())
      .toMatch(/Ana Ruvo .* Rejected by the geofence .* Ben Okoro .* No fix .* Inés Muñoz .* Sighting only/)
  })

  it('lists every flag that the server put on a punch', async (test) => {
    const leaver = await mine.addEmployee('Max Cele')
    await deactivate(leaver)
    await giveSupervisorRole('employee')
    test.after(() => giveSupervisorRole('supervisor'))
    await staff.punch(leaver, 'in', at('06:00'), { mocked: true, timeInDoubt: true })

    expect(await exceptions()).toContain('Maker lost rights Mocked position Deactivated employee Time in doubt')
  })

  it('shows each exception on exactly one page, also when people are read in several batches', async () => {
    for (const employee of [mine.ana, mine.ben, await mine.addEmployee('Zed Last')]) {
      for (let day = 10; day < 30; day++) await staff.see(employee, 'in', at('06:00', `03-${day}`))
    }

    const pages = await Promise.all([1, 2].map((page) => open('/exceptions', { from: '2024-04-01', page })))
    const links = pages.flatMap(({ html }) => html.match(/records\/[\w-]+/g))

    expect([links.length, new Set(links).size]).toEqual([60, 60])
  })

  it('shows one person\'s shifts, and what became of each punch', async () => {
    await workDay(mine.ana)
    await staff.punch(mine.ana, 'in', at('06:01'))

    expect((await open(`/${mine.ana.id}`)).text)
      .toMatch(/Shift 06:00 to 14:00 Tunnel A 8 h 00 min .* Starts a shift .* 06:01 .* Repeat .* Ends a shift/)
  })

  it('orders names whatever their accents and letter case', async () => {
    for (const name of ['Zola Dube', 'Élise Roux', 'de Wet Nel']) await mine.addEmployee(name, { site: mine.south })

    expect(await hours({ site: mine.south.id })).toMatch(/de Wet Nel .* Élise Roux .* Zola Dube/)
  })

  const BAD_FILTERS = {
    'a period that runs backwards': [() => ({ to: '2025-02-01' }), { to: 'The period must not end before it starts.' }],
    'a period that is too long': [() => ({ to: '2027-03-01' }), { to: 'Choose a period of at most 366 days.' }],
    'a crew of another site':
      [() => ({ site: mine.south.id, crew: mine.drillers.id }), { crew: 'Choose a crew of this site.' }]
  }
  for (const [what, [query, errors]] of Object.entries(BAD_FILTERS)) {
    it(`shows an error and no figures for ${what}`, async () => {
      const page = await open('', query())

      expect(page.errors).toEqual(errors)
      expect(page.text).not.toContain('Shifts')
    })
  }

  it('still names the person when their period is refused', async () => {
    expect((await open(`/${mine.ana.id}`, { to: '2025-02-01' })).text).toMatch(/Ana Ruvo .* must not end before/)
  })
})
