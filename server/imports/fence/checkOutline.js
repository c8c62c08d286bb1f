import { fencePolygon, LIMITS } from '@adit/rules'
import { kinks } from '@turf/kinks'

import { tooManyCorners } from '../files/pastLimits.js'
import { IMPORT_LIMITS } from '../limits.js'
import { unreadable } from '../wording.js'
import { areaOf, boxAround, isOnEarth, lengthInWords, placeInWords } from './measure.js'

export const notDegrees = (corner) => unreadable(`One corner is ${corner}: these are not degrees. ` +
  'Latitude goes up to 90, and longitude up to 180. Convert a grid such as UTM, Lo or the mine\'s own to WGS 84 first.')

export function checkCornerCount (corners) {
  if (corners.length > LIMITS.fenceCorners) throw tooManyCorners()
  if (corners.length < 3) throw unreadable(`A geofence needs at least 3 different corners, and this has ${corners.length}.`)
}

/** Refuses corners that cannot be the fence of a mine. */
export function checkOutline (corners) {
  const stray = corners.find((corner) => !isOnEarth(corner))
  if (stray) throw notDegrees(`latitude ${stray.lat}, longitude ${stray.lng}`)

  // The geofence rule works on a flat map, where such a fence would go the long way round the world.
  if (corners.some(({ lng }) => lng > 175) && corners.some(({ lng }) => lng < -175)) {
    throw unreadable('The outline lies across the 180th meridian, which a geofence cannot. ' +
      'Fence the portals on one side of it.')
  }

  const { widthM, heightM } = boxAround(corners)
  const acrossM = Math.max(widthM, heightM)
  if (acrossM > IMPORT_LIMITS.fenceAcrossKm * 1000) {
    throw unreadable(`The outline is ${lengthInWords(acrossM)} across, ` +
      `and the limit is ${IMPORT_LIMITS.fenceAcrossKm} km. ` +
      'Either a corner has a wrong digit or sign, or these are not degrees.')
  }

  const [crossing] = kinks(fencePolygon(corners)).features
  if (crossing) {
    const [lng, lat] = crossing.geometry.coordinates
    throw unreadable(`The outline crosses itself at ${placeInWords({ lat, lng })}. ` +
      'Give the corners in the order that you would walk them.')
  }

  if (areaOf(corners) < IMPORT_LIMITS.smallestFenceM2) {
    throw unreadable(`The outline encloses less than ${IMPORT_LIMITS.smallestFenceM2} m². Its corners may lie on one line.`)
  }
}
