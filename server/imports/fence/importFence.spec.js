import { describe, it } from 'node:test'
import { expect } from 'expect'
import fc from 'fast-check'

import { Refusal, refusalOr } from '../../http/Refusal.js'
import {
  closed, cornersOf, fileOf, jsonOf, kmlLine, kmlOf, kmlPoint, kmlPolygon, moved, positionsOf, SQUARE
} from '../__fixtures__/files.js'
import { zipOf } from '../__fixtures__/workbook.js'
import { readFence } from './importFence.js'
import { areaInWords, areaOf, centreOf, placeInWords, swapped } from './measure.js'

const SITE = { name: 'North', timeZone: 'Africa/Johannesburg', geofence: [] }
const POLYGON = { type: 'Polygon', coordinates: [positionsOf(closed(SQUARE))] }
const HOLE = [{ lat: -26.206, lng: 27.404 }, { lat: -26.206, lng: 27.406 }, { lat: -26.204, lng: 27.405 }]
const KML = kmlOf({ Lease: kmlPolygon(SQUARE) })

const read = async (bytes, answers) => (await readFence(bytes, SITE, answers)).corners
const questionOn = (bytes, site = SITE) => refusalOr(readFence(bytes, site))
const edited = (bytes, from, to) => Buffer.from(String(bytes).replaceAll(from, to))

describe('the same fence is read from', () => {
  const FILES = {
    'a KML polygon': KML,
    'a closed KML line': kmlOf({ Lease: kmlLine(closed(SQUARE)) }),
    'KML with spaces after its commas': edited(KML, ',', ', '),
    'KML with a prefix on each tag': edited(KML, /<(\/?)(?=\w)/g, '<$1kml:'),
    'KML with a pin and a road too': kmlOf({ Gate: kmlPoint(SQUARE[0]), Road: kmlLine(HOLE), Lease: kmlPolygon(SQUARE) }),
    'KML with each corner twice': kmlOf({ Lease: kmlPolygon(SQUARE.flatMap((corner) => [corner, corner])) }),
    KMZ: zipOf({ 'files/icon.png': 'picture', '__MACOSX/._doc.kml': '\0', 'doc.kml': KML }),
    'a bare GeoJSON polygon': jsonOf(POLYGON),
    'GeoJSON after a byte-order mark': fileOf(`\uFEFF${jsonOf(POLYGON)}`),
    'a closed GeoJSON line with altitudes':
      jsonOf({ type: 'LineString', coordinates: POLYGON.coordinates[0].map((position) => [...position, 1520]) }),
    'GeoJSON as a GIS exports it': jsonOf({
      type: 'FeatureCollection',
      crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } },
      features: [
        { type: 'Feature', properties: null, geometry: null },
        { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates: [POLYGON.coordinates] } }
      ]
    })
  }
  for (const [what, bytes] of Object.entries(FILES)) {
    it(what, async () => expect(await read(bytes)).toEqual(SQUARE))
  }
})

describe('the import asks first, then takes the answer, for', () => {
  const FILES = {
    'several outlines':
      [kmlOf({ Dump: kmlPolygon(moved(SQUARE, 0, 0.02)), Lease: kmlPolygon(SQUARE) }), '2', '4 corners, 110.9 ha'],
    'an outline with a hole': [kmlOf({ Lease: kmlPolygon(SQUARE, HOLE) }), '1', 'the hole counts as inside'],
    'a line that is not closed': [kmlOf({ Lease: kmlLine(SQUARE) }), '1', 'its ends are 1.1 km apart'],
    'a point at each corner': [kmlOf(SQUARE.map(kmlPoint)), '1', 'separate points']
  }
  for (const [what, [bytes, outline, note]] of Object.entries(FILES)) {
    it(what, async () => {
      expect((await questionOn(bytes)).choices.find(({ id }) => id === outline).note).toContain(note)
      expect(await read(bytes, { outline })).toEqual(SQUARE)
    })
  }
})

