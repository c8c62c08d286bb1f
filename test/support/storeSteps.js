// What the store's specs do to a handset from the acceptance harness, with no screen.

import { http } from 'msw'

import { openStore } from '../../src/store'
import { clockPerson } from '../../src/store/punches'
import { selectQueue } from '../../src/store/records'
import { recordSighting, selectStanding } from '../../src/store/roll'
import { signIn, signOut } from '../../src/store/session'
import { syncOnce } from '../../src/store/sync'
import { signVisitorIn } from '../../src/store/visits'
import { SIGNATURE } from '../../src/store/visits/__fixtures__/signatures'
import { server } from '../acceptance/harness'
import { north, PASSWORD, SERVER_URL, tunnelA } from '../fakeServer'

export const clockIn = ({ store }, employee) =>
  store.dispatch(clockPerson({ employeeId: employee.id, tunnelId: tunnelA.id, direction: 'in', matchScore: 0.9 }))

export const see = ({ store }, employee, direction) => store.dispatch(
  recordSighting({ tunnelId: tunnelA.id, person: { employeeId: employee.id }, direction, reason: 'notRecognised' }))

export async function seeGoingIn (handset, employee, times) {
  for (let saved = 0; saved < times; saved++) await see(handset, employee, 'in')
}

export const admitVisitor = ({ store }, signatureSvg = SIGNATURE) => store.dispatch(signVisitorIn(
  { siteId: north.id, kind: 'external', name: 'Vera Lund', company: 'Drillco', signatureSvg, departure: { hours: 1 } }))

export const sync = ({ store }) => store.dispatch(syncOnce())
export const flush = ({ store }) => store.dispatch((dispatch, getState, { disk }) => disk.flush())
export const select = ({ store }, selector, ...args) => selector(store.getState(), ...args)
export const queueOf = (handset) => select(handset, selectQueue)
export const listOf = (handset, employee) => select(handset, selectStanding, tunnelA.id, employee.id).list

/** The app is killed and opened again. It has only what had reached storage. */
export async function restart (handset) {
  jest.clearAllTimers()
  handset.store = await openStore(handset.device)
}

export async function handTo ({ store }, user, password = PASSWORD) {
  await store.dispatch(signOut())
  await store.dispatch(signIn({ employeeNumber: user.employee.number, password }))
}

export const skipAhead = (ms) => jest.setSystemTime(Date.now() + ms)

/** Answers a path with `respond()` in place of the fake server. */
export const intercept = (path, respond, options) => server.use(http.all(SERVER_URL + path, respond, options))
