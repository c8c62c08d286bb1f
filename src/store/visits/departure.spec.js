import { HOUR } from '@adit/rules'
import fc from 'fast-check'

import { departureAt } from './departure'

const march = (dayAndTime) => new Date(`2027-03-${dayAndTime}`)
const pick = (time, now) => new Date(departureAt(march(`20T${time}`), march(now).getTime()).time)

it('takes a time that is still to come for today', () => {
  expect(pick('14:30', '01T08:00')).toEqual(march('01T14:30'))
})

it('takes 02:00, picked at 22:00, for tomorrow', () => {
  expect(pick('02:00', '01T22:00')).toEqual(march('02T02:00'))
})

it('drops the seconds that a picker carries over', () => {
  expect(pick('14:30:45.500', '01T08:00:20')).toEqual(march('01T14:30'))
})

it('gives a stay of over 0 and at most 24 h, whatever time is picked', () => {
  const anyMoment = fc.date({ min: march('01T00:00'), max: march('08T00:00'), noInvalidDate: true })

  fc.assert(fc.property(anyMoment, anyMoment, (picked, now) => {
    const stayMs = departureAt(picked, now.getTime()).time - now
    return stayMs > 0 && stayMs <= 24 * HOUR
  }), { seed: 1 })
})
