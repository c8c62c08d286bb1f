import { repeats } from './punches.js'

const punch = { employeeId: 'ana', tunnelId: 'A', direction: 'in', at: '2027-03-03T05:52:00Z' }
const twoMinutesEarlier = { ...punch, at: '2027-03-03T07:50:00+02:00', geoStatus: 'accepted' }

describe('"Already clocked"', () => {
  it('follows the same punch within 2 minutes', () => {
    expect(repeats(punch, twoMinutesEarlier)).toBe(true)
  })

  it.each([
    ['over 2 minutes ago', { at: '2027-03-03T05:49:59Z' }],
    ['in the other direction', { direction: 'out' }],
    ['by someone else', { employeeId: 'ben' }],
    ['at another tunnel, or this tunnel\'s roll would miss the person', { tunnelId: 'B' }],
    ['that GPS refused', { geoStatus: 'noFix' }],
    ['written by a mark-out, which may be undone', { rollEntryId: 'mark-out' }]
  ])('does not follow a punch %s', (_, difference) => {
    expect(repeats(punch, { ...twoMinutesEarlier, ...difference })).toBe(false)
  })
})
