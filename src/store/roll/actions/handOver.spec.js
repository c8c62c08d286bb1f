import { MINUTE } from '@adit/rules'

import { clock, clockedIn, on, tapOut } from '../../../../test/acceptance/duringABlast'
import { signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, otherSupervisor, superintendentA, tunnelA } from '../../../../test/fakeServer'
import { listOf, queueOf, restart, skipAhead, sync } from '../../../../test/support/storeSteps'
import { makeHandOver, takeHandOver } from './handOver'
import { undoMarkOut } from './markOut'
import { startCallOut } from './runCallOut'

// Both handsets know that Ana is inside. Ben's In is on H1 alone.
let H1, S

beforeEach(async () => {
  H1 = await clockedIn(ana)
  await H1.store.dispatch(clock(ben, 'in'))
  S = await signedInHandset(superintendentA)
  await on(S, startCallOut(tunnelA.id))
})

const scan = (scanner, shower) =>
  scanner.store.dispatch(takeHandOver(shower.store.dispatch(makeHandOver(tunnelA.id)), { isComplete: true }))

it('keeps a scanned name across a restart, and queues nothing', async () => {
  await scan(S, H1)
  await restart(S)

  expect(listOf(S, ben)).toBe('inside')
  expect(queueOf(S)).toEqual([])
})

it('passes a scanned name on to a third handset', async () => {
  const H2 = await signedInHandset(otherSupervisor)

  await scan(H2, H1)
  await scan(S, H2)

  expect(listOf(S, ben)).toBe('inside')
})

it('takes off no name that the other handset has seen come out', async () => {
  await H1.store.dispatch(clock(ana, 'out'))

  await scan(S, H1)

  expect(listOf(S, ana)).toBe('inside')
})

it('does not bring back a scanned name that has since been marked out', async () => {
  await scan(S, H1)
  await S.store.dispatch(tapOut(ben))

  await scan(S, H1)

  expect(listOf(S, ben)).toBeNull()
})

describe('a mark-out that the other handset has undone with no signal', () => {
  beforeEach(async () => {
    const { id } = await on(H1, tapOut(ana))
    await sync(S)
    await H1.store.dispatch(undoMarkOut({ person: { employeeId: ana.id }, rollEntryId: id }))
    await scan(S, H1)
  })

  it('puts the name back', () => {
    expect(listOf(S, ana)).toBe('unaccounted')
  })

  it('is settled for good by a new mark-out', async () => {
    skipAhead(5 * MINUTE)
    await S.store.dispatch(tapOut(ana))

    await sync(H1)
    await sync(S)

    expect(listOf(S, ana)).toBeNull()
  })
})
