import { describe, it } from 'node:test'
import { expect } from 'expect'

import {
  add, count, hoursOf, markOut, problemsIn, punchIn, punchOut, seenIn, setAside, sheetOf
} from './__fixtures__/records.js'

const SETTLED_DAY = { minutes: 8 * 60, toDecide: [] }

describe('a correction', () => {
  it('adds a missing Out', () => {
    expect(sheetOf([punchIn('06:00')], { corrections: [add('out', '14:00')] })).toMatchObject(SETTLED_DAY)
  })

  it('adds a missing In', () => {
    expect(sheetOf([punchOut('14:00')], { corrections: [add('in', '06:00')] })).toMatchObject(SETTLED_DAY)
  })

  it('counts a refused punch', () => {
    const refused = punchIn('06:00', { geoStatus: 'rejected' })

    expect(sheetOf([refused, punchOut('14:00')], { corrections: [count(refused)] })).toMatchObject(SETTLED_DAY)
  })

  it('counts a sighting', () => {
    const seen = seenIn('06:00')

    expect(sheetOf([seen, punchOut('14:00')], { corrections: [count(seen)] })).toMatchObject(SETTLED_DAY)
  })

  it('settles the flag of a punch by counting it', () => {
    const mocked = punchIn('06:00', { flags: ['mocked'] })

    expect(sheetOf([mocked, punchOut('14:00')], { corrections: [count(mocked)] })).toMatchObject(SETTLED_DAY)
  })

  it('leaves nothing to decide about a shift that was added on a day of leave', () => {
    const approvedLeave = [{ type: 'Annual', startDate: '2027-03-09', endDate: '2027-03-09' }]

    expect(sheetOf([punchOut('14:00')], { approvedLeave, corrections: [add('in', '06:00')] })).toMatchObject(SETTLED_DAY)
  })

  it('does not settle a missing Out by counting the In', () => {
    const alone = punchIn('06:00', { geoStatus: 'noFix' })

    expect(problemsIn(sheetOf([alone], { corrections: [count(alone)] }))).toEqual(['noOut'])
  })

  it('sets a punch aside, and keeps it listed', () => {
    const mistake = punchOut('09:00')

    const sheet = sheetOf([punchIn('06:00'), mistake, punchOut('14:00')], { corrections: [setAside(mistake)] })

    expect(sheet).toMatchObject({ ...SETTLED_DAY, exceptions: [{ problems: ['setAside'] }] })
  })

  it('cannot keep a mark-out that was undone afterwards', () => {
    const undone = markOut('14:00', { geoStatus: 'noFix', isUndone: true })

    expect(sheetOf([punchIn('06:00'), undone], { corrections: [count(undone)] }).minutes).toBe(0)
  })

  it('pays a stay of over 16 hours when an Out and an In are added at one moment', () => {
    const corrections = [add('in', '14:00'), add('out', '14:00')]

    expect(hoursOf(sheetOf([punchIn('06:00'), punchOut('23:00')], { corrections }))).toEqual([8, 9])
  })
})
