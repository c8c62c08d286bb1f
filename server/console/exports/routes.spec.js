import { after, before, describe, it } from 'node:test'
import { parse } from 'csv-parse/sync'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { NO_FIX, signInStaff } from '../../../test/support/shiftStaff.mjs'
import { sql } from '../../database/index.js'

describe('exports', () => {
  let server, staff
  before(async () => { staff = await signInStaff(server = await startConsole()) })
  after(() => server.stop())

  // Each test has days of its own.
  const download = (name, day, more = '') => server.browser.get(`/console/exports/${name}.csv?from=${day}&to=${day}${more}`)
  const rowsOf = async (name, day) => parse((await download(name, day)).html, { bom: true, columns: true })

  async function workNight (employee, day, nextDay) {
    await staff.punch(employee, 'in', `${day}T21:50+02:00`)
    await staff.punch(employee, 'out', `${nextDay}T06:10+02:00`)
  }

  it('gives a night shift one row, on the day that it began', async () => {
    await workNight(server.mine.ines, '2025-03-09', '2025-03-10')

    expect(await rowsOf('timesheets', '2025-03-09')).toMatchObject([{
      'Full name': 'Inés Muñoz',
      Entry: 'Shift',
      In: '2025-03-09 21:50',
      Out: '2025-03-10 06:10',
      Minutes: '500',
      Hours: '8.33'
    }])
    expect(await rowsOf('timesheets', '2025-03-10')).toEqual([])
  })

  it('carries an exception to payroll, with no hours', async () => {
    await staff.punch(server.mine.ana, 'in', '2025-03-12T06:00+02:00')

    expect(await rowsOf('timesheets', '2025-03-12'))
      .toMatchObject([{ Entry: 'Exception', Exception: 'No Out', In: '2025-03-12 06:00', Out: '', Minutes: '' }])
  })

  it('gives a day of approved leave a row', async () => {
    const leave = await staff.fileLeave(server.mine.ben, '2025-03-14', '2025-03-15')
    await server.browser.post(`/console/leave/${leave.id}`, { decision: 'approved' })

    expect(await rowsOf('timesheets', '2025-03-15')).toMatchObject([{ Entry: 'Leave', 'Leave type': 'Annual', Hours: '' }])
  })

  it('starts with the mark by which a spreadsheet knows UTF-8, and has headings even with no rows', async () => {
    expect((await download('timesheets', '2025-01-01')).html).toMatch(/^\uFEFFEmployee number,Full name,.*\r\n$/)
  })

  it('keeps a name that looks like a formula as text, and a negative latitude as a number', async () => {
    await staff.punch(await server.mine.addEmployee('=1+1'), 'in', '2025-03-18T06:00+02:00')

    expect(await rowsOf('punches', '2025-03-18')).toMatchObject([{ 'Full name': "'=1+1", Latitude: '-26.205' }])
    expect(await rowsOf('timesheets', '2025-03-18')).toMatchObject([{ 'Full name': "'=1+1" }])
  })

  it('keeps employee numbers 00417 and 417 apart', async () => {
    for (const number of ['00417', '417']) {
      const twin = await server.mine.addEmployee('Sam Twin')
      await server.db.row(sql`update employees set number = ${number} where id = ${twin.id}`)
      await workNight(twin, '2025-03-20', '2025-03-21')
    }

    expect((await rowsOf('timesheets', '2025-03-20')).map((row) => row['Employee number'])).toEqual(["'00417", '417'])
  })

  it('lists a punch that does not count, with its flags and no made-up position', async () => {
    await staff.punch(server.mine.ana, 'in', '2025-03-23T00:30+02:00', { ...NO_FIX, timeInDoubt: true })

    expect(await rowsOf('punches', '2025-03-23')).toMatchObject([{
      Time: '2025-03-23 00:30:00', Geofence: 'No fix', Latitude: '', Flags: 'Time in doubt', 'Recorded by': 'Sipho Dube'
    }])
  })

  it('writes decimal commas between semicolons, for a spreadsheet that expects them', async () => {
    await workNight(server.mine.ben, '2025-03-25', '2025-03-26')

    expect((await download('timesheets', '2025-03-25', '&separator=semicolon')).html).toContain(';Tunnel A;500;8,33;')
  })

  it('keeps what a visitor typed in its own cell, as text', async () => {
    await staff.signInVisitor('Lee, "Jo";\nSmith', '2025-03-28T09:00+02:00', { company: '@SUM(A1)', vehicle: '-5' })

    expect(await rowsOf('visitors', '2025-03-28')).toMatchObject([
      { Name: 'Lee, "Jo";\nSmith', Company: "'@SUM(A1)", Vehicle: "'-5", In: '2025-03-28 09:00:00', State: 'Overstayed' }
    ])
  })

  it('names the file after its site and period, whatever the site is called', async () => {
    await server.db.row(sql`update sites set name = ${'Süd "2" 矿'} where id = ${server.mine.south.id}`)

    const { headers } = await download('punches', '2025-03-01', `&site=${server.mine.south.id}`)

    expect(headers['content-disposition']).toBe('attachment; filename="punches-sud-2-2025-03-01-2025-03-01.csv"')
  })

  it('answers a bad date with the form, not with a file of some other period', async () => {
    expect(await download('timesheets', '2025-02-30')).toMatchObject({ status: 422, errors: { from: expect.any(String) } })
  })
})
