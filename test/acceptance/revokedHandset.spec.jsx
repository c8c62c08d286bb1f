// A revoked handset loses its session and its records at once, under whichever screen is open.

import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { ana, gateOfficer, SERVER_URL, superintendentA } from '../fakeServer'
import { clockedIn, visitorOnSite } from './duringABlast'
import { launchAs, pressInTurn, server, wait } from './harness'

const ROLL = [/^Call-outs/, 'Start call-out: Tunnel A']

it.each([
  ['Clock', superintendentA, [/^Clock/, /^Tunnel A/]],
  ['a sighting', superintendentA, [/^Clock/, /^Tunnel A/, 'Pick name', /^Ana Ruvo/]],
  ['an enrolment', superintendentA, [/^Enrolment/, /^Ana Ruvo/]],
  ['a clear', superintendentA, [...ROLL, 'Mark out: Ana Ruvo', 'Clear tunnel']],
  ['a mark-out by face', superintendentA, [...ROLL, 'Mark out by face']],
  ['a name being added', superintendentA, [...ROLL, 'More actions', /^Add a name/, /^Ben Okoro/]],
  ['the names underground', superintendentA, [/^Call-outs/, /^Tunnel A/]],
  ['a scan', superintendentA, [/^Call-outs/, 'Hand-over: Tunnel A']],
  ['a code on show', superintendentA, [/^Call-outs/, 'Hand-over: Tunnel B']],
  ['Leave', superintendentA, [/^Leave/, /^Leave for/]],
  ['the Sync queue', superintendentA, [/^Sync queue/]],
  ['a change of password', gateOfficer, ['Account', 'Change password']],
  ['a visit', gateOfficer, [/^Visitors/, /^Vera Lind/, 'Extend the stay']],
  ['a visitor\'s sign-in', gateOfficer, [/^Visitor sign-in/, /^Host/]]
])('goes from %s to Sign-in, with no crash and no dialog left over', async (_, user, buttons) => {
  await clockedIn(ana)
  visitorOnSite('Vera Lind')
  await launchAs(user)
  await pressInTurn(...buttons)
  const reactLog = jest.spyOn(console, 'error').mockClear()

  server.use(http.all(`${SERVER_URL}/*`, () => HttpResponse.json({ code: 'handsetRevoked' }, { status: 401 })))
  await wait(30 * SECOND)

  expect(screen.getByText(/^This handset has been revoked/)).toBeVisible()
  expect(screen.queryByTestId('modal')).toBeNull()
  expect(reactLog).not.toHaveBeenCalled()
})
