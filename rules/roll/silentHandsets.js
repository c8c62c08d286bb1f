import { MINUTE } from '../time.js'

const HEARD_WITHIN_MS = 2 * MINUTE

export const isRecentlyHeard = (instant, now) => Math.abs(now - Date.parse(instant)) < HEARD_WITHIN_MS

/** The clocking handsets of a site that may hold an entry which nobody else has seen. */
export function silentHandsets (handsets, siteId, now) {
  return handsets
    .filter((handset) => handset.clockingSiteIds.includes(siteId) && !handset.revokedAt)
    .filter((handset) => handset.pending !== 0 || !isRecentlyHeard(handset.lastHeardAt, now))
}
