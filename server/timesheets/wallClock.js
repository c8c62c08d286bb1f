import { DAY, MINUTE, toInstant } from '@adit/rules'
import { tzOffset } from '@date-fns/tz'

const offsetAt = (time, timeZone) => tzOffset(timeZone, new Date(time)) * MINUTE

/** What a site's clocks showed at an instant, as YYYY-MM-DD HH:mm:ss. */
export const wallClock = (instant, timeZone) =>
  toInstant(new Date(instant).getTime() + offsetAt(instant, timeZone)).slice(0, 19).replace('T', ' ')

export const dayAt = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10)

/** When a site's clocks showed HH:mm on a day, earliest first: never as daylight saving starts, and twice as it ends. */
export function timesShowing (day, timeOfDay, timeZone) {
  const shown = Date.parse(`${day}T${timeOfDay}Z`)
  const offsets = new Set([offsetAt(shown - DAY, timeZone), offsetAt(shown + DAY, timeZone)])
  return [...offsets].filter((offset) => offsetAt(shown - offset, timeZone) === offset).map((offset) => shown - offset)
}
