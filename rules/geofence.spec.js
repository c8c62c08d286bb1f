import fc from 'fast-check'

import { geoStatusOf } from './geofence.js'

const SEEDED = { seed: 2027, numRuns: 300 }
const METRES_PER_DEGREE = 111_195

const square = (lat, lng) =>
  [{ lat, lng }, { lat, lng: lng + 0.01 }, { lat: lat + 0.01, lng: lng + 0.01 }, { lat: lat + 0.01, lng }]

const siteWith = (geofence) => ({ geofence, toleranceM: 30 })
const site = siteWith(square(-26.21, 27.4))

const fix = (lat, lng, accuracyM = 8) => ({ lat, lng, accuracyM })
const northOfTheFence = (metres) => fix(-26.2 + metres / METRES_PER_DEGREE, 27.405)

describe('the geofence', () => {
  it.each([
    ['accepted', 'inside the fence', fix(-26.205, 27.405)],
    ['accepted', 'on a corner', fix(-26.21, 27.4)],
    ['accepted', '29 m outside, within the tolerance', northOfTheFence(29)],
    ['rejected', '31 m outside', northOfTheFence(31)],
    ['rejected', '500 m outside', northOfTheFence(500)],
    ['accepted', 'inside and good to 50 m', fix(-26.205, 27.405, 50)],
    ['rejected', 'inside but good only to 51 m', fix(-26.205, 27.405, 51)],
    ['noFix', 'that has no numbers', fix(null, null, null)],
    ['noFix', 'that does not say how good it is', fix(-26.205, 27.405, null)],
    ['noFix', 'that is missing', null]
  ])('answers %s for a position %s', (geoStatus, _, position) => {
    expect(geoStatusOf(position, site)).toBe(geoStatus)
  })

  it('takes a latitude of zero as a place', () => {
    expect(geoStatusOf(fix(0, 30.1), siteWith(square(-0.005, 30.095)))).toBe('accepted')
  })

  it('rejects a position in the notch of an L-shaped fence', () => {
    const corners = [[0, 0], [0, 0.02], [0.01, 0.02], [0.01, 0.01], [0.02, 0.01], [0.02, 0]]

    expect(geoStatusOf(fix(0.015, 0.015), siteWith(corners.map(([lat, lng]) => ({ lat, lng }))))).toBe('rejected')
  })

  it('rejects every position at a site that has no fence yet', () => {
    expect(geoStatusOf(fix(-26.205, 27.405), siteWith([]))).toBe('rejected')
  })

  it('measures the tolerance in metres at any latitude', () => {
    const anyMetres = fc.integer({ min: -100, max: 100 }).filter((metres) => metres !== 30)
    const degreesUpTo = (max) => fc.integer({ min: -max, max })

    fc.assert(fc.property(degreesUpTo(80), degreesUpTo(179), anyMetres, (lat, lng, metres) => {
      const degreesWest = metres / METRES_PER_DEGREE / Math.cos(lat * Math.PI / 180)

      expect(geoStatusOf(fix(lat + 0.005, lng - degreesWest), siteWith(square(lat, lng))))
        .toBe(metres < 30 ? 'accepted' : 'rejected')
    }), SEEDED)
  })

  it('answers the same whichever way round the corners go, and if the first is repeated last', () => {
    const near = (degrees) => fc.integer({ min: -100, max: 1100 }).map((steps) => degrees + steps / 100_000)
    const backwardsAndClosed = siteWith([site.geofence[0], ...[...site.geofence].reverse()])

    fc.assert(fc.property(near(-26.21), near(27.4), (lat, lng) => {
      expect(geoStatusOf(fix(lat, lng), backwardsAndClosed)).toBe(geoStatusOf(fix(lat, lng), site))
    }), SEEDED)
  })

  it('rejects any position in the other half of the world, the pole and the antipode included', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true })

    fc.assert(fc.property(between(0, 90), between(-180, 180), (lat, lng) => {
      expect(geoStatusOf(fix(lat, lng), site)).toBe('rejected')
    }), { ...SEEDED, examples: [[90, 0], [26.21, -152.6], [26.205, -152.595]] })
  })
})
