import { MINUTE, SECOND } from '@adit/rules'
import fc from 'fast-check'

import { signedInHandset } from '../../../../test/acceptance/harness'
import { ana, AT_THE_PORTAL, OUTSIDE_BY_500_M, supervisor, tunnelA, tunnelB } from '../../../../test/fakeServer'
import { watchPosition } from '../../location'
import { selectRecords } from '../../records'
import { selectStanding } from '../../roll'
import { clockPerson } from './clockPerson'

let store, world

beforeEach(async () => {
  ({ store, world } = await signedInHandset(supervisor))
  store.dispatch(watchPosition())
})

function clock (direction, { after = 0, position = AT_THE_PORTAL, tunnel = tunnelA, employeeId = ana.id } = {}) {
  jest.advanceTimersByTime(after)
  world.sendFix(position)
  return store.dispatch(clockPerson({ employeeId, tunnelId: tunnel.id, direction, matchScore: 0.9 }))
}

const held = (route) => selectRecords(store.getState(), route)

it('saves one punch when two Confirms race', async () => {
  await Promise.all([clock('in'), clock('in')])

  expect([held('punches').length, held('sightings').length]).toEqual([1, 0])
})

it('ignores the same direction at exactly 2 minutes', async () => {
  await clock('in')

  expect(await clock('in', { after: 2 * MINUTE })).toBeNull()
})

it('saves the same direction after 2 minutes', async () => {
  await clock('in')

  expect(await clock('in', { after: 2 * MINUTE + SECOND })).toMatchObject({ direction: 'in' })
})

it('saves an In at another tunnel at once, as when the wrong one was picked', async () => {
  await clock('in')

  expect(await clock('in', { tunnel: tunnelB })).toMatchObject({ tunnelId: tunnelB.id })
})

it('notes a repeated In after a minute, because the person may have come out past another handset', async () => {
  await clock('in')
  await clock('in', { after: MINUTE })

  expect(held('sightings')).toMatchObject([{ direction: 'in', reason: 'alreadyClocked' }])
})

it('lists on an Out every entry that it closes, rejected ones too', async () => {
  const entries = [await clock('in', { position: OUTSIDE_BY_500_M }), await clock('in', { after: SECOND })]

  expect(await clock('out', { after: MINUTE })).toMatchObject({ closes: entries.map(({ id }) => id), withoutOpenIn: false })
})

it('leaves on the roll anyone whose last Confirm was an In, whatever came before', async () => {
  const particulars = fc.record({ after: fc.nat(3 * MINUTE), position: fc.constantFrom(AT_THE_PORTAL, OUTSIDE_BY_500_M) })
  const earlierConfirms = fc.array(fc.tuple(fc.constantFrom('in', 'out'), particulars))

  await fc.assert(fc.asyncProperty(fc.uuid(), earlierConfirms, particulars, async (employeeId, earlier, last) => {
    for (const [direction, each] of [...earlier, ['in', last]]) await clock(direction, { ...each, employeeId })

    expect(selectStanding(store.getState(), tunnelA.id, employeeId).list).not.toBeNull()
  }), { seed: 1 })
})
