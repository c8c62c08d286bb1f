import { geoStatusOf } from '@adit/rules'

import { selectPosition } from '../location'
import { selectSite, selectTunnel } from '../roster'

/** The position and `geoStatus` that a punch made now at the tunnel would have. Select it with shallowEqual. */
export function selectPunchPlace (state, tunnelId) {
  const position = selectPosition(state)
  return { ...position, geoStatus: geoStatusOf(position, selectSite(state, selectTunnel(state, tunnelId).siteId)) }
}
