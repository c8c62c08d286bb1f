import { handlesLeaveOf, leaveProblems, LIMITS } from '@adit/rules'

import { sql } from '../database/index.js'
import { forbidden, Refusal, refuseFirstProblem } from '../http/Refusal.js'
import { day, instant, oneOf, orNull, text, uuid } from '../http/schemas.js'
import { defineKind } from '../records/defineKind.js'

const MESSAGES = {
  typeMissing: 'A leave request needs a leave type.',
  endBeforeStart: 'The end date must not be before the start date.',
  leaveOverlaps: 'These dates overlap leave that is already pending or approved.'
}

const ONLY_ADMINISTRATORS_DECIDE = 'Only an administrator can approve or reject leave.'

const isDecided = (request) => request.status === 'approved' || request.status === 'rejected'

/** SQL: the leave of the account's own employee and of its crews. */
export const isLeaveSeenBy = (account) =>
  sql`employee_id in (select id from employees where id = ${account.employeeId} or crew_id = any(${account.crewIds}))`

export const leaveRequests = defineKind({
  route: 'leave-requests',
  table: 'leave_requests',
  summary: 'Files a leave request, or withdraws a pending one.',
  required: {
    employeeId: uuid,
    type: text(),
    startDate: day,
    endDate: day,
    status: oneOf('pending', 'approved', 'rejected', 'withdrawn')
  },
  optional: { filedBy: uuid, reason: text(LIMITS.reasonLength), withdrawnAt: instant, withdrawnBy: uuid },
  derived: { decidedAt: orNull(instant), decisionReason: orNull(text(LIMITS.reasonLength)) },

  subjectOf: async (request, lookUp) => ({ employee: await lookUp.employee(request.employeeId) }),
  mayDo: (account, { employee }) => handlesLeaveOf(account, employee),
  rightsNeeded: 'Leave can be filed only for yourself or for a member of your crew.',
  explainTooLate: (request) => `The request was ${request.status} before it could be withdrawn. The decision stands.`,

  claimsOf (stated, held) {
    if (isDecided(stated) && stated.status !== held.status) throw new Refusal(409, 'conflict', ONLY_ADMINISTRATORS_DECIDE)
    return stated
  },

  async admit (request, { lookUp: { db } }) {
    if (isDecided(request)) throw forbidden(ONLY_ADMINISTRATORS_DECIDE)

    const others = await db.rows(sql`
      select id, employee_id, status, start_date, end_date from leave_requests where employee_id = ${request.employeeId}`)
    refuseFirstProblem(leaveProblems(request, request.status === 'pending' ? others : []), MESSAGES)

    if (!await db.row(sql`select from leave_types where name = ${request.type}`)) {
      throw new Refusal(422, 'unknown', `There is no leave type called "${request.type}".`)
    }
    return { ...request, decidedAt: null, decisionReason: null }
  },

  lockKeyOf: (request) => `leave ${request.employeeId}`
})
