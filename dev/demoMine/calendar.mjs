import { TZDate } from '@date-fns/tz'
import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'

/** A site's own days and hours, counted from the day that it is there at `time`. */
export function calendarOf (site, time) {
  const today = new TZDate(time, site.timeZone)
  return {
    date: (daysAhead = 0) => formatISO(addDays(today, daysAhead), { representation: 'date' }),
    time: (daysAhead, hour) => addDays(today, daysAhead).setHours(hour, 0, 0, 0)
  }
}
