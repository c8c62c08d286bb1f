import { randomUUID } from 'node:crypto'
import { DAY, HOUR, toInstant } from '@adit/rules'

import { updateRow } from '../../server/database/index.js'
import { calendarOf } from './calendar.mjs'
import { NORTH_REEF } from './places.mjs'

const ANSWERED_AFTER_MS = 20 * HOUR

function requestsAt ({ accounts, crews, handsets }) {
  const own = (number, handset) => ({ account: accounts[number], handset, employeeId: accounts[number].employeeId })
  const forCrew = (crew, index, handset) => ({ account: accounts[crew.leader], handset, employeeId: crew.people[index].id })
  const eli = own(4001, handsets.personal)
  const stoper = (index) => forCrew(crews.stoping, index, handsets.portalB)

  return [
    { ...eli, type: 'Sick', days: [-5, -4], filed: -6, status: 'approved', reason: 'Flu. The clinic has the note.' },
    { ...eli, type: 'Annual', days: [21, 25], filed: -1, status: 'pending', reason: 'Going home to Bulawayo' },
    { ...eli, type: 'Unpaid', days: [6, 8], filed: -4, status: 'rejected', decisionReason: 'Stoping is short that week.' },
    { ...eli, type: 'Study', days: [12, 12], filed: -3, status: 'withdrawn', reason: 'Blasting certificate exam' },
    { ...stoper(3), type: 'Annual', days: [-3, 6], filed: -7, status: 'approved' },
    { ...stoper(8), type: 'Family responsibility', days: [-1, 2], filed: -2, status: 'approved', reason: 'New baby' },
    { ...stoper(11), type: 'Study', days: [9, 10], filed: -2, status: 'pending', reason: 'First aid refresher' },
    { ...own(1002, handsets.portalB), type: 'Annual', days: [28, 39], filed: -5, status: 'approved' },
    { ...own(3002, handsets.gate), type: 'Annual', days: [14, 18], filed: -1, status: 'pending', reason: 'A wedding' },
    { ...forCrew(crews.decline, 2, handsets.portalC), type: 'Sick', days: [-2, 1], filed: -3, status: 'approved' }
  ]
}

/** Each leave request as it ends up, with the `account`, `handset` and `time` of its filing. */
export function planLeave (mine, now) {
  const calendar = calendarOf(NORTH_REEF, now)
  return requestsAt(mine).map(({ days: [first, last], filed, ...request }) => ({
    ...request, id: randomUUID(), startDate: calendar.date(first), endDate: calendar.date(last), time: now + filed * DAY
  }))
}

export function leaveHistory ({ leave }) {
  return leave.flatMap(({ account, handset, time, ...request }) => {
    const filed = { time, account, handset, route: 'leave-requests', record: { ...request, status: 'pending' } }
    return request.status === 'withdrawn' ? [filed, { ...filed, time: time + ANSWERED_AFTER_MS, record: request }] : filed
  })
}

export async function storeDecisions (tx, leave) {
  for (const request of leave.filter(({ status }) => status === 'approved' || status === 'rejected')) {
    const decided = { ...request, decidedAt: toInstant(request.time + ANSWERED_AFTER_MS) }
    await tx.row(updateRow('leave_requests', ['status', 'decidedAt', 'decisionReason'], decided))
  }
}
