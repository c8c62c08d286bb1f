import { MINUTE } from '@adit/rules'

import { on, startAndClear } from '../../../test/acceptance/duringABlast'
import { signedInHandset } from '../../../test/acceptance/harness'
import { gateOfficer, superintendentA, tunnelA } from '../../../test/fakeServer'
import { handTo, select, skipAhead, sync } from '../../../test/support/storeSteps'
import { reopenTunnel, startCallOut } from './actions/runCallOut'
import { selectCallOuts, selectClosingCallOut, selectIsBlastUnderWay } from './callOuts'

let S

beforeEach(async () => {
  S = await signedInHandset(superintendentA)
  await on(S, startAndClear())
})

it.each([[59, true], [60, false]])('%d minutes after the clear, the blast is under way: %s', async (minutes, isUnderWay) => {
  skipAhead(minutes * MINUTE)
  await sync(S)

  expect(select(S, selectIsBlastUnderWay)).toBe(isUnderWay)
})

it('keeps a cleared tunnel closed when the next call-out starts', async () => {
  skipAhead(MINUTE)
  await on(S, startCallOut(tunnelA.id))

  expect(select(S, selectClosingCallOut, tunnelA.id)).toMatchObject({ state: 'cleared' })
})

it('lifts two clears with one reopening', async () => {
  skipAhead(MINUTE)
  await on(S, startAndClear())

  await on(S, reopenTunnel(tunnelA.id))

  expect(select(S, selectClosingCallOut, tunnelA.id)).toBeUndefined()
})

it('shows no call-out to a gate officer who takes the handset over', async () => {
  await handTo(S, gateOfficer)

  expect(select(S, selectCallOuts)).toEqual([])
})
