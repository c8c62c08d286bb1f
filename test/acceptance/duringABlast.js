// The steps that tests of the call-out, the alarm and the hand-over share.

import { randomUUID } from 'node:crypto'
import { HOUR, SECOND, toInstant } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { fixTaken } from '../../src/store/location'
import { clockPerson } from '../../src/store/punches'
import { clearTunnel, markOut, selectOpenCallOut, selectSilentHandsets, startCallOut } from '../../src/store/roll'
import { syncOnce } from '../../src/store/sync'
import { AT_THE_PORTAL, newEmployee, north, superintendentA, supervisor, tunnelA } from '../fakeServer'
import { launch, look, press, pressInTurn, server, signedInHandset, timeToday, wait } from './harness'

export const setTime = (time) => jest.setSystemTime(timeToday(time))

export const nextSync = () => wait(2 * SECOND)

/** Leaves the roll alone until those who are out have moved to Confirmed out. */
export async function letListCloseUp () {
  await wait(5 * SECOND)
  await look()
}

/** Does something on a handset that is not rendered, and syncs it if it has signal. */
export async function on ({ store }, action) {
  await store.dispatch(syncOnce())
  const result = await store.dispatch(action)
  await store.dispatch(syncOnce())
  return result
}

export const clock = (employee, direction, place = {}) => (dispatch, getState, { device }) => {
  const { position = AT_THE_PORTAL, tunnel = tunnelA } = place
  const now = device.clock.now()
  if (position) dispatch(fixTaken({ fix: { ...position, takenAt: now }, now }))
  return dispatch(clockPerson({ employeeId: employee.id, tunnelId: tunnel.id, direction, matchScore: 0.9 }))
}

export const tapOut = (employee) => (dispatch, getState) =>
  dispatch(markOut({
    callOutId: selectOpenCallOut(getState(), tunnelA.id).id, person: { employeeId: employee.id }, method: 'manual'
  }))

export const startAndClear = () => async (dispatch, getState) => {
  const { id } = await dispatch(startCallOut(tunnelA.id))
  await dispatch(clearTunnel({ callOutId: id, shownHandsets: selectSilentHandsets(getState(), tunnelA.id) }))
}

/** Sipho's handset, once it has clocked these people In to Tunnel A. */
export async function clockedIn (...employees) {
  const handset = await signedInHandset(supervisor)
  for (const employee of employees) await on(handset, clock(employee, 'in'))
  return handset
}

/** Gives the server "Miner 001" and so on, each clocked In to Tunnel A. */
export function crowdUnderground (count) {
  const at = toInstant(Date.now())
  const punch = {
    tunnelId: tunnelA.id, direction: 'in', geoStatus: 'accepted', at, receivedAt: at, capturedBy: supervisor.account.id
  }

  return Array.from({ length: count }, (_, index) => {
    const employee = newEmployee(`Miner ${String(index + 1).padStart(3, '0')}`, { id: randomUUID() })
    server.publish('employees', employee)
    server.publish('punches', { ...punch, id: randomUUID(), employeeId: employee.id })
    return employee
  })
}

export function visitorOnSite (name) {
  const times = { inAt: toInstant(Date.now()), expectedOutAt: toInstant(Date.now() + 12 * HOUR) }
  const visit = { id: randomUUID(), siteId: north.id, kind: 'external', name, company: 'Acme Pumps', ...times }
  server.publish('visits', visit)
  return visit
}

export async function openCallOuts (handset) {
  const phone = await launch(handset ?? await signedInHandset(superintendentA))
  await press(/^Call-outs/)
  await look()
  return phone
}

/** Thandi starts a call-out at Tunnel A, and is left on its roll. */
export async function startRoll (handset) {
  const phone = await openCallOuts(handset)
  await press('Start call-out: Tunnel A')
  await look()
  return phone
}

/** Someone else opens the roll that Thandi started. */
export async function joinRollAs (user) {
  await on(await signedInHandset(superintendentA), startCallOut(tunnelA.id))
  const phone = await openCallOuts(await signedInHandset(user))
  await press('Open the roll: Tunnel A')
  await look()
  return phone
}

export async function offlineHandset (user) {
  const handset = await signedInHandset(user)
  handset.world.setFlightMode(true)
  return handset
}

export function regainSignal ({ store, world }) {
  world.setFlightMode(false)
  return store.dispatch(syncOnce())
}

export const clear = () => pressInTurn('Clear tunnel', 'Confirm clear')

/** The roll's three counts, as they are read out. */
export const counts = () => screen.getAllByLabelText(/^(Inside|Unaccounted|Confirmed out) \d+$/)
  .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
  .join(', ')

export const rowOf = ({ fullName }) => screen.queryByLabelText(`Mark out: ${fullName}`)
