import { describe, it } from 'node:test'
import { expect } from 'expect'

import { at, hoursOf, problemsIn, punchIn, punchOut, seenIn, seenOut, sheetOf } from './__fixtures__/records.js'

describe('exceptions', () => {
  it('clocks nobody out: an In with no Out earns no hours', () => {
    expect(sheetOf([punchIn('06:00')])).toMatchObject({ minutes: 0, toDecide: [{ problems: ['noOut'] }] })
  })

  it('asks for no decision about someone whose shift may still be running', () => {
    const sheet = sheetOf([punchIn('06:00')], { now: at('11:00') })

    expect(sheet).toMatchObject({ exceptions: [{ problems: ['stillIn'] }], toDecide: [] })
  })

  for (const geoStatus of ['rejected', 'noFix']) {
    it(`lists an In that is ${geoStatus}, and the Out that it leaves alone`, () => {
      expect(problemsIn(sheetOf([punchIn('06:00', { geoStatus }), punchOut('14:00')]))).toEqual([geoStatus, 'noIn'])
    })
  }

  it('lists sightings, and pays nothing for them', () => {
    const sheet = sheetOf([seenIn('06:00'), seenOut('14:00')])

    expect([sheet.minutes, problemsIn(sheet)]).toEqual([0, ['sightingOnly', 'sightingOnly']])
  })

  it('passes over a sighting of someone who was clocked in at the time', () => {
    expect(problemsIn(sheetOf([punchIn('06:00'), seenIn('13:00'), punchOut('14:00')]))).toEqual([])
  })

  it('lists a sighting of someone going back in just after their Out', () => {
    const records = [punchIn('05:50:00'), punchOut('05:50:30'), seenIn('05:51:40')]

    expect(problemsIn(sheetOf(records))).toEqual(['sightingOnly'])
  })

  for (const [problem, particulars] of Object.entries({
    mocked: { flags: ['mocked'] },
    inactiveEmployee: { flags: ['inactiveEmployee'] },
    rightsLost: { flags: ['rightsLost'] },
    timeInDoubt: { timeInDoubt: true }
  })) {
    it(`counts a punch flagged ${problem}, and lists it`, () => {
      const sheet = sheetOf([punchIn('06:00', particulars), punchOut('14:00')])

      expect([hoursOf(sheet), problemsIn(sheet)]).toEqual([[8], [problem]])
    })
  }

  it('lists a flag on a repeat', () => {
    const records = [punchIn('06:00'), punchIn('06:01', { flags: ['mocked', 'repeat'] }), punchOut('14:00')]

    expect(problemsIn(sheetOf(records))).toEqual(['mocked'])
  })

  it('lists a doubtful Out in the period that pays for its shift', () => {
    const { exceptions } = sheetOf([punchIn('03-31 22:00'), punchOut('04-01 06:00', { timeInDoubt: true })])

    expect(exceptions).toMatchObject([{ day: '2027-03-31', problems: ['timeInDoubt'] }])
  })
})

describe('approved leave', () => {
  const approvedLeave = [{ type: 'Annual', startDate: '2027-02-26', endDate: '2027-03-02' }]

  it('gives the days that fall in the period', () => {
    expect(sheetOf([], { approvedLeave }).leaveDays)
      .toEqual([{ day: '2027-03-01', type: 'Annual' }, { day: '2027-03-02', type: 'Annual' }])
  })

  it('makes an exception of a shift on one of its days, which would be paid twice', () => {
    const sheet = sheetOf([punchIn('03-02 06:00'), punchOut('03-02 14:00')], { approvedLeave })

    expect([hoursOf(sheet), problemsIn(sheet)]).toEqual([[8], ['onLeave']])
  })
})
