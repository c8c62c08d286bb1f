import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes'
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from './i18n'

/** "05:50" today, "yesterday 21:50", "tomorrow 02:00", and "Mon 3 Mar 05:50" further off. */
export function formatMoment (moment, now) {
  const time = format(moment, 'HH:mm')
  const daysAhead = differenceInCalendarDays(moment, now)

  if (daysAhead === 0) return time
  if (Math.abs(daysAhead) > 1) return format(moment, 'EEE d MMM HH:mm')
  return i18n.t(daysAhead > 0 ? 'common.tomorrowAt' : 'common.yesterdayAt', { time })
}

/** "45 min", "2 h" or "8 h 20 min". */
export function formatSpan (ms) {
  const allMinutes = millisecondsToMinutes(ms)
  const span = { hours: Math.floor(allMinutes / 60), minutes: allMinutes % 60 }

  if (span.hours === 0) return i18n.t('common.minutes', span)
  return i18n.t(span.minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', span)
}

/** mm:ss, with as many minutes as have passed. */
export function formatStopwatch (ms) {
  const seconds = millisecondsToSeconds(Math.max(0, ms))
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':')
}

/** Joins the details that there are into one line. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ')
