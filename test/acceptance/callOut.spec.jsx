import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { startCallOut } from '../../src/store/roll'
import { ana, ben, OUTSIDE_BY_500_M, superintendentA, superintendentB, supervisor, tunnelA } from '../fakeServer'
import {
  clear, clock, clockedIn, counts, joinRollAs, nextSync, offlineHandset, on, openCallOuts, regainSignal, setTime,
  startAndClear, startRoll
} from './duringABlast'
import { button, fillStorage, happen, launchAs, press, pressInTurn, server, signedInHandset, wait } from './harness'

it('check 7: a call-out lists the two who clocked In, with a timer running', async () => {
  await clockedIn(ana, ben)

  await startRoll()

  expect(counts()).toBe('Inside 2, Unaccounted 0, Confirmed out 0')
  expect(screen.getByRole('timer')).toHaveTextContent('00:01')
  await wait(64 * SECOND)
  expect(screen.getByRole('timer')).toHaveTextContent('01:05')
})

it('check 8: Clear is enabled once both are marked out, and clears the call-out', async () => {
  await clockedIn(ana, ben)
  await startRoll()

  await press('Mark out: Ana Ruvo')
  expect(button('Clear tunnel')).toBeDisabled()

  await press('Mark out: Ben Okoro')
  expect(button('Clear tunnel')).toBeEnabled()

  await clear()
  expect(server.records('call-outs')).toMatchObject([{ state: 'cleared', clearedBy: superintendentA.account.id }])
})

it('check 9: the superintendent of Tunnel B sees no Clear on Tunnel A\'s roll', async () => {
  await joinRollAs(superintendentB)

  expect(counts()).toBe('Inside 0, Unaccounted 0, Confirmed out 0')
  expect(screen.queryByText('Clear tunnel')).toBeNull()
})

describe('the call-out list', () => {
  it('puts the superintendent\'s own tunnel first', async () => {
    await openCallOuts(await signedInHandset(superintendentB))

    expect(screen.getAllByText(/^Tunnel [AB]$/).map(({ props }) => props.children)).toEqual(['Tunnel B', 'Tunnel A'])
  })

  it('offers "Start call-out" only for the user\'s own tunnel', async () => {
    await openCallOuts()

    expect(screen.getAllByRole('button', { name: /^Start call-out/ })).toEqual([button('Start call-out: Tunnel A')])
  })

  it('counts those who are unaccounted among those underground', async () => {
    await on(await clockedIn(ana), clock(ben, 'in', { position: OUTSIDE_BY_500_M }))

    await openCallOuts()

    expect(button(/^Tunnel A/)).toHaveTextContent(/2 underground.*1 of them unaccounted/)
    expect(button(/^Tunnel B/)).toHaveTextContent(/Nobody underground/)
  })

  it('names who is underground before any call-out', async () => {
    await openCallOuts(await clockedIn(ana))

    await press(/^Tunnel A/)

    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
  })

  it('starts nothing on a double tap of Home\'s tile', async () => {
    await launchAs(superintendentA)

    await press(/^Call-outs/)
    await press('Start call-out: Tunnel A')

    expect(server.records('call-outs')).toEqual([])
  })

  it('says so when the call-out could not be saved', async () => {
    fillStorage(await openCallOuts())

    await press('Start call-out: Tunnel A')

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(screen.queryByText('Call-out running')).toBeNull()
  })

  it('tells a supervisor that a tunnel is closed, and does not let them reopen it', async () => {
    await on(await signedInHandset(superintendentA), startAndClear())

    await openCallOuts(await signedInHandset(supervisor))

    expect(screen.getByText('Cleared 05:50 by Thandi Mokoena. Nobody may go in.')).toBeOnTheScreen()
    expect(button(/^Reopen/)).toBeNull()
  })

  it('lets its superintendent reopen a closed tunnel', async () => {
    await on(await signedInHandset(superintendentA), startAndClear())
    await openCallOuts()

    await pressInTurn('Reopen tunnel: Tunnel A', 'Reopen it')

    expect(button('Start call-out: Tunnel A')).toBeEnabled()
    expect(server.records('call-outs')).toMatchObject([{ reopenedBy: superintendentA.account.id }])
  })
})

describe('a postponed blast', () => {
  it('is cancelled, not cleared', async () => {
    await clockedIn(ana)
    await startRoll()

    await pressInTurn('More actions', /^Cancel the call-out/, 'Cancel it')

    expect(screen.getByText('Cancelled 05:50 by Thandi Mokoena. The tunnel was not cleared.')).toBeOnTheScreen()
    expect(server.records('call-outs')).toMatchObject([{ state: 'cancelled', clearedAt: null }])
  })

  it('cannot be cancelled by a supervisor', async () => {
    await joinRollAs(supervisor)

    await press('More actions')

    expect(button(/^Cancel the call-out/)).toBeNull()
  })

  it('leads on to the next call-out at the tunnel', async () => {
    await startRoll()
    await pressInTurn('More actions', /^Cancel the call-out/, 'Cancel it')
    await on(await signedInHandset(superintendentA), startCallOut(tunnelA.id))
    await wait(30 * SECOND)

    await press('Open its roll')

    expect(button('Clear tunnel')).toBeOnTheScreen()
  })
})

describe('two handsets of one superintendent', () => {
  it('share one call-out, timed from the earlier start, once both have signal', async () => {
    const [spare, own] = [await offlineHandset(superintendentA), await offlineHandset(superintendentA)]
    setTime('14:00')
    await on(spare, startCallOut(tunnelA.id))
    setTime('14:10')
    await startRoll(own)

    await happen(() => own.world.setFlightMode(false))
    await regainSignal(spare)
    await nextSync()

    expect(screen.getByRole('timer')).toHaveTextContent(/^10:0\d$/)
  })

  it('keep a later call-out running when an earlier offline clear arrives', async () => {
    const own = await offlineHandset(superintendentA)
    setTime('14:25')
    await on(own, startAndClear())
    setTime('22:00')
    await on(await signedInHandset(superintendentA), startCallOut(tunnelA.id))

    setTime('22:05')
    own.world.setFlightMode(false)
    await openCallOuts(own)

    expect(screen.getByText('Call-out running')).toBeOnTheScreen()
    expect(screen.getByRole('timer')).toHaveTextContent('05:01')
  })
})
