import { DAY, toInstant } from '@adit/rules'
import { TZDate } from '@date-fns/tz'

/** The calendar day `count` days after `day`. Both are YYYY-MM-DD, and no time zone comes into it. */
export const dayAfter = (day, count = 1) => toInstant(Date.parse(day) + count * DAY).slice(0, 10)

export const countDays = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY + 1

function startOf (day, timeZone) {
  const [year, month, date] = day.split('-').map(Number)
  return new TZDate(year, month - 1, date, timeZone).getTime()
}

/** The days `from` to `to`, both included, at a site. `dayOf` a time outside them is undefined. */
export function periodOf (from, to, timeZone) {
  const days = Array.from({ length: countDays(from, to) }, (_, index) => dayAfter(from, index))
  const starts = days.map((day) => startOf(day, timeZone))
  const endTime = startOf(dayAfter(to), timeZone)
  const dayOf = (time) => time < endTime ? days[starts.findLastIndex((start) => start <= time)] : undefined

  return { from, to, days, startTime: starts[0], endTime, dayOf }
}
