import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance'

export const WORST_ACCURACY_M = 50

/** A site's corners as a GeoJSON polygon. */
export function fencePolygon (geofence) {
  const ring = geofence.map(({ lat, lng }) => [lng, lat])
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] }
}

/** 0 inside the fence. A site that has no fence yet has no inside. */
export function metresOutsideFence ({ lat, lng }, geofence) {
  if (geofence.length < 3) return Infinity
  const fence = fencePolygon(geofence)
  return booleanPointInPolygon([lng, lat], fence) ? 0 : pointToPolygonDistance([lng, lat], fence, { units: 'meters' })
}

export function geoStatusOf (position, site) {
  if (![position?.lat, position?.lng, position?.accuracyM].every(Number.isFinite)) return 'noFix'
  if (position.accuracyM > WORST_ACCURACY_M) return 'rejected'
  return metresOutsideFence(position, site.geofence) <= site.toleranceM ? 'accepted' : 'rejected'
}
