import { screen } from '@testing-library/react-native'

import { clearTunnel, startCallOut } from '../../src/store/roll'
import { syncOnce } from '../../src/store/sync'
import { ana, superintendentA, tunnelA } from '../fakeServer'
import { clock, openClock } from './atThePortal'
import { press, server, signedInHandset } from './harness'

describe('around a blast', () => {
  let dispatch, callOut

  beforeEach(async () => {
    ({ store: { dispatch } } = await signedInHandset(superintendentA))
    callOut = await dispatch(startCallOut(tunnelA.id))
    await dispatch(syncOnce())
  })

  async function closeTunnel () {
    await dispatch(clearTunnel({ callOutId: callOut.id, shownHandsets: [] }))
    await dispatch(syncOnce())
  }

  it('warns of a running call-out', async () => {
    await openClock()

    expect(screen.getByText('Call-out running: no entry')).toBeOnTheScreen()
  })

  it('does not warn at another tunnel', async () => {
    await openClock()

    await press('Change the site or tunnel')
    await press(/^Tunnel B/)

    expect(screen.queryByText(/^Call-out running/)).toBeNull()
  })

  it('warns that a cleared tunnel is closed', async () => {
    await closeTunnel()

    await openClock()

    expect(screen.getByText('Tunnel closed: no entry')).toBeOnTheScreen()
  })

  it('still saves an In at a closed tunnel, and vibrates as a refusal', async () => {
    await closeTunnel()
    const { world } = await openClock()

    await clock(ana)

    expect(server.records('punches')).toMatchObject([{ employeeId: ana.id, direction: 'in' }])
    expect(world.vibrations).toEqual(['refused'])
  })
})
