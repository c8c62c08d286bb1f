import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { gateOfficer, PASSWORD, SERVER_URL, superintendentA, supervisor, worker } from '../fakeServer'
import { happen, launch, launchAs, press, server, signedInHandset, signInAs, type } from './harness'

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
  await press(/^Clock/)

  await press('Go back')

  expect(screen.getByText('Online · 0 pending')).toBeVisible()
  reactLog.mockRestore()
})

describe('changing the password', () => {
  const NEW_PASSWORD = `${PASSWORD} changed`
  const serverAnswers = (status, body) =>
    server.use(http.post(`${SERVER_URL}/auth/password`, () => HttpResponse.json(body, { status })))

  async function changePassword (again = NEW_PASSWORD) {
    const phone = await launchAs(worker)
    await press('Account')
    await press('Change password')
    await type('Current password', PASSWORD)
    await type('New password', NEW_PASSWORD)
    await type('New password again', again)
    await press('Change password')
    return phone
  }

  it('makes the new one work with no signal', async () => {
    serverAnswers(200, { credentialVersion: 2 })
    const { world } = await changePassword()
    await press('Done')
    await happen(() => world.setFlightMode(true))
    await press('Sign out')

    await signInAs(worker, NEW_PASSWORD)

    expect(screen.getByRole('heading', { name: worker.employee.fullName })).toBeVisible()
  })

  it('says when the current one is wrong', async () => {
    serverAnswers(403, { code: 'wrongPassword', message: 'No.' })

    await changePassword()

    expect(screen.getByText('That is not your current password')).toBeVisible()
  })

  it('catches a new one that was mistyped', async () => {
    await changePassword('something else')

    expect(screen.getByText('This is not the same as the new password.')).toBeVisible()
  })
})
