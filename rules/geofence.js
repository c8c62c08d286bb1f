import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'

export const WORST_ACCURACY_M = 50

const METRES_PER_DEGREE = 111_195

/** A site's corners as a GeoJSON polygon. */
export function fencePolygon (geofence) {
  const ring = geofence.map(({ lat, lng }) => [lng, lat])
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] }
}

/** A function from a place to its metres east and north of `origin`. Across a mine, the earth is as good as flat. */
export function flatMapAround (origin) {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(origin.lat * Math.PI / 180)
  return ({ lat, lng }) => ({
    east: (lng - origin.lng) * metresPerDegreeEast,
    north: (lat - origin.lat) * METRES_PER_DEGREE
  })
}

const dot = (a, b) => a.east * b.east + a.north * b.north

// From the map's origin. Turf measures this on the sphere, at a hundred times the cost, and a fence can have 1,000 sides.
function metresToSide (start, end) {
  const side = { east: end.east - start.east, north: end.north - start.north }
  const share = Math.min(1, Math.max(0, -dot(start, side) / dot(side, side) || 0))
  const nearest = { east: start.east + share * side.east, north: start.north + share * side.north }
  return Math.sqrt(dot(nearest, nearest))
}

/** 0 inside the fence. A site that has no fence yet has no inside. */
export function metresOutsideFence (position, geofence) {
  if (geofence.length < 3) return Infinity
  if (booleanPointInPolygon([position.lng, position.lat], fencePolygon(geofence))) return 0

  const corners = geofence.map(flatMapAround(position))
  return corners.reduce((least, corner, index) => Math.min(least, metresToSide(corners.at(index - 1), corner)), Infinity)
}

export function geoStatusOf (position, site) {
  if (![position?.lat, position?.lng, position?.accuracyM].every(Number.isFinite)) return 'noFix'
  if (position.accuracyM > WORST_ACCURACY_M) return 'rejected'
  return metresOutsideFence(position, site.geofence) <= site.toleranceM ? 'accepted' : 'rejected'
}
