import { HOUR, MINUTE, SECOND } from '@adit/rules'

import { formatMoment, formatSpan, formatStopwatch } from './formats'

it.each([
  ['2027-03-03T00:05', '00:05'],
  ['2027-03-02T21:50', 'yesterday 21:50'],
  ['2027-03-04T02:00', 'tomorrow 02:00'],
  ['2027-03-01T05:50', 'Mon 1 Mar 05:50']
])('words %s as "%s" on 3 March, so that an old In never passes for today\'s', (moment, text) => {
  expect(formatMoment(new Date(moment), new Date('2027-03-03T14:00'))).toBe(text)
})

it.each([
  [45 * MINUTE, '45 min'],
  [2 * HOUR, '2 h'],
  [8 * HOUR + 20 * MINUTE, '8 h 20 min']
])('words a span of %i ms as %s', (ms, text) => {
  expect(formatSpan(ms)).toBe(text)
})

it('keeps counting minutes on the stopwatch after an hour', () => {
  expect(formatStopwatch(HOUR + 5 * MINUTE + 7 * SECOND)).toBe('65:07')
})

it('holds the stopwatch at zero for a start that another clock dated ahead', () => {
  expect(formatStopwatch(-4 * SECOND)).toBe('00:00')
})
