import { describe, it } from 'node:test'
import { HOUR, MINUTE } from '@adit/rules'
import { expect } from 'expect'

import { ago, dateTime, day, duration } from './format.js'

describe('times in the console', () => {
  it('shows an instant by the site\'s clock and calendar', () => {
    expect(dateTime('2027-03-09T20:00:00Z', 'Australia/Sydney')).toBe('10 Mar 2027, 07:00')
  })

  it('never moves a leave date', () => {
    expect(day('2027-03-03')).toBe('3 Mar 2027')
  })

  it('counts hours past a day', () => {
    expect(duration(26 * HOUR + 5 * MINUTE)).toBe('26 h 05 min')
  })

  it('puts nothing in the future when the database\'s clock is a little ahead', () => {
    expect(ago('2027-03-09T20:00:03Z', '2027-03-09T20:00:00Z')).toBe('just now')
  })
})
