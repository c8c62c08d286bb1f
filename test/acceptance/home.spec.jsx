import { screen } from '@testing-library/react-native'

import { ana, gateOfficer, superintendentA, supervisor, worker } from '../fakeServer'
import { clockedIn, on, startAndClear } from './duringABlast'
import { happen, launch, launchAs, press, pressInTurn, server, signedInHandset } from './harness'

const TILES = ['Clock', 'Call-outs', 'Enrolment', 'Visitor sign-in', 'Visitors', 'Leave', 'Sync queue']

it.each([
  ['supervisor', supervisor, ['Clock', 'Call-outs', 'Enrolment', 'Leave', 'Sync queue']],
  ['superintendent', superintendentA, ['Clock', 'Call-outs', 'Enrolment', 'Leave', 'Sync queue']],
  ['gate officer', gateOfficer, ['Visitor sign-in', 'Visitors', 'Leave', 'Sync queue']],
  ['worker', worker, ['Leave', 'Sync queue']]
])('shows a %s only the tiles of that role', async (_, user, tiles) => {
  await launchAs(user)

  expect(TILES.filter((title) => screen.queryByText(title))).toEqual(tiles)
})

it('shows the connection, the pending count and the last sync', async () => {
  await launchAs(supervisor)

  expect(screen.getByText('Online · 0 pending')).toBeVisible()
  expect(screen.getByText('Last sync 05:50')).toBeVisible()
})

it('shows Offline as soon as flight mode is on', async () => {
  const { world } = await launchAs(supervisor)

  await happen(() => world.setFlightMode(true))

  expect(screen.getByText('Offline · 0 pending')).toBeVisible()
})

it('reports a stored record that could not be read', async () => {
  const handset = await signedInHandset(supervisor)
  handset.world.entries['record/punches/torn'] = '{"posts":[{"seq'

  await launch(handset)

  expect(screen.getByText('1 stored record could not be read')).toBeVisible()
})

it('offers a way back from a screen that crashes', async () => {
  const handset = await signedInHandset(supervisor)
  handset.device.FaceCamera = () => { throw new Error('No camera driver') }
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {})
  await launch(handset)
  await pressInTurn(/^Clock/, /^Tunnel A/)

  await press('Go back')

  expect(screen.getByText('Online · 0 pending')).toBeVisible()
  reactLog.mockRestore()
})

describe('a cleared tunnel', () => {
  beforeEach(async () => { await on(await signedInHandset(superintendentA), startAndClear()) })

  it('is shown as closed', async () => {
    await launchAs(supervisor)

    expect(screen.getByText('Tunnel A is closed')).toBeVisible()
  })

  it('does not pass for empty once someone is on its roll', async () => {
    await launch(await clockedIn(ana))

    expect(screen.getByText('Stop the blast at Tunnel A')).toBeVisible()
    expect(screen.queryByText(/^Cleared/)).toBeNull()
  })

  it('says when its clear is contested', async () => {
    server.publish('call-outs', { ...server.records('call-outs')[0], contested: true })

    await launchAs(supervisor)

    expect(screen.getByText('The clear is contested')).toBeVisible()
  })
})
