import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { ana, AT_THE_PORTAL, ben, carl, otherSupervisor, superintendentA } from '../fakeServer'
import {
  clear, clock, clockedIn, counts, joinRollAs, letListCloseUp, nextSync, on, rowOf, setTime, startRoll, tapOut
} from './duringABlast'
import { button, fillStorage, happen, look, press, pressInTurn, server, signedInHandset, wait } from './harness'

// The list reuses its cells, so a row's place is its cell's index and not its place in the tree.
const placeOf = (element) => element.props.index ?? placeOf(element.parent)
const namesInOrder = () => screen.getAllByText(/^(Ben Okoro|Carl Joubert)$/)
  .sort((a, b) => placeOf(a) - placeOf(b))
  .map(({ props }) => props.children.split(' ')[0])

describe('a tap', () => {
  it('writes a roll entry and an Out punch from where the handset is', async () => {
    await clockedIn(ana)
    const { world } = await startRoll()
    await happen(() => world.sendFix(AT_THE_PORTAL))

    await press('Mark out: Ana Ruvo')

    expect(server.records('roll-entries')).toMatchObject([{ employeeId: ana.id, method: 'manual' }])
    expect(server.records('punches').at(-1)).toMatchObject({
      employeeId: ana.id, direction: 'out', geoStatus: 'accepted'
    })
  })

  it('works with no permission at all', async () => {
    await clockedIn(ana)
    const handset = await signedInHandset(superintendentA)
    handset.world.permissions = { camera: 'blocked', location: 'blocked' }
    await startRoll(handset)

    await press('Mark out: Ana Ruvo')

    expect(counts()).toBe('Inside 0, Unaccounted 0, Confirmed out 1')
  })

  it('with no fix still keeps the person off the next roll', async () => {
    await clockedIn(ana)
    await startRoll()
    await press('Mark out: Ana Ruvo')
    await clear()
    await pressInTurn('Reopen tunnel', 'Reopen it', 'Done')

    setTime('22:00')
    await press('Start call-out: Tunnel A')

    expect(server.records('punches').at(-1).geoStatus).toBe('noFix')
    expect(counts()).toBe('Inside 0, Unaccounted 0, Confirmed out 0')
  })

  it('by a supervisor is recorded under their name', async () => {
    await clockedIn(ana)
    await joinRollAs(otherSupervisor)

    await press('Mark out: Ana Ruvo')
    await letListCloseUp()

    expect(screen.getByText('Marked out 05:50 by Lena Kruger (tap)')).toBeOnTheScreen()
  })

  it('that the server refuses says so on its row', async () => {
    await clockedIn(ana)
    await startRoll()
    server.switches.refuses = ({ method }) => method === 'manual'

    await press('Mark out: Ana Ruvo')
    await letListCloseUp()

    expect(screen.getByText(/^Refused by the server/)).toBeOnTheScreen()
  })

  it('that cannot be saved says so by name, and leaves the person Inside', async () => {
    await clockedIn(ana)
    fillStorage(await startRoll())

    await press('Mark out: Ana Ruvo')

    expect(screen.getByText('Ana Ruvo is not marked out')).toBeOnTheScreen()
    expect(counts()).toBe('Inside 1, Unaccounted 0, Confirmed out 0')
  })
})

describe('under a gloved thumb', () => {
  let portal, phone

  beforeEach(async () => {
    portal = await clockedIn(ben, carl)
    phone = await startRoll()
  })

  it('a name keeps its place when it is marked out, so a double tap cannot reach the next', async () => {
    await press('Mark out: Ben Okoro')

    expect(namesInOrder()).toEqual(['Ben', 'Carl'])
  })

  it('a double tap does not undo the mark-out', async () => {
    await press('Mark out: Ben Okoro')
    await wait(300)
    await press('Undo mark-out: Ben Okoro')

    expect(rowOf(ben)).toBeNull()
  })

  it('a double tap on Undo does not mark out again', async () => {
    await pressInTurn('Mark out: Ben Okoro')

    await press('Undo mark-out: Ben Okoro')
    await wait(300)
    await press('Mark out: Ben Okoro')

    expect(rowOf(ben)).toBeOnTheScreen()
  })

  it('a double tap that closes a dialog does not mark out the name behind it', async () => {
    await pressInTurn('More actions')

    await press('Back to the roll')
    await press('Mark out: Ben Okoro')

    expect(rowOf(ben)).toBeOnTheScreen()
  })

  it('another handset\'s mark-out shows within 3 s, and moves no name', async () => {
    await on(portal, tapOut(ben))
    await wait(3 * SECOND)

    expect(counts()).toBe('Inside 1, Unaccounted 0, Confirmed out 1')
    expect(namesInOrder()).toEqual(['Ben', 'Carl'])
  })

  it('the list closes up once it is left alone', async () => {
    await press('Mark out: Ben Okoro')

    await letListCloseUp()

    expect(namesInOrder()).toEqual(['Carl', 'Ben'])
  })

  it('the list does not close up while names are being tapped', async () => {
    await press('Mark out: Ben Okoro')
    await wait(4 * SECOND)
    await press('Mark out: Carl Joubert')
    await wait(4 * SECOND)

    expect(screen.queryByRole('heading', { name: 'Confirmed out' })).toBeNull()
  })

  it('a tap just as the list closes up is refused, and the user is told', async () => {
    await press('Mark out: Ben Okoro')
    await wait(5 * SECOND)

    await press('Mark out: Carl Joubert')

    expect(rowOf(carl)).toBeOnTheScreen()
    expect(screen.getByText('The list had just moved')).toBeOnTheScreen()
  })

  it('a tap just as a new name arrives is refused, and the next one counts', async () => {
    await happen(() => phone.world.setFlightMode(true))
    await on(portal, clock(ana, 'in'))
    await happen(() => phone.world.setFlightMode(false))

    await press('Mark out: Ana Ruvo')
    expect(rowOf(ana)).toBeOnTheScreen()

    await look()
    await press('Mark out: Ana Ruvo')
    expect(rowOf(ana)).toBeNull()
  })
})

describe('undo', () => {
  let portal

  beforeEach(async () => {
    portal = await clockedIn(ana)
    await startRoll()
  })

  it.each([
    ['at once', look],
    ['later, from Confirmed out', letListCloseUp]
  ])('%s puts the person Inside, and keeps both acts', async (_, pause) => {
    await press('Mark out: Ana Ruvo')
    await pause()

    await press('Undo mark-out: Ana Ruvo')

    expect(counts()).toBe('Inside 1, Unaccounted 0, Confirmed out 0')
    expect(server.records('roll-entries')).toMatchObject([{ outAt: expect.any(String), undoneAt: expect.any(String) }])
  })

  it('is not offered for someone who clocked Out', async () => {
    await on(portal, clock(ana, 'out'))
    await nextSync()
    await letListCloseUp()

    expect(screen.getByText('Clocked Out 05:50 by Sipho Dube')).toBeOnTheScreen()
    expect(button(/^Undo/)).toBeNull()
  })
})
