export const fileOf = (...lines) => Buffer.from(lines.join('\n'))

export const SQUARE = [
  { lat: -26.21, lng: 27.4 },
  { lat: -26.21, lng: 27.41 },
  { lat: -26.2, lng: 27.41 },
  { lat: -26.2, lng: 27.4 }
]

export const closed = (corners) => [...corners, corners[0]]

export const moved = (corners, north, east) =>
  corners.map(({ lat, lng }) => ({ lat: Number((lat + north).toFixed(7)), lng: Number((lng + east).toFixed(7)) }))

export const circleOf = (count) => Array.from({ length: count }, (_, index) => {
  const angle = 2 * Math.PI * index / count
  return { lat: -26.2 + Math.sin(angle) / 100, lng: 27.4 + Math.cos(angle) / 100 }
})

const coordinates = (corners) =>
  `<coordinates>${corners.map(({ lat, lng }) => `${lng},${lat},1520`).join('\n')}</coordinates>`
const boundary = (tag, corners) => `<${tag}><LinearRing>${coordinates(closed(corners))}</LinearRing></${tag}>`

export const kmlPoint = (corner) => `<Point>${coordinates([corner])}</Point>`
export const kmlLine = (corners) => `<LineString>${coordinates(corners)}</LineString>`
export const kmlPolygon = (corners, hole) =>
  `<Polygon>${boundary('outerBoundaryIs', corners)}${hole ? boundary('innerBoundaryIs', hole) : ''}</Polygon>`

/** A KML file with a placemark for each { name: geometry }. */
export const kmlOf = (placemarks) => fileOf(
  '<?xml version="1.0" encoding="UTF-8"?>',
  '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Survey</name>',
  ...Object.entries(placemarks).map(([name, geometry]) => `<Placemark><name>${name}</name>${geometry}</Placemark>`),
  '</Document></kml>')

export const positionsOf = (corners) => corners.map(({ lat, lng }) => [lng, lat])
export const jsonOf = (value) => Buffer.from(JSON.stringify(value))

export const cornersOf = (corners) => fileOf(...corners.map(({ lat, lng }) => `${lat}, ${lng}`))
