// Views have these as `it.format`.

import { MINUTE } from '@adit/rules'
import { tz } from '@date-fns/tz'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

const inZone = (pattern) => (instant, timeZone) => format(instant, pattern, { in: tz(timeZone) })

export const time = inZone('HH:mm')
export const date = inZone('d MMM yyyy')
export const dateTime = inZone('d MMM yyyy, HH:mm')
export const exactTime = inZone('d MMM yyyy, HH:mm:ss')

/** For a YYYY-MM-DD, which is the same day in every zone. */
export const day = (text) => date(`${text}T00:00Z`, 'UTC')

export function ago (instant, now = Date.now()) {
  const isJustNow = new Date(now) - new Date(instant) < MINUTE
  return isJustNow ? 'just now' : formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' })
}

export const count = new Intl.NumberFormat('en').format

export const plural = (number, one, many = `${one}s`) => `${count(number)} ${number === 1 ? one : many}`

export const hours = (minutes) => `${count(Math.floor(minutes / 60))} h ${String(minutes % 60).padStart(2, '0')} min`

export function duration (ms) {
  const minutes = Math.floor(Math.max(ms, 0) / MINUTE)
  return minutes < 60 ? `${minutes} min` : hours(minutes)
}

export const fileSize = (bytes) =>
  bytes < 1024 ** 2 ? `${count(bytes / 1024)} KB` : `${count(bytes / 1024 ** 2)} MB`
