import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { ana, otherSupervisor, OUTSIDE_BY_500_M, superintendentA } from '../fakeServer'
import { clear, clock, clockedIn, counts, nextSync, offlineHandset, on, setTime, startRoll } from './duringABlast'
import { button, fillStorage, look, press, pressInTurn, server, signedInHandset, wait } from './harness'

const stateOnServer = () => server.records('call-outs')[0].state

describe('with Inside 0 and someone Unaccounted', () => {
  beforeEach(async () => {
    await on(await clockedIn(), clock(ana, 'in', { position: OUTSIDE_BY_500_M }))
    await startRoll()
  })

  it('Clear is enabled, but nothing says that the tunnel is empty', () => {
    expect(button('Clear tunnel')).toBeEnabled()
    expect(screen.getByText('1 still unaccounted')).toBeOnTheScreen()
    expect(screen.queryByText('Nobody underground')).toBeNull()
  })

  it('the confirmation names them and cannot be completed', async () => {
    await pressInTurn('Clear tunnel')

    expect(screen.getByText('1 person is still on the roll')).toBeOnTheScreen()
    expect(screen.getByTestId('modal')).toHaveTextContent(/Ana Ruvo/)
    expect(button('Confirm clear')).toBeDisabled()
  })
})

describe('the confirmation', () => {
  it('syncs when it opens', async () => {
    const portal = await clockedIn()
    await startRoll()
    await on(portal, clock(ana, 'in'))

    await press('Clear tunnel')

    expect(screen.getByText('1 person is still on the roll')).toBeOnTheScreen()
  })

  it('does not clear over an In that reached the server while it was open', async () => {
    const portal = await clockedIn()
    await startRoll()
    await pressInTurn('Clear tunnel')
    await on(portal, clock(ana, 'in'))

    await press('Confirm clear')

    expect(screen.getByTestId('modal')).toHaveTextContent(/Not cleared.*Ana Ruvo/)
    expect(stateOnServer()).toBe('open')
  })

  it('waits 5 s for a slow server, and then warns that the roll may be stale', async () => {
    await startRoll()
    server.switches.slowByMs = 9 * SECOND

    await press('Clear tunnel')
    await wait(4 * SECOND)
    expect(button('Syncing the roll')).toBeDisabled()

    await wait(SECOND)
    expect(button('Confirm clear')).toBeEnabled()
    expect(screen.getByTestId('modal')).toHaveTextContent(/Offline roll/)
  })

  it('is not confirmed by a double tap on Clear', async () => {
    await startRoll()

    await press('Clear tunnel')
    await wait(300)
    await press('Confirm clear')

    expect(stateOnServer()).toBe('open')
  })

  it('cannot be left while the clear is under way', async () => {
    await startRoll()
    await pressInTurn('Clear tunnel')
    server.switches.slowByMs = 3 * SECOND

    await press('Confirm clear')

    expect(button('Back to the roll')).toBeDisabled()
  })

  it('says so when the clear could not be saved', async () => {
    fillStorage(await startRoll())

    await clear()

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(screen.queryByText('Tunnel closed')).toBeNull()
  })
})

describe('a handset last heard at 05:50', () => {
  beforeEach(async () => {
    await signedInHandset(otherSupervisor)
    setTime('14:00')
    await startRoll()
    await pressInTurn('Clear tunnel')
  })

  it('is named with its last user and last contact', () => {
    const [{ name }] = server.records('handsets')

    expect(screen.getByText(name)).toBeOnTheScreen()
    expect(screen.getByText('Last used by Lena Kruger')).toBeOnTheScreen()
    expect(screen.getByText('Last contact 05:50')).toBeOnTheScreen()
  })

  it('does not stop the clear, which keeps what was shown', async () => {
    await press('Confirm clear')

    expect(server.records('call-outs')).toMatchObject([
      { state: 'cleared', silentHandsets: [{ lastUserName: 'Lena Kruger' }] }
    ])
  })
})

describe('a cleared call-out', () => {
  it('says who cleared it and when, and never that it is safe', async () => {
    setTime('14:25')
    await startRoll()

    await clear()

    expect(screen.getByText('Cleared 14:25 by Thandi Mokoena. Nobody may go in.')).toBeOnTheScreen()
    expect(screen.queryByText(/safe|all clear|fire/i)).toBeNull()
  })

  it('stops its timer', async () => {
    await startRoll()
    await clear()

    await wait(10 * SECOND)

    expect(screen.getByRole('timer')).toHaveTextContent('00:02')
  })

  it('says that other handsets do not know of a clear made offline', async () => {
    await startRoll(await offlineHandset(superintendentA))

    await clear()

    expect(screen.getByText('Not uploaded yet, so other handsets do not know')).toBeOnTheScreen()
  })

  it('says when the server contests it', async () => {
    await startRoll()
    await clear()

    server.publish('call-outs', { ...server.records('call-outs')[0], contested: true })
    await nextSync()

    expect(screen.getByText(/^Contested/)).toBeOnTheScreen()
  })

  it('says when the server refused it, and why', async () => {
    await startRoll()
    server.switches.refuses = ({ state }) => state === 'cleared'

    await clear()

    expect(screen.getByRole('alert', { name: /^The server refused the clear/ }))
      .toHaveTextContent(/The server will not take this/)
  })

  it('warns of someone who goes in afterwards, who can still be marked out', async () => {
    const portal = await clockedIn()
    await startRoll()
    await clear()

    await on(portal, clock(ana, 'in'))
    await nextSync()
    expect(screen.getByText('1 person is on record inside')).toBeOnTheScreen()

    await look()
    await press('Mark out: Ana Ruvo')
    expect(counts()).toBe('Inside 0, Unaccounted 0, Confirmed out 1')
  })

  it('can be reopened from its roll', async () => {
    await startRoll()
    await clear()

    await pressInTurn('Reopen tunnel', 'Reopen it')

    expect(screen.getByText('Reopened 05:50 by Thandi Mokoena.')).toBeOnTheScreen()
  })
})
