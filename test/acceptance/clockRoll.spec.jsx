import { HOUR, MINUTE, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { clockPerson } from '../../src/store/punches'
import { syncOnce } from '../../src/store/sync'
import { ana, otherSupervisor, tunnelA } from '../fakeServer'
import { clock, giveFix, lastResult, listOf, openClock, stepUp, stored } from './atThePortal'
import { press, server, signedInHandset, timeToday, wait } from './harness'

const seenOutOffer = () => screen.queryByRole('button', { name: 'Seen coming out' })

async function skipAhead (ms) {
  jest.setSystemTime(Date.now() + ms)
  await wait(SECOND)
}

describe('an Out', () => {
  it('takes off the roll someone who clocked In, and asks nothing more', async () => {
    const phone = await openClock()
    await clock(ana)

    await clock(ana, 'Out')

    expect(await listOf(phone, ana)).toBeNull()
    expect(seenOutOffer()).toBeNull()
    expect(phone.world.vibrations).toEqual(['saved', 'saved'])
  })

  it('leaves Unaccounted someone who goes back in with the direction still on Out', async () => {
    const phone = await openClock()
    await clock(ana)
    await clock(ana, 'Out')
    await skipAhead(30 * MINUTE)
    await giveFix(phone)

    await clock(ana, 'Out')

    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('offers "Seen coming out" when the In is too old for the Out to be believed', async () => {
    const phone = await openClock()
    await clock(ana)
    await skipAhead(17 * HOUR)
    await giveFix(phone)
    await clock(ana, 'Out')

    await press('Seen coming out')

    expect(await listOf(phone, ana)).toBeNull()
  })
})

describe('an Out with no In', () => {
  let phone

  beforeEach(async () => {
    phone = await openClock()
    await press('Out', 'radio')
    await stepUp(ana)
  })

  it('offers to switch to In, and keeps the name', async () => {
    await press('Switch to In')
    await press('Confirm In')

    expect(server.records('punches')).toMatchObject([{ employeeId: ana.id, direction: 'in' }])
  })

  it('is saved, flagged and Unaccounted if it is confirmed', async () => {
    await press('Confirm Out')

    expect(lastResult().getByText('Flagged: no In before it')).toBeOnTheScreen()
    expect(server.records('punches')).toMatchObject([{ direction: 'out', withoutOpenIn: true }])
    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('does not offer "Seen coming out", for the person is probably going in', async () => {
    await press('Confirm Out')

    expect(seenOutOffer()).toBeNull()
  })

  it('vibrates as a refusal, so that the whole queue is not clocked the wrong way', async () => {
    await press('Confirm Out')

    expect(phone.world.vibrations).toEqual(['refused'])
  })
})

describe('an Out with no fix', () => {
  let phone

  beforeEach(async () => {
    phone = await openClock()
    await clock(ana)
    await skipAhead(timeToday('13:40') - Date.now())
    await clock(ana, 'Out')
  })

  it('leaves the person Inside', async () => {
    expect(lastResult().getByText('Still on the roll')).toBeOnTheScreen()
    expect(await listOf(phone, ana)).toBe('inside')
  })

  it('is settled by the offered "Seen coming out"', async () => {
    await press('Seen coming out')

    expect(lastResult().getByText('Off the roll')).toBeOnTheScreen()
    expect(server.records('sightings')).toMatchObject([{ employeeId: ana.id, direction: 'out', reason: 'outRefused' }])
  })

  it('withdraws the offer after 2 minutes', async () => {
    await skipAhead(2 * MINUTE + SECOND)

    expect(seenOutOffer()).toBeNull()
  })

  it('withdraws the offer when another handset clocks the person back in', async () => {
    const { store } = await signedInHandset(otherSupervisor)
    await store.dispatch(clockPerson({ employeeId: ana.id, tunnelId: tunnelA.id, direction: 'in', matchScore: 0.9 }))
    await store.dispatch(syncOnce())

    await wait(31 * SECOND)

    expect(seenOutOffer()).toBeNull()
  })
})

describe('In, Out and In again within 2 minutes', () => {
  let phone

  beforeEach(async () => {
    phone = await openClock()
    await clock(ana)
    await wait(28 * SECOND)
    await clock(ana, 'Out')
    await wait(67 * SECOND)
    await clock(ana)
  })

  it('is "Already clocked", with no third punch, but Unaccounted', async () => {
    expect(lastResult().getByText('Already clocked')).toBeOnTheScreen()
    expect(await stored(phone, 'punches')).toHaveLength(2)
    expect(await listOf(phone, ana)).toBe('unaccounted')
  })

  it('offers "Seen coming out" when the next Out is "Already clocked" too', async () => {
    await clock(ana, 'Out')

    await press('Seen coming out')

    expect(await listOf(phone, ana)).toBeNull()
  })
})

it('keeps on the roll someone whose In the server refuses', async () => {
  server.switches.refuses = () => true
  const phone = await openClock()

  await clock(ana)

  expect(lastResult().getByText('Upload refused')).toBeOnTheScreen()
  expect(await listOf(phone, ana)).toBe('inside')
})
