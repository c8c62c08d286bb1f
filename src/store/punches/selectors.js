import { geoStatusOf, MINUTE } from '@adit/rules'

import { selectPosition } from '../location'
import { selectPreferences } from '../preferences'
import { selectOpenEntryIds } from '../roll/standings'
import { selectSite, selectSiteTunnels, selectTunnel } from '../roster'
import { selectCurrentTime } from '../time'

// A sighting is dated when it is tapped. Much later, it could close an In that the person has since made elsewhere.
const SEEN_OUT_OFFER_LASTS_MS = 2 * MINUTE

/** The tunnel that was last picked, if the account may clock there, or else its only tunnel. */
export function selectClockTunnel (state) {
  const tunnels = selectSiteTunnels(state)
  return tunnels.length === 1 ? tunnels[0] : tunnels.find(({ id }) => id === selectPreferences(state).tunnelId)
}

/** The position and `geoStatus` that a punch made now at the tunnel would have. Select it with shallowEqual. */
export function selectPunchPlace (state, tunnelId) {
  const site = selectSite(state, selectTunnel(state, tunnelId).siteId)
  const position = selectPosition(state, site)
  return { ...position, geoStatus: geoStatusOf(position, site) }
}

/** Whether an outcome of confirmPunch is an Out that has left on the roll someone who was on it before. */
export function selectOffersSeenOut (state, { employeeId, tunnelId, direction, time, punch, openEntryIds }) {
  if (direction === 'in' || openEntryIds.length === 0) return false
  const stillOpenIds = selectOpenEntryIds(state, tunnelId, employeeId)
  const hasGoneInAgain = stillOpenIds.some((id) => id !== punch?.id && !openEntryIds.includes(id))
  const isRecent = Math.abs(selectCurrentTime(state) - time) <= SEEN_OUT_OFFER_LASTS_MS
  return stillOpenIds.length > 0 && !hasGoneInAgain && isRecent
}
