// A departure is what the officer chose: { hours } to stay, or the { time } in ms at which to leave.

import { HOUR, toInstant } from '@adit/rules'
import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

export const instantOfDeparture = (departure, from) =>
  departure ? toInstant(departure.time ?? from + departure.hours * HOUR) : null

/** The next time after `now` that the clock shows the hour and minute of `picked`. At 22:00, 02:00 is tomorrow's. */
export function departureAt (picked, now) {
  const clockTime = { hours: picked.getHours(), minutes: picked.getMinutes(), seconds: 0, milliseconds: 0 }
  const today = set(now, clockTime).getTime()
  return { time: today > now ? today : set(addDays(now, 1), clockTime).getTime() }
}

/** Extra hours count from when the visitor is due out, or from now if that has passed. */
export const startOfExtension = (visit, now) => Math.max(Date.parse(visit.expectedOutAt), now)
