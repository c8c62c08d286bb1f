import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { applyPost, clocksCrews, geoStatusOf, mergeCallOuts, toInstant } from '@adit/rules'

import { CANNED_RECORDS, PASSWORD } from './cannedMine'

const refusal = (status, code, message) => ({ status, body: { code, message } })

/**
 * The server's routes, answered from memory. It keeps records and a feed, but checks no rights and raises no alarm.
 * A test plays the administrator, or the alarm, with `publish`.
 */
export function createFakeApi ({ now = () => Date.now() } = {}) {
  const changes = new Map()
  const sessions = new Map()
  let lastChange = 0

  const serverTime = () => toInstant(now())
  const find = (route, id) => changes.get(`${route}/${id}`)?.record
  const records = (route) => [...changes.values()].filter((change) => change.route === route).map(({ record }) => record)

  function publish (route, record) {
    if (!isDeepStrictEqual(record, find(route, record.id))) changes.set(`${route}/${record.id}`, { route, record, number: ++lastChange })
  }
  for (const route in CANNED_RECORDS) CANNED_RECORDS[route].forEach((record) => publish(route, record))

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
    const { record, blocked } = applyPost(route, held ?? { ...posted, receivedAt: serverTime() }, posted)
    if (blocked.length > 0) return refusal(409, 'tooLate', 'That came too late.')

    if (route === 'punches') record.geoStatus = geoStatusOf(record, find('sites', find('tunnels', record.tunnelId).siteId))
    if (route === 'visits' && record.outAt) record.outReceivedAt ??= serverTime()
    publish(route, record)

    if (route === 'call-outs') {
      mergeCallOuts(records(route).filter(({ tunnelId }) => tunnelId === record.tunnelId)).forEach((each) => publish(route, each))
    }
    return { status: held ? 200 : 201, body: find(route, record.id) }
  }

  function feed ({ account, handset: { id, name } }, query) {
    publish('handsets', {
      id,
      name,
      clockingSiteIds: clocksCrews(account) ? account.siteIds : [],
      lastUserName: find('employees', account.employeeId).fullName,
      lastHeardAt: serverTime(),
      pending: Number(query.get('pending'))
    })

    const cursor = Number(query.get('cursor'))
    const unseen = [...changes.values()].filter(({ number }) => number > cursor).map(({ route, record }) => ({ route, record }))
    const replaces = cursor === 0 ? Object.keys(CANNED_RECORDS) : []
    return { status: 200, body: { changes: unseen, cursor: String(lastChange), more: false, replaces, serverTime: serverTime() } }
  }

  /** The { status, body } for one request. */
  function answer ({ url, authorization, body }) {
    const { pathname, searchParams } = new URL(url)
    if (pathname === '/health') return { status: 200, body: { serverTime: serverTime() } }
    if (pathname === '/auth/login') return signIn(body)

    const session = sessions.get(authorization?.replace('Bearer ', ''))
    if (!session) return refusal(401, 'sessionEnded', 'Your session has ended. Sign in again.')

    if (pathname === '/changes') return feed(session, searchParams)
    if (pathname === '/batch') return { status: 200, body: { results: body.items.map(({ route, record }) => api.store(route, record)) } }
    if (pathname === '/leave-requests' && !body) return { status: 200, body: { leaveRequests: records('leave-requests') } }
    return api.store(pathname.slice(1), body)
  }

  const api = { answer, store, publish, records, revokeSessions: () => sessions.clear() }
  return api
}
