import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { SERVER_URL } from '../fakeServer'
import { launch, press, relaunch, server, type, wait } from './harness'

async function connectTo (address) {
  const phone = await launch()
  await type('Server address', address)
  await press('Connect')
  return phone
}

it('check 1: an unreachable address shows "Server not reachable" and does not lead to Sign-in', async () => {
  server.switches.unreachable = true

  await connectTo(SERVER_URL)

  expect(screen.getByText('Server not reachable')).toBeVisible()
  expect(screen.queryByLabelText('Employee number')).toBeNull()
})

it('does not store an address that could not be reached', async () => {
  server.switches.serverFault = true

  await relaunch(await connectTo(SERVER_URL))

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('')
})

it('gives up on a server that is too slow', async () => {
  server.switches.slowByMs = 60_000
  await connectTo(SERVER_URL)

  await wait(10_000)

  expect(screen.getByText('Server not reachable')).toBeVisible()
})

it('does not take a Wi-Fi login page for the server', async () => {
  server.use(http.get(`${SERVER_URL}/health`, () => HttpResponse.html('<h1>Guest Wi-Fi</h1>')))

  await connectTo(SERVER_URL)

  expect(screen.getByText('Server not reachable')).toBeVisible()
})

it('refuses an address that is not https', async () => {
  await connectTo('http://adit.test')

  expect(screen.getByText('The address must start with https://')).toBeVisible()
})

it('leads to Sign-in when the server answers', async () => {
  await connectTo(SERVER_URL)

  expect(screen.getByLabelText('Employee number')).toBeVisible()
})

it('opens at Sign-in once an address is stored', async () => {
  await relaunch(await connectTo(SERVER_URL))

  expect(screen.getByLabelText('Employee number')).toBeVisible()
})
