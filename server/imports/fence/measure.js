import { fencePolygon, flatMapAround } from '@adit/rules'
import { area } from '@turf/area'
import { centroid } from '@turf/centroid'

import { plural } from '../../format.js'

const M2_PER_HECTARE = 10_000
const M2_PER_KM2 = 1_000_000

export const isOnEarth = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180

export const swapped = ({ lat, lng }) => ({ lat: lng, lng: lat })

export function centreOf (corners) {
  const [lng, lat] = centroid(fencePolygon(corners)).geometry.coordinates
  return { lat, lng }
}

export const areaOf = (corners) => area(fencePolygon(corners))

export function metresBetween (one, other) {
  const { east, north } = flatMapAround(one)(other)
  return Math.hypot(east, north)
}

/** The box around the corners: its middle, and its size in metres. */
export function boxAround (corners) {
  const edge = (pick) => ({ lat: pick(...corners.map(({ lat }) => lat)), lng: pick(...corners.map(({ lng }) => lng)) })
  const [southWest, northEast] = [edge(Math.min), edge(Math.max)]
  const middle = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 }
  const { east, north } = flatMapAround(middle)(northEast)
  return { middle, widthM: 2 * east, heightM: 2 * north }
}

const rounded = (number, maximumFractionDigits) => number.toLocaleString('en', { maximumFractionDigits })

export const placeInWords = ({ lat, lng }) =>
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`

/** As a map's search box takes it, and as the import reads it back. */
export const placeInFigures = ({ lat, lng }) => `${lat.toFixed(7)}, ${lng.toFixed(7)}`

export const lengthInWords = (metres) => metres < 1000 ? `${rounded(metres, 0)} m` : `${rounded(metres / 1000, 1)} km`

export function areaInWords (m2) {
  if (m2 < M2_PER_HECTARE) return `${rounded(m2, 0)} m²`
  return `${rounded(m2 / M2_PER_HECTARE, 1)} ha (${rounded(m2 / M2_PER_KM2, 2)} km²)`
}

export const sizeInWords = (corners) => `${plural(corners.length, 'corner')}, ${areaInWords(areaOf(corners))}`
