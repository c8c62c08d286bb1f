import { nestedTooDeep } from '../files/pastLimits.js'
import { IMPORT_LIMITS } from '../limits.js'
import { quoted, unreadable } from '../wording.js'

// WGS 84, and the datums within 2 m of it: Hartebeesthoek94, GDA94, GDA2020, ETRS89, NAD83 and SIRGAS 2000.
const SAME_AS_GPS = /(CRS:?84|WGS ?84|\b(4326|4979|4148|4283|7844|4258|4269|4674))$/i

function listAt (value) {
  if (Array.isArray(value)) return value
  throw unreadable('The file is not proper GeoJSON: a list of features or of coordinates is missing. Export it again.')
}

function cornerAt (position) {
  const [lng, lat] = listAt(position).map((value) => typeof value === 'string' && value.trim() ? Number(value) : value)
  if (Number.isFinite(lat) && Number.isFinite(lng)) return { lat, lng }
  throw unreadable('The file has a corner that is not two numbers. GeoJSON has [longitude, latitude]: [27.4, -26.2].')
}

const points = (positions) => [{ kind: 'point', corners: listAt(positions).map(cornerAt) }]
const line = (positions) => [{ kind: 'line', corners: listAt(positions).map(cornerAt) }]
const polygon = (rings) =>
  listAt(rings).map((ring, index) => ({ kind: index === 0 ? 'outline' : 'hole', corners: listAt(ring).map(cornerAt) }))
const many = (read) => (list) => listAt(list).flatMap(read)

const GEOMETRIES = new Map(Object.entries({
  Point: (position) => points([position]),
  LineString: line,
  Polygon: polygon,
  MultiPoint: points,
  MultiLineString: many(line),
  MultiPolygon: many(polygon)
}))

const nameIn = (properties) =>
  [properties?.name, properties?.Name, properties?.NAME].find((name) => typeof name === 'string')

function shapesIn (node, name, depth) {
  if (depth > IMPORT_LIMITS.nesting) throw nestedTooDeep()
  const within = (children) =>
    listAt(children).flatMap((child) => shapesIn(child, nameIn(node.properties) ?? name, depth + 1))

  if (node?.type === 'FeatureCollection') return within(node.features)
  if (node?.type === 'GeometryCollection') return within(node.geometries)
  if (node?.type === 'Feature') return node.geometry ? within([node.geometry]) : []
  const readGeometry = GEOMETRIES.get(node?.type)
  if (readGeometry) return readGeometry(node.coordinates).map((shape) => Object.assign(shape, { name }))

  const cause = typeof node?.type === 'string' ? `it has the unknown type ${quoted(node.type)}` : 'a "type" is missing'
  throw unreadable(`The file is JSON, but not GeoJSON: ${cause}. Export the outline as GeoJSON or KML.`)
}

function parsed (text) {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw unreadable(`The file's JSON is broken or cut short: ${quoted(error.message)}. Export it again.`)
  }
}

export function readGeoJson (text) {
  const root = parsed(text)
  const system = nameIn(root.crs?.properties)
  if (system && !SAME_AS_GPS.test(system)) {
    throw unreadable(`The corners are in ${quoted(system)}: these are not degrees as GPS gives them. ` +
      'Export the outline in WGS 84 (EPSG:4326).')
  }
  return { shapes: shapesIn(root, '', 1) }
}
