import { MINUTE, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { colors } from '../../src/styles'
import { ana, AT_THE_PORTAL, north, OUTSIDE_BY_500_M } from '../fakeServer'
import { clock, giveFix, lastResult, lastResultCard, listOf, openClock, stepUp, stored } from './atThePortal'
import { happen, press, server, wait } from './harness'

const RED = { backgroundColor: colors.redFill }
const VAGUE = { ...AT_THE_PORTAL, accuracyM: 80 }
const ON_THE_EQUATOR = [[-0.01, 30], [-0.01, 30.2], [0.01, 30.2], [0.01, 30]].map(([lat, lng]) => ({ lat, lng }))

it('check 5: rejects an In made 500 m outside the site, and shows it in red', async () => {
  const phone = await openClock({ position: OUTSIDE_BY_500_M })

  await clock(ana)

  expect(await stored(phone, 'punches')).toMatchObject([{ geoStatus: 'rejected' }])
  expect(lastResult().getByText('Rejected · Outside the geofence')).toBeOnTheScreen()
  expect(lastResultCard()).toHaveStyle(RED)
})

describe('outside the geofence', () => {
  let phone

  beforeEach(async () => { phone = await openClock({ position: OUTSIDE_BY_500_M }) })

  it('warns in red before Confirm', async () => {
    await stepUp(ana)

    expect(screen.getByText('Outside the geofence')).toHaveStyle({ color: colors.red })
  })

  it('vibrates as a refusal', async () => {
    await clock(ana)

    expect(phone.world.vibrations).toEqual(['refused'])
  })

  it('puts the person on the roll all the same', async () => {
    await clock(ana)

    expect(lastResult().getByText('On the roll all the same')).toBeOnTheScreen()
    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('lets the punch be made again at once from inside', async () => {
    await clock(ana)
    await giveFix(phone)

    await clock(ana)

    expect(lastResult().getByText('Accepted')).toBeOnTheScreen()
    expect(await listOf(phone, ana)).toBe('inside')
  })
})

it('accepts latitude 0, for zero is a coordinate', async () => {
  server.publish('sites', { ...north, geofence: ON_THE_EQUATOR })
  await openClock({ position: { lat: 0, lng: 30.1, accuracyM: 8 } })

  await clock(ana)

  expect(lastResult().getByText('Accepted')).toBeOnTheScreen()
  expect(server.records('punches')).toMatchObject([{ lat: 0, geoStatus: 'accepted' }])
})

it('flags a mocked position, and puts the person on the roll', async () => {
  const phone = await openClock({ position: { ...AT_THE_PORTAL, mocked: true } })

  await clock(ana)

  expect(lastResult().getByText('Flagged: mocked position')).toBeOnTheScreen()
  expect(server.records('punches')).toMatchObject([{ mocked: true }])
  expect(await listOf(phone, ana)).toBe('inside')
})

it('says when a punch is rejected for want of a geofence', async () => {
  server.publish('sites', { ...north, geofence: [] })
  await openClock()

  await clock(ana)

  expect(lastResult().getByText('Rejected · The site has no geofence')).toBeOnTheScreen()
})

describe('with no new fix', () => {
  it('accepts the one from 9 minutes ago, marked as the tunnel-mouth fix', async () => {
    await openClock()
    await wait(9 * MINUTE)

    await clock(ana)

    expect(lastResult().getByText('Tunnel-mouth fix')).toBeOnTheScreen()
    expect(server.records('punches')).toMatchObject([{ geoStatus: 'accepted', usedMouthFix: true }])
  })

  it('does not use the one from 11 minutes ago', async () => {
    await openClock()
    await wait(11 * MINUTE)

    await clock(ana)

    expect(server.records('punches')).toMatchObject([{ geoStatus: 'noFix', lat: null, lng: null, accuracyM: null }])
  })
})

describe('a Confirm before the first fix', () => {
  let phone

  beforeEach(async () => {
    phone = await openClock({ position: null })
    await clock(ana)
  })

  it('says what it is waiting for', async () => {
    expect(screen.getByText('Waiting for a GPS fix')).toBeOnTheScreen()
    expect(await stored(phone, 'punches')).toEqual([])
  })

  it('is saved with the first accurate fix, with no second tap', async () => {
    await giveFix(phone, VAGUE)
    await giveFix(phone)

    expect(server.records('punches')).toMatchObject([{ geoStatus: 'accepted' }])
  })

  it('is saved as noFix after 15 s, in red, and leaves the person Unaccounted', async () => {
    await wait(15 * SECOND)

    expect(lastResult().getByText('Rejected · No GPS fix')).toBeOnTheScreen()
    expect(lastResultCard()).toHaveStyle(RED)
    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('is rejected, with the accuracy, if the fix stays vague', async () => {
    await giveFix(phone, VAGUE)
    await wait(14 * SECOND)

    expect(lastResult().getByText('Rejected · GPS too vague (±80 m)')).toBeOnTheScreen()
  })

  it('is not lost when the supervisor leaves Clock', async () => {
    await press('Back')

    expect(await stored(phone, 'punches')).toMatchObject([{ geoStatus: 'noFix' }])
  })

  it('is not lost when the phone is put away', async () => {
    await happen(() => phone.world.setInForeground(false))

    expect(await stored(phone, 'punches')).toMatchObject([{ geoStatus: 'noFix' }])
  })
})

describe('when the server has a newer fence', () => {
  it('turns red if the server rejects what the handset accepted', async () => {
    const phone = await openClock()
    server.publish('sites', { ...north, geofence: ON_THE_EQUATOR })

    await clock(ana)

    expect(lastResult().getByText('Rejected by the server · Outside the geofence')).toBeOnTheScreen()
    expect(lastResultCard()).toHaveStyle(RED)
    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('is no longer red if the server accepts what the handset rejected', async () => {
    await openClock({ position: OUTSIDE_BY_500_M })
    server.publish('sites', { ...north, toleranceM: 600 })

    await clock(ana)

    expect(lastResult().getByText('Accepted by the server')).toBeOnTheScreen()
    expect(lastResultCard()).not.toHaveStyle(RED)
  })
})
