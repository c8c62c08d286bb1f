import { MINUTE } from './time.js'

export const REPEAT_WINDOW_MS = 2 * MINUTE

/**
 * Whether `punch` only says again what `other` said ("Already clocked"). A refused punch may be tried again at once,
 * and the punch of a mark-out blocks nothing, because it can be undone.
 */
export const repeats = (punch, other) =>
  other.geoStatus === 'accepted' &&
  !other.rollEntryId &&
  other.employeeId === punch.employeeId &&
  other.tunnelId === punch.tunnelId &&
  other.direction === punch.direction &&
  Math.abs(Date.parse(punch.at) - Date.parse(other.at)) <= REPEAT_WINDOW_MS
