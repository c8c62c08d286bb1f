import { MINUTE } from '@adit/rules'

import { on } from '../../../../test/acceptance/duringABlast'
import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, superintendentA, superintendentB, supervisor, tunnelA } from '../../../../test/fakeServer'
import { queueOf, see, select, skipAhead, sync } from '../../../../test/support/storeSteps'
import { selectOpenCallOut } from '../callOuts'
import { selectRefusal } from '../doubts'
import { selectSilentHandsets } from '../selectors'
import { cancelCallOut, clearTunnel, reopenTunnel, startCallOut } from './runCallOut'

let S, callOut

beforeEach(async () => {
  S = await signedInHandset(superintendentA)
  callOut = await on(S, startCallOut(tunnelA.id))
})

const clear = () => clearTunnel({ callOutId: callOut.id, shownHandsets: [] })

it('joins the open call-out instead of starting another', async () => {
  expect(await S.store.dispatch(startCallOut(tunnelA.id))).toMatchObject({ id: callOut.id })
  expect(queueOf(S)).toEqual([])
})

it.each([
  ['start', () => startCallOut(tunnelA.id)],
  ['clear', clear],
  ['cancel', () => cancelCallOut(callOut.id)],
  ['reopen', () => reopenTunnel(tunnelA.id)]
])("does not let another tunnel's superintendent %s", async (_, action) => {
  await expect(on(await signedInHandset(superintendentB), action())).rejects.toThrow('notYourTunnel')
})

describe('a clear is refused', () => {
  it('while anyone is Unaccounted, whatever the screen allows', async () => {
    await see(S, ana, 'in')

    await expect(S.store.dispatch(clear())).rejects.toThrow('rollNotEmpty')
  })

  it('when its last sync finds the call-out cancelled', async () => {
    await on(await signedInHandset(superintendentA), cancelCallOut(callOut.id))

    await expect(S.store.dispatch(clear())).rejects.toThrow('callOutEnded')
  })

  it('when a handset has fallen silent that the confirmation did not name', async () => {
    await signedInHandset(supervisor)
    await sync(S)
    expect(select(S, selectSilentHandsets, tunnelA.id)).toEqual([])
    skipAhead(2 * MINUTE)

    await expect(S.store.dispatch(clear())).rejects.toThrow('handsetFellSilent')
  })

  it('when a clock that was put back makes a silent handset look as if it had just been heard', async () => {
    await signedInHandset(supervisor)
    await sync(S)
    S.world.setFlightMode(true)
    skipAhead(20 * MINUTE)
    S.world.clockErrorMs = -21 * MINUTE

    await expect(S.store.dispatch(clear())).rejects.toThrow('handsetFellSilent')
  })
})

it('does not send again under a new id an ending that the server has forbidden', async () => {
  server.switches.refuses = () => true

  await on(S, cancelCallOut(callOut.id))

  const shown = select(S, selectOpenCallOut, tunnelA.id)
  expect(shown.ids).toEqual([callOut.id])
  expect(select(S, selectRefusal, shown)).toMatchObject({ act: 'cancel' })
})
