// A day is YYYY-MM-DD text. Only the picker and the wording need a Date, and they read it by the phone's own calendar.
// It is set at noon, where no change of the clocks can move it to another day.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameMonth } from 'date-fns/isSameMonth'
import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'

export const dayOf = (moment) => format(moment, 'yyyy-MM-dd')

export const noonOf = (day) => parseISO(`${day}T12:00`)

export const countDays = ({ startDate, endDate }) => differenceInCalendarDays(noonOf(endDate), noonOf(startDate)) + 1

const formatDay = (day) => format(noonOf(day), 'd MMM yyyy')

/** "3 Mar 2027", "3–5 Mar 2027", "30 Mar – 2 Apr 2027" or "30 Dec 2026 – 2 Jan 2027". */
export function formatDays ({ startDate, endDate }) {
  const [start, end] = [noonOf(startDate), noonOf(endDate)]
  if (startDate === endDate) return formatDay(endDate)
  if (isSameMonth(start, end)) return `${format(start, 'd')}–${formatDay(endDate)}`
  return `${isSameYear(start, end) ? format(start, 'd MMM') : formatDay(startDate)} – ${formatDay(endDate)}`
}
