import { MINUTE } from '@adit/rules'

import { on } from '../../../../test/acceptance/duringABlast'
import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { superintendentA, tunnelA } from '../../../../test/fakeServer'
import { queueOf, restart, skipAhead, sync } from '../../../../test/support/storeSteps'
import { cancelCallOut, startCallOut } from './runCallOut'

it('sends a late ending again only once, though the app is killed before it has dropped the refused post', async () => {
  const S = await signedInHandset(superintendentA)
  const callOut = await on(S, startCallOut(tunnelA.id))
  const spare = await signedInHandset(superintendentA)
  await on(S, cancelCallOut(callOut.id))
  skipAhead(MINUTE)
  await spare.store.dispatch(cancelCallOut(callOut.id))
  await sync(spare)

  await restart(spare)
  expect(queueOf(spare).map(({ state }) => state)).toEqual(['failed', 'pending'])
  await sync(spare)
  await sync(spare)

  expect(server.records('call-outs')).toHaveLength(2)
})
