import fc from 'fast-check'

import { coversDay, findOverlappingLeave, leaveProblems } from './leave.js'

const june = (day) => `2027-06-${String(day).padStart(2, '0')}`

const request = (first, last, particulars) => ({
  id: 'new',
  employeeId: 'ana',
  type: 'Annual',
  startDate: june(first),
  endDate: june(last),
  status: 'pending',
  ...particulars
})

const earlier = (first, last, particulars) => request(first, last, { id: 'earlier', status: 'approved', ...particulars })

const OVERLAPS = { endDate: 'leaveOverlaps' }

describe('a leave request', () => {
  it('may be for a single day', () => {
    expect(leaveProblems(request(4, 4))).toEqual({})
  })

  it('may not end before it starts', () => {
    expect(leaveProblems(request(5, 4))).toEqual({ endDate: 'endBeforeStart' })
  })

  it('has a problem for each field that is missing', () => {
    expect(leaveProblems({}))
      .toEqual({ employeeId: 'employeeMissing', type: 'typeMissing', startDate: 'startMissing', endDate: 'endMissing' })
  })

  it.each([[4, 5], [10, 12]])('for %i–%i June is refused when 1–10 June is approved', (first, last) => {
    expect(leaveProblems(request(first, last), [earlier(1, 10)])).toEqual(OVERLAPS)
  })

  it('for 11–12 June is accepted when 1–10 June is approved', () => {
    expect(leaveProblems(request(11, 12), [earlier(1, 10)])).toEqual({})
  })

  it('may not overlap one that is still pending', () => {
    expect(leaveProblems(request(7, 8), [earlier(7, 8, { status: 'pending' })])).toEqual(OVERLAPS)
  })

  it.each(['withdrawn', 'rejected'])('may be filed again after it was %s', (status) => {
    expect(leaveProblems(request(7, 8), [earlier(7, 8, { status })])).toEqual({})
  })

  it('may overlap another employee\'s', () => {
    expect(leaveProblems(request(7, 8), [earlier(7, 8, { employeeId: 'ben' })])).toEqual({})
  })

  it('does not overlap its own copy', () => {
    expect(leaveProblems(request(7, 8), [request(7, 8)])).toEqual({})
  })

  it('covers its first and last day and no more', () => {
    expect([2, 3, 4, 5, 6].filter((day) => coversDay(request(3, 5), june(day)))).toEqual([3, 4, 5])
  })

  it('overlaps another exactly when they share a day', () => {
    const anyDays = fc.tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 10 }))
      .map(([first, length]) => Array.from({ length }, (_, index) => first + index))

    fc.assert(fc.property(anyDays, anyDays, (days, otherDays) => {
      const found = findOverlappingLeave(request(days[0], days.at(-1)), [earlier(otherDays[0], otherDays.at(-1))])

      expect(Boolean(found)).toBe(days.some((day) => otherDays.includes(day)))
    }), { seed: 2027, numRuns: 500 })
  })
})
