import fc from 'fast-check'

import { countDays, dayOf, formatDays, noonOf } from './days'

it.each([
  ['2027-03-03', '2027-03-03', '3 Mar 2027'],
  ['2027-03-03', '2027-03-05', '3–5 Mar 2027'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr 2027'],
  ['2027-03-30', '2028-03-31', '30 Mar 2027 – 31 Mar 2028']
])('words %s to %s as %s', (startDate, endDate, words) => {
  expect(formatDays({ startDate, endDate })).toBe(words)
})

it('counts the first day, the last and a leap day', () => {
  expect(countDays({ startDate: '2028-02-28', endDate: '2028-03-01' })).toBe(3)
})

it('reads back from a picker the day that it was opened on', () => {
  const anyDay = fc.date({ min: new Date('2020-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10))

  fc.assert(fc.property(anyDay, (day) => dayOf(noonOf(day)) === day), { seed: 1 })
})
