import { metresOutsideFence } from '@adit/rules'

import { isAccurate } from '../location/chooseFix'

/** Why a punch has its `geoStatus`: 'inside', 'noFix', 'tooVague', 'noFence' or 'outside'. */
export function geoVerdictOf (place, site) {
  if (place.geoStatus === 'accepted') return 'inside'
  if (place.geoStatus === 'noFix') return 'noFix'
  if (!isAccurate(place)) return 'tooVague'
  return Number.isFinite(metresOutsideFence(place, site.geofence)) ? 'outside' : 'noFence'
}
