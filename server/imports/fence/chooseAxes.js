import { tzOffset } from '@date-fns/tz'

import { centreOf, isOnEarth, metresBetween, placeInWords, swapped } from './measure.js'
import { Question } from './Question.js'

export const AXES = ['as-read', 'swapped']

const NEARBY_M = 50_000
const MINUTES_PER_DEGREE = 4
// Most places lie within two hours of their time zone's meridian. Western China is three from it.
const FITS_ZONE_DEGREES = 30
const FAR_FROM_ZONE_DEGREES = 48

export const isNearPresentFence = (place, { geofence }) =>
  geofence.length > 0 && metresBetween(centreOf(geofence), place) < NEARBY_M

function degreesFromZone ({ lng }, { timeZone }) {
  const degrees = Math.abs(lng - tzOffset(timeZone, new Date()) / MINUTES_PER_DEGREE) % 360
  return Math.min(degrees, 360 - degrees)
}

function reasonToSwap (centre, site) {
  if (isNearPresentFence(centre, site)) return null
  if (isNearPresentFence(swapped(centre), site)) return `lie by the present geofence of ${site.name}`
  if (!site.timeZone) return null

  const isFarAsRead = degreesFromZone(centre, site) > FAR_FROM_ZONE_DEGREES
  if (isFarAsRead && degreesFromZone(swapped(centre), site) < FITS_ZONE_DEGREES) {
    return `fit the time zone of ${site.name}, ${site.timeZone}`
  }
}

/** Settles which number of each corner is the latitude. `answer` is one of AXES, if the user has said. */
export function chooseAxes (corners, site, answer) {
  const turned = corners.map(swapped)
  if (answer) return { corners: answer === 'swapped' ? turned : corners, axes: answer, notes: [] }

  if (turned.every(isOnEarth) && !corners.some(isOnEarth)) {
    const note = 'Latitude and longitude were swapped, because a latitude cannot be beyond 90.'
    return { corners: turned, axes: 'swapped', notes: [note] }
  }

  const centre = centreOf(corners)
  const reason = [...corners, ...turned].every(isOnEarth) && reasonToSwap(centre, site)
  if (!reason) return { corners, axes: 'as-read', notes: [] }

  throw new Question(`Latitude and longitude may be the wrong way round. Swapped, the corners ${reason}.`, 'axes', [
    { id: 'swapped', name: 'Swap them', note: `The centre is at ${placeInWords(swapped(centre))}.` },
    { id: 'as-read', name: 'Keep them as read', note: `The centre is at ${placeInWords(centre)}.` }
  ])
}
