import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { ana, carl, ines, north } from '../fakeServer'
import { clock, lastResult, listOf, openClock, stepUp, stored } from './atThePortal'
import { fillStorage, press, server, timeToday, type, wait } from './harness'

describe('picking a name', () => {
  async function pick (name) {
    await press(name)
    await wait(SECOND)
  }

  it('makes a face that is not recognised Unaccounted, with no punch', async () => {
    const phone = await openClock()
    await stepUp(carl)

    await press('Pick name')
    await pick(/Carl Joubert/)
    await press('Seen going in')

    expect(lastResult().getByText('Carl Joubert · Seen going in')).toBeOnTheScreen()
    expect(await stored(phone, 'punches')).toEqual([])
    expect(await listOf(phone, carl)).toBe('unaccounted')
  })

  it('sees someone out against the queue, and leaves Clock on In', async () => {
    const phone = await openClock()
    await clock(ana)

    await press('Pick name')
    await pick(/Ana Ruvo/)
    await press('Out', 'radio')
    await press('Seen coming out')

    expect(await listOf(phone, ana)).toBeNull()
    expect(screen.getByRole('radio', { name: 'In' })).toBeChecked()
  })

  it('does not take someone off the roll on a double tap of their row', async () => {
    const phone = await openClock()
    await clock(ana)
    await press('Out', 'radio')
    await press('Pick name')

    await press(/Ana Ruvo/)
    await press('Seen coming out')

    expect(await listOf(phone, ana)).toBe('inside')
  })

  it('finds an employee of another mine', async () => {
    const phone = await openClock()
    await press('Pick name')

    await type('Name or number', 'munoz')
    await pick(/Inés Muñoz/)
    await press('Seen going in')

    expect(await listOf(phone, ines)).toBe('unaccounted')
  })

  it('makes a visitor who is taken underground Unaccounted, by name', async () => {
    const stay = { inAt: timeToday('05:30').toISOString(), expectedOutAt: timeToday('12:00').toISOString() }
    const visit = { id: 'visit-1', siteId: north.id, kind: 'external', name: 'Vera Lind', company: 'Rockbolt', ...stay }
    server.publish('visits', visit)
    const phone = await openClock()
    await press('Pick name')

    await press(/^Visitor/, 'radio')
    await pick(/Vera Lind/)
    await press('Seen going in')

    expect(lastResult().getByText('Vera Lind · Seen going in')).toBeOnTheScreen()
    expect(await listOf(phone, visit)).toBe('unaccounted')
  })

  it('lists a visitor whose name was typed, so that they can be seen coming out', async () => {
    await openClock()
    await press('Pick name')
    await press(/^Visitor/, 'radio')
    await type('Visitor\'s name', 'Otto Berg')
    await pick('Use “Otto Berg”')
    await press('Seen going in')

    await press('Pick name')
    await press(/^Visitor/, 'radio')

    expect(screen.getByRole('button', { name: /^Otto Berg/ })).toBeOnTheScreen()
  })

  it('shows a failed save, and can try it again', async () => {
    const freeStorage = fillStorage(await openClock())
    await press('Pick name')
    await pick(/Carl Joubert/)
    await press('Seen going in')
    expect(screen.getByText('Not saved')).toBeOnTheScreen()

    freeStorage()
    await press('Seen going in')

    expect(server.records('sightings')).toMatchObject([{ employeeId: carl.id, reason: 'notRecognised' }])
  })
})