describe('latitude and longitude in the other order', () => {
  const otherOrder = cornersOf(SQUARE.map(swapped))

  it('are swapped, with a note, where only that order is on Earth', async () => {
    const inAustralia = moved(SQUARE, -5, 114)

    expect(await readFence(cornersOf(inAustralia.map(swapped)), SITE))
      .toMatchObject({ corners: inAustralia, notes: [expect.stringContaining('were swapped')] })
  })

  it('are asked about where only that order fits the site\'s time zone', async () => {
    expect((await questionOn(otherOrder)).message).toContain('fit the time zone of North')
  })

  it('are asked about where only that order is by the present fence', async () => {
    const inTurkey = moved(SQUARE, 65, 4)
    const site = { name: 'Efem', timeZone: 'Europe/Istanbul', geofence: inTurkey }

    expect((await questionOn(cornersOf(inTurkey.map(swapped)), site)).message).toContain('by the present geofence')
  })

  it('are swapped or kept as the user answers', async () => {
    expect(await read(otherOrder, { axes: 'swapped' })).toEqual(SQUARE)
    expect(await read(otherOrder, { axes: 'as-read' })).toEqual(SQUARE.map(swapped))
  })
})

describe('a fence is refused, with the cause,', () => {
  const [a, b, c, d] = SQUARE
  const REFUSALS = {
    'that crosses itself': [cornersOf([a, c, b, d]), 'crosses itself at 26.20500° S, 27.40500° E'],
    'whose corners lie on one line': [fileOf('-26.2, 27.4', '-26.21, 27.4', '-26.22, 27.4'), 'on one line'],
    'with a minus missing': [cornersOf([a, b, c, { ...d, lat: 26.2 }]), 'wrong digit or sign'],
    'across the 180th meridian': [fileOf('-16.8, 179.99', '-16.8, -179.99', '-16.81, -179.99'), '180th meridian'],
    'in projected GeoJSON':
      [
        jsonOf({ type: 'Polygon', coordinates: [[[541000, 7102000], [542000, 7102000], [542000, 7103000]]] }),
        'these are not degrees'
      ],
    'on a datum that GPS does not use': [jsonOf({ ...POLYGON, crs: { properties: { name: 'EPSG:4222' } } }), '"EPSG:4222"'],
    'with a KML corner that is no number':
      [edited(KML, '27.41,-26.2,', '27.41,south,'), '"27.41,south,1520" is not a corner'],
    'in KML with decimal commas': [edited(KML, /(?<=2[67])\./g, ','), 'with decimal points'],
    'in KML that is cut short': [KML.subarray(0, -20), 'broken or cut short'],
    'in JSON that is cut short': [jsonOf(POLYGON).subarray(0, -2), 'broken or cut short'],
    'in JSON of another kind': [jsonOf({ rings: [] }), 'not GeoJSON'],
    'that is only a pin': [kmlOf({ Gate: kmlPoint(a) }), 'no polygon and no closed line'],
    'in a zipped shapefile': [zipOf({ 'lease.shp': 'shapes' }), 'holds no KML'],
    'that is not UTF-8': [Buffer.from('26.2° S, 27.4° E', 'latin1'), 'not UTF-8']
  }
  for (const [what, [bytes, message]] of Object.entries(REFUSALS)) {
    it(what, () => expect(read(bytes)).rejects.toThrow(message))
  }

  it('whatever stands in place of its coordinates', () => fc.assert(fc.asyncProperty(
    fc.constantFrom('Point', 'LineString', 'Polygon', 'MultiPolygon', 'Feature', 'FeatureCollection', 'constructor'),
    fc.jsonValue({ maxDepth: 2 }),
    (type, value) => expect(read(jsonOf({ type, coordinates: value, geometry: value, features: value })))
      .rejects.toThrow(Refusal)
  ), { seed: 1, numRuns: 300 }))
})

describe('a fence', () => {
  it('has its centre and area measured', () => {
    // 0.01° of latitude is 1,112 m. At 26.205° S, 0.01° of longitude is 998 m.
    expect(placeInWords(centreOf(SQUARE))).toBe('26.20500° S, 27.40500° E')
    expect(areaInWords(areaOf(SQUARE))).toBe('110.9 ha (1.11 km²)')
  })

  it('comes with a warning when it is far from the one that it replaces', async () => {
    const { warnings } = await readFence(KML, { ...SITE, geofence: moved(SQUARE, 3, 0) })

    expect(warnings).toEqual([expect.stringContaining('far from the present geofence')])
  })

  it('is not taken to cross itself for having many corners along a straight edge', () => fc.assert(fc.asyncProperty(
    fc.integer({ min: 1, max: 99 }), fc.integer({ min: 1, max: 99 }),
    async (north, east) => {
      const edge = Array.from({ length: 60 }, (_, step) => moved([SQUARE[0]], step * north / 1e4, step * east / 1e4)[0])
      const corners = [...edge, { lat: SQUARE[0].lat, lng: edge.at(-1).lng }]

      expect(await read(cornersOf(corners))).toEqual(corners)
    }), { seed: 1 }))
})
