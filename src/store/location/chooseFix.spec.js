import { geoStatusOf, MINUTE, SECOND } from '@adit/rules'
import fc from 'fast-check'

import { AT_THE_PORTAL, north, OUTSIDE_BY_500_M } from '../../../test/fakeServer/cannedMine'
import { chooseFix } from './chooseFix'
import { fixTaken, locationSlice } from './locationSlice'

const NOW = 100 * MINUTE
const VAGUE = { ...AT_THE_PORTAL, accuracyM: 120 }

const taken = (ageMs, position = AT_THE_PORTAL) => ({ ...position, takenAt: NOW - ageMs })

function choiceAmong (...fixes) {
  const location = fixes
    .map((fix) => fixTaken({ fix, now: NOW }))
    .reduce(locationSlice.reducer, locationSlice.getInitialState())
  return chooseFix(location, { site: north, now: NOW })
}

it('has no fix until the GPS gives one', () => {
  expect(choiceAmong().fix).toBeNull()
})

it('takes a fix of 15 s ago as the present position', () => {
  expect(choiceAmong(taken(15 * SECOND))).toEqual({ fix: taken(15 * SECOND), isMouthFix: false })
})

it.each([16 * SECOND, 10 * MINUTE])('marks a fix of %d ms ago as the tunnel-mouth fix', (ageMs) => {
  expect(choiceAmong(taken(ageMs))).toEqual({ fix: taken(ageMs), isMouthFix: true })
})

it('uses no fix that is over 10 minutes old', () => {
  expect(choiceAmong(taken(10 * MINUTE + 1)).fix).toBeNull()
})

it('prefers the tunnel-mouth fix to a vague one from just inside, which would cost the punch', () => {
  expect(choiceAmong(taken(MINUTE), taken(0, VAGUE))).toEqual({ fix: taken(MINUTE), isMouthFix: true })
})

it('drops the tunnel-mouth fix when a vague one shows that the handset has left the site', () => {
  const downTheRoad = taken(0, { ...OUTSIDE_BY_500_M, accuracyM: 120 })

  expect(choiceAmong(taken(MINUTE), downTheRoad)).toEqual({ fix: downTheRoad, isMouthFix: false })
})

it('records a vague fix when there is nothing better', () => {
  expect(choiceAmong(taken(0, VAGUE))).toEqual({ fix: taken(0, VAGUE), isMouthFix: false })
})

it('does not let a cached fix push out a newer one', () => {
  expect(choiceAmong(taken(MINUTE), taken(60 * MINUTE, OUTSIDE_BY_500_M)).fix).toEqual(taken(MINUTE))
})

it('goes on taking fixes after the clock is put back', () => {
  expect(choiceAmong(taken(-60 * MINUTE, OUTSIDE_BY_500_M), taken(0)).fix).toEqual(taken(0))
})

describe('whatever the GPS reports', () => {
  const positions = fc.constantFrom(AT_THE_PORTAL, VAGUE, OUTSIDE_BY_500_M, { ...OUTSIDE_BY_500_M, accuracyM: 120 })
  const anyFix = fc.tuple(fc.nat(700), positions).map(([seconds, position]) => taken(seconds * SECOND, position))
  const anyFixes = fc.uniqueArray(anyFix, { selector: ({ takenAt }) => takenAt })
  const holdsForAll = (check) => fc.assert(fc.property(anyFixes, check), { seed: 1, numRuns: 300 })

  it('does not matter in which order', () => holdsForAll((fixes) => {
    expect(choiceAmong(...fixes)).toEqual(choiceAmong(...fixes.toReversed()))
  }))

  it('accepts a punch only on the latest accurate fix', () => holdsForAll((fixes) => {
    const { fix } = choiceAmong(...fixes)
    fc.pre(geoStatusOf(fix, north) === 'accepted')

    expect(fixes.filter((other) => other.accuracyM <= 50 && other.takenAt > fix.takenAt)).toEqual([])
  }))
})
