import { describe, it } from 'node:test'
import { expect } from 'expect'

import { hoursOf, markOut, problemsIn, punchIn, punchOut, sheetOf, ZONE } from './__fixtures__/records.js'
import { periodOf } from './period.js'

const outcomeOf = (records) => ({ hours: hoursOf(sheetOf(records)), problems: problemsIn(sheetOf(records)) })

const shiftBetween = (start, end) =>
  [{ ...punchIn('06:00'), time: Date.parse(start) }, { ...punchOut('14:00'), time: Date.parse(end) }]

describe('a shift', () => {
  it('belongs whole to the day on which it began', () => {
    const { shifts } = sheetOf([punchIn('03-09 21:50'), punchOut('03-10 06:10')])

    expect(shifts).toMatchObject([{ day: '2027-03-09', minutes: 8 * 60 + 20 }])
  })

  it('takes its day from the site, not from UTC', () => {
    expect(sheetOf([punchIn('03-10 00:30'), punchOut('03-10 08:30')]).shifts).toMatchObject([{ day: '2027-03-10' }])
  })

  it('pays the hour that comes twice when daylight saving ends', () => {
    const night = shiftBetween('2027-04-03T18:00+11:00', '2027-04-04T06:00+10:00')

    const { shifts } = sheetOf(night, { period: periodOf('2027-04-01', '2027-04-30', 'Australia/Sydney') })

    expect(shifts).toMatchObject([{ day: '2027-04-03', minutes: 13 * 60 }])
  })

  it('does not pay the hour that is skipped when daylight saving starts', () => {
    const night = shiftBetween('2026-10-03T18:00+10:00', '2026-10-04T06:00+11:00')

    expect(hoursOf(sheetOf(night, { period: periodOf('2026-10-01', '2026-10-31', 'Australia/Sydney') }))).toEqual([11])
  })

  it('is as long as its printed times say, whatever the seconds', () => {
    expect(sheetOf([punchIn('05:50:55'), punchOut('14:00:05')]).minutes).toBe(8 * 60 + 10)
  })

  it('is paid once, in the period where it began, when it crosses into the next', () => {
    const night = [punchIn('03-31 22:00'), punchOut('04-01 06:00')]

    const april = sheetOf(night, { period: periodOf('2027-04-01', '2027-04-30', ZONE) })

    expect(outcomeOf(night)).toEqual({ hours: [8], problems: [] })
    expect(april).toMatchObject({ shifts: [], exceptions: [] })
  })

  it('is not made of an In and an Out 16 hours apart', () => {
    expect(outcomeOf([punchIn('06:00'), punchOut('22:00')])).toEqual({ hours: [], problems: ['noOut', 'noIn'] })
  })

  it('starts at the later of two Ins, since nobody knows when the first stay ended', () => {
    expect(outcomeOf([punchIn('06:00'), punchIn('13:00'), punchOut('17:00')])).toEqual({ hours: [4], problems: ['noOut'] })
  })

  it('ends at the earlier of two Outs, since nobody knows when the second stay began', () => {
    expect(outcomeOf([punchIn('06:00'), punchOut('10:00'), punchOut('14:00')])).toEqual({ hours: [4], problems: ['noIn'] })
  })
})

describe('a repeat', () => {
  it('from a second handset changes no hours and raises nothing', () => {
    const records = [punchIn('06:00'), punchIn('06:01'), punchOut('14:00'), punchOut('14:02')]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: [] })
  })

  it('of an In with no Out shares its one exception', () => {
    expect(outcomeOf([punchIn('06:00'), punchIn('06:01')]).problems).toEqual(['noOut'])
  })

  it('covers a refused try just before it', () => {
    const records = [punchIn('05:59', { geoStatus: 'noFix' }), punchIn('06:00'), punchOut('14:00')]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: [] })
  })

  it('is not an In that follows an Out', () => {
    const records = [punchIn('06:00:00'), punchOut('06:00:20'), punchIn('06:00:40'), punchOut('14:00')]

    expect(outcomeOf(records)).toEqual({ hours: [0, 8], problems: [] })
  })
})

describe('moving between tunnels', () => {
  const B = { tunnelId: 'B' }

  it('gives two shifts to someone who clocks out of one and into the next', () => {
    const records = [punchIn('06:00'), punchOut('10:00'), punchIn('10:30', B), punchOut('14:00', B)]

    expect(outcomeOf(records)).toEqual({ hours: [4, 3.5], problems: [] })
  })

  it('gives one shift to someone who goes in at one tunnel and comes out at another', () => {
    expect(outcomeOf([punchIn('06:00'), punchOut('14:00', B)])).toEqual({ hours: [8], problems: [] })
  })

  it('counts the whole stay, and says so, when the first tunnel has no Out', () => {
    const records = [punchIn('06:00'), punchIn('10:00', B), punchOut('14:00', B)]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: ['moved'] })
  })

  it('pays once for the time in which someone is clocked into both', () => {
    const records = [punchIn('06:00'), punchIn('10:00', B), punchOut('11:00'), punchOut('14:00', B)]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: [] })
  })

  it('does not join yesterday\'s forgotten In to today\'s shift in another tunnel', () => {
    const records = [punchIn('03-08 18:00'), punchIn('06:00', B), punchOut('14:00', B)]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: ['noOut'] })
  })

  it('gives up only the first In of someone who comes back to a tunnel with no Out', () => {
    const records = [punchIn('06:00'), punchIn('08:00', B), punchIn('10:00'), punchOut('14:00')]

    expect(outcomeOf(records)).toEqual({ hours: [6], problems: ['noOut', 'moved'] })
  })

  it('does not run on to a mark-out from the tunnel that was left earlier', () => {
    const records = [punchIn('06:00'), punchIn('10:00', B), punchOut('14:00', B), markOut('18:00')]

    expect(outcomeOf(records).hours).toEqual([8])
  })
})

describe('the punch of a mark-out', () => {
  it('ends the shift', () => {
    expect(outcomeOf([punchIn('06:00'), markOut('14:00')])).toEqual({ hours: [8], problems: [] })
  })

  it('ends nothing when it had no fix', () => {
    const records = [punchIn('06:00'), markOut('14:00', { geoStatus: 'noFix' })]

    expect(outcomeOf(records)).toEqual({ hours: [], problems: ['noOut', 'noFix'] })
  })

  it('is void once the mark-out is undone', () => {
    const records = [punchIn('06:00'), markOut('11:00', { isUndone: true }), punchOut('14:00')]

    expect(outcomeOf(records)).toEqual({ hours: [8], problems: ['undone'] })
  })

  it('adds nothing for someone who had already clocked out', () => {
    expect(outcomeOf([punchIn('06:00'), punchOut('14:00'), markOut('14:30')])).toEqual({ hours: [8], problems: [] })
  })
})
