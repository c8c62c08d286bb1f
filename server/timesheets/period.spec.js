import { describe, it } from 'node:test'
import { HOUR } from '@adit/rules'
import { expect } from 'expect'

import { periodOf } from './period.js'

const hoursIn = ({ startTime, endTime }) => (endTime - startTime) / HOUR

describe('a period', () => {
  it('runs from the site\'s midnight up to, and not including, the midnight after its last day', () => {
    const { dayOf } = periodOf('2027-03-01', '2027-03-02', 'America/Lima')
    const edges = ['02-28T23:59:59', '03-01T00:00:00', '03-02T23:59:59', '03-03T00:00:00']

    expect(edges.map((edge) => dayOf(Date.parse(`2027-${edge}-05:00`))))
      .toEqual([undefined, '2027-03-01', '2027-03-02', undefined])
  })

  it('has 25 hours on the day that daylight saving ends', () => {
    expect(hoursIn(periodOf('2027-04-04', '2027-04-04', 'Australia/Sydney'))).toBe(25)
  })

  it('starts at 01:00 on a day that has no midnight', () => {
    expect(periodOf('2025-09-07', '2025-09-07', 'America/Santiago').startTime).toBe(Date.parse('2025-09-07T01:00-03:00'))
  })
})
