import { DAY, MINUTE, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { recordSighting } from '../../src/store/roll'
import {
  ana, ben, dineo, otherSupervisor, OUTSIDE_BY_500_M, superintendentA, supervisor, tunnelA, tunnelB
} from '../fakeServer'
import {
  clock, clockedIn, counts, nextSync, offlineHandset, on, regainSignal, rowOf, setTime, startRoll, visitorOnSite
} from './duringABlast'
import { button, happen, look, press, pressInTurn, server, signedInHandset, type, wait } from './harness'

const STALE_WARNING = 'Offline roll – may miss punches from other handsets'
const ONE_INSIDE = 'Inside 1, Unaccounted 0, Confirmed out 0'
const ONE_UNACCOUNTED = 'Inside 0, Unaccounted 1, Confirmed out 0'

const seenGoingIn = (person, reason) => recordSighting({ tunnelId: tunnelA.id, person, direction: 'in', reason })

describe('who is on a roll that starts at 14:00', () => {
  it.each([
    ['an In', { '05:50': clock(ana, 'in') }, ONE_INSIDE, /Drillers.*Clocked In 05:50 by Sipho Dube$/],
    [
      'an In outside the fence',
      { '05:50': clock(ana, 'in', { position: OUTSIDE_BY_500_M }) },
      ONE_UNACCOUNTED,
      /Location rejected/
    ],
    ['an In with no fix', { '05:50': clock(ana, 'in', { position: null }) }, ONE_UNACCOUNTED, /No GPS fix/],
    ['an Out with no In', { '05:50': clock(ana, 'out') }, ONE_UNACCOUNTED, /May have gone in/],
    [
      'a face not recognised',
      { '05:50': seenGoingIn({ employeeId: ana.id }, 'notRecognised') },
      ONE_UNACCOUNTED, /Face not recognised/
    ],
    [
      'an In ignored as "Already clocked"',
      { '05:50:00': clock(ana, 'in'), '05:50:30': clock(ana, 'out'), '05:51:40': clock(ana, 'in') },
      ONE_UNACCOUNTED, /Seen going back in 05:51/
    ],
    [
      'going back in with the direction left on Out',
      { '05:50': clock(ana, 'in'), '10:00': clock(ana, 'out'), '10:30': clock(ana, 'out') },
      ONE_UNACCOUNTED, /May have gone in.*10:30/
    ],
    [
      'an Out with no fix',
      { '05:50': clock(ana, 'in'), '13:40': clock(ana, 'out', { position: null }) },
      ONE_INSIDE, /Clocked In 05:50/
    ]
  ])('after %s', async (_, actsByTime, expectedCounts, why) => {
    const portal = await signedInHandset(supervisor)
    for (const [time, action] of Object.entries(actsByTime)) {
      setTime(time)
      await on(portal, action)
    }
    setTime('14:00')

    await startRoll()

    expect(counts()).toBe(expectedCounts)
    expect(rowOf(ana)).toHaveTextContent(why)
  })
})

it('says "Nobody underground" when everyone is in another tunnel', async () => {
  await on(await clockedIn(), clock(ana, 'in', { tunnel: tunnelB }))

  await startRoll()

  expect(screen.getByText('Nobody underground')).toBeOnTheScreen()
})

it('keeps an In that the server refused', async () => {
  server.switches.refuses = ({ direction }) => direction === 'in'
  const own = await signedInHandset(superintendentA)
  await on(own, clock(ana, 'in'))

  await startRoll(own)

  expect(counts()).toBe(ONE_INSIDE)
})

it('shows Monday\'s In as overdue on Wednesday', async () => {
  await clockedIn(ana)
  jest.setSystemTime(Date.now() + 2 * DAY)

  await startRoll()

  expect(rowOf(ana)).toHaveTextContent(/Clocked In Mon 1 Mar 05:50.*Overdue/)
})

it('names a visitor who was taken underground', async () => {
  const visit = visitorOnSite('Vera Lind')
  await on(await clockedIn(), seenGoingIn({ visitId: visit.id }, 'visitor'))

  await startRoll()

  expect(counts()).toBe(ONE_UNACCOUNTED)
  expect(button('Mark out: Vera Lind')).toHaveTextContent(/Visitor · Acme Pumps/)
})

it('does not believe an Out from a clock that was put ahead', async () => {
  const [first, second] = [await clockedIn(ana), await signedInHandset(otherSupervisor)]
  first.world.setFlightMode(true)
  first.world.clockErrorMs = 10 * MINUTE
  setTime('10:00')
  await on(first, clock(ana, 'out'))
  setTime('10:04')
  await on(second, clock(ana, 'in'))
  setTime('14:00')
  await regainSignal(first)

  await startRoll()

  expect(counts()).toBe(ONE_UNACCOUNTED)
})

it('adds an In that waited on another handset until the roll was running', async () => {
  const portal = await offlineHandset(otherSupervisor)
  await on(portal, clock(dineo, 'in'))
  setTime('14:00')
  await startRoll()

  await regainSignal(portal)
  await nextSync()

  expect(rowOf(dineo)).toHaveTextContent(/Clocked In 05:50 by Lena Kruger/)
})

it('takes back someone who clocks In after being marked out, and disables Clear', async () => {
  const portal = await clockedIn(ana)
  setTime('14:05')
  await startRoll()
  await press('Mark out: Ana Ruvo')

  setTime('14:09')
  await on(portal, clock(ana, 'in'))
  await nextSync()

  expect(rowOf(ana)).toHaveTextContent(/Clocked In 14:09/)
  expect(button('Clear tunnel')).toBeDisabled()
})

describe('search', () => {
  const search = (text) => type('Search the roll by name, number or crew', text)

  beforeEach(async () => {
    await clockedIn(ana, dineo)
    await startRoll()
  })

  it.each([['name', 'phiri din'], ['number', dineo.number], ['crew', 'fitters']])('finds by %s', async (_, text) => {
    await search(text)

    expect(screen.getAllByLabelText(/^Mark out: /)).toEqual([rowOf(dineo)])
  })

  it('never makes the roll look empty', async () => {
    await search('zed')

    expect(counts()).toBe('Inside 2, Unaccounted 0, Confirmed out 0')
    expect(screen.getByText('Not on this roll')).toBeOnTheScreen()
  })
})

describe('a name added at the roll', () => {
  it('is Unaccounted', async () => {
    await startRoll()

    await pressInTurn('More actions', /^Add a name/, /^Ben Okoro/, 'Add to the roll')

    expect(counts()).toBe(ONE_UNACCOUNTED)
    expect(rowOf(ben)).toHaveTextContent(/Added at the roll 05:50 by Thandi Mokoena/)
  })

  it('can be a visitor\'s', async () => {
    const visit = visitorOnSite('Vera Lind')
    await startRoll()
    await pressInTurn('More actions', /^Add a name/)

    await press('Visitor', 'radio')
    await pressInTurn(/^Vera Lind/, 'Add to the roll')

    expect(server.records('sightings')).toMatchObject([{ visitId: visit.id, direction: 'in', reason: 'addedAtRoll' }])
  })

  it('can be typed, for a visitor whose sign-in has not reached the handset', async () => {
    await startRoll(await offlineHandset(superintendentA))
    await pressInTurn('More actions', /^Add a name/)
    await press('Visitor', 'radio')

    await type('Visitor\'s name', 'Otto Berg')
    await pressInTurn('Use “Otto Berg”', 'Add to the roll')

    expect(counts()).toBe(ONE_UNACCOUNTED)
    expect(button('Mark out: Otto Berg')).toBeOnTheScreen()
  })
})

describe('the offline warning', () => {
  it('shows on a call-out started offline, and goes once the handset has caught up', async () => {
    const { world } = await startRoll(await offlineHandset(superintendentA))
    expect(screen.getByText(STALE_WARNING)).toBeOnTheScreen()

    await happen(() => world.setFlightMode(false))
    await look()

    expect(screen.queryByText(STALE_WARNING)).toBeNull()
  })

  it('shows when there is signal but the server fails', async () => {
    await startRoll()

    server.switches.serverFault = true
    await nextSync()

    expect(screen.getByText(STALE_WARNING)).toBeOnTheScreen()
  })

  it('shows while a request hangs', async () => {
    await startRoll()

    server.switches.slowByMs = MINUTE
    await wait(11 * SECOND)

    expect(screen.getByText(STALE_WARNING)).toBeOnTheScreen()
  })
})

it('keeps the screen awake until the roll is left', async () => {
  const { world } = await startRoll()
  expect(world.wakeLocks).toBe(1)

  await press('Back')

  expect(world.wakeLocks).toBe(0)
})
