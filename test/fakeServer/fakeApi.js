import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  actsIn, applyPost, clocksCrews, contradictedFields, geoStatusOf, isDatedAfterArrival, mergeCallOuts, MOVEMENT_ROUTES,
  SECOND, toInstant
} from '@adit/rules'

import { CANNED_RECORDS, PASSWORD } from './cannedMine'

const FOR_THOSE_WHO_CLOCK = [...MOVEMENT_ROUTES, 'call-outs', 'handsets']
const HEARING_IS_NEWS_AFTER_MS = 15 * SECOND

const refusal = (status, code, message) => ({ status, body: { code, message } })

/**
 * The server's routes, answered from memory. It keeps records and a feed, but checks no rights and raises no alarm.
 * A test plays the administrator, or the alarm, with `publish`.
 */
export function createFakeApi ({ now = () => Date.now(), startingRecords = CANNED_RECORDS } = {}) {
  const changes = new Map()
  const sessions = new Map()
  let lastChange = 0

  const serverTime = () => toInstant(now())
  const find = (route, id) => changes.get(`${route}/${id}`)?.record
  const records = (route) => [...changes.values()].filter((change) => change.route === route).map(({ record }) => record)

  function publish (route, record) {
    if (isDeepStrictEqual(record, find(route, record.id))) return
    changes.set(`${route}/${record.id}`, { route, record, number: ++lastChange })
  }
  for (const route in startingRecords) startingRecords[route].forEach((record) => publish(route, record))

  function signIn ({ employeeNumber, password, handset }) {
    const account = records('accounts').find(({ employeeId }) => find('employees', employeeId).number === employeeNumber)
    if (!account || password !== PASSWORD) return refusal(401, 'wrongCredentials', 'Wrong credentials')
    if (account.disabled) return refusal(403, 'accountDisabled', 'Account disabled')

    const accessToken = randomUUID()
    sessions.set(accessToken, { account, handset })
    const pack = {
      ...Object.fromEntries(['sites', 'crews', 'tunnels', 'employees'].map((route) => [route, records(route)])),
      faceTemplates: clocksCrews(account) ? records('face-templates') : [],
      leaveTypes: records('leave-types').map(({ name }) => name)
    }
    const body = { accessToken, expiresAt: '2999-01-01T00:00:00.000Z', account, pack, cursor: '0', serverTime: serverTime() }
    return { status: 200, body }
  }

  function store (route, posted) {
    const held = find(route, posted.id)
    if (held && contradictedFields(route, held, posted).length > 0) {
      return refusal(409, 'conflict', 'That is held otherwise.')
    }
    const { record, blocked } = applyPost(route, held ?? { ...posted, receivedAt: serverTime() }, posted)
    if (blocked.length > 0) return refusal(409, 'tooLate', 'That came too late.')

    if (actsIn(route, posted).some(({ at }) => isDatedAfterArrival(posted[at], serverTime()))) record.timeInDoubt = true
    if (route === 'punches') record.geoStatus = geoStatusOf(record, find('sites', find('tunnels', record.tunnelId).siteId))
    if (route === 'visits' && record.outAt) record.outReceivedAt ??= serverTime()
    publish(route, record)

    if (route === 'call-outs') {
      const ofTunnel = records(route).filter(({ tunnelId }) => tunnelId === record.tunnelId)
      mergeCallOuts(ofTunnel).forEach((each) => publish(route, each))
    }
    return { status: held ? 200 : 201, body: find(route, record.id) }
  }

  function noteHeard ({ account, handset: { id, name } }, query) {
    const held = find('handsets', id)
    const heard = {
      id,
      name,
      clockingSiteIds: clocksCrews(account) ? account.siteIds : [],
      lastUserName: find('employees', account.employeeId).fullName,
      lastHeardAt: held?.lastHeardAt,
      pending: Number(query.get('pending')),
      queued: Number(query.get('queued'))
    }
    const isNews = !isDeepStrictEqual(heard, held) || now() - Date.parse(held.lastHeardAt) > HEARING_IS_NEWS_AFTER_MS
    if (isNews) publish('handsets', { ...heard, lastHeardAt: serverTime() })
  }

  function feed ({ account, handset }, query) {
    noteHeard({ account, handset }, query)

    // A cursor holds only for the account that it was made for.
    const after = Number(query.get('cursor')?.split(`${account.id}/`)[1] ?? 0)
    const unseen = [...changes.values()]
      .filter(({ number, record }) => number > after && record.id !== handset.id)
      .filter(({ route }) => clocksCrews(account) || !FOR_THOSE_WHO_CLOCK.includes(route))
      .map(({ route, record }) => ({ route, record }))

    const cursor = `${account.id}/${lastChange}`
    const replaces = after === 0 ? Object.keys(startingRecords) : []
    return { status: 200, body: { changes: unseen, cursor, more: false, replaces, serverTime: serverTime() } }
  }

  /** The { status, body } for one request. */
  function answer ({ url, authorization, body }) {
    const { pathname, searchParams } = new URL(url)
    if (pathname === '/health') return { status: 200, body: { serverTime: serverTime() } }
    if (pathname === '/auth/login') return signIn(body)

    const session = sessions.get(authorization?.replace('Bearer ', ''))
    if (!session) return refusal(401, 'sessionEnded', 'Your session has ended. Sign in again.')

    if (pathname === '/changes') return feed(session, searchParams)
    if (pathname === '/batch') {
      return { status: 200, body: { results: body.items.map(({ route, record }) => api.store(route, record)) } }
    }
    if (pathname === '/leave-requests' && !body) return { status: 200, body: { leaveRequests: records('leave-requests') } }
    return api.store(pathname.slice(1), body)
  }

  const api = { answer, store, publish, records, revokeSessions: () => sessions.clear() }
  return api
}
