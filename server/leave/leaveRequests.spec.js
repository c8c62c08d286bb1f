import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const otherSupervisor = await signIn(mine.accounts.otherSupervisor)
const employee = await signIn(mine.accounts.employee)

const { leaveRequest } = recordsFor(mine)
const post = (request, session = supervisor) => session.post('/leave-requests', request)
const file = (particulars, session = supervisor) => store(session, 'leave-requests', leaveRequest(particulars))
const listOf = async (session) => (await session.get('/leave-requests')).body.leaveRequests

const decide = ({ id }, status, reason) =>
  db.row(sql`update leave_requests set status = ${status}, decision_reason = ${reason}, decided_at = now() where id = ${id}`)

describe('leave', () => {
  beforeEach(() => db.row(sql`delete from leave_requests`))

  it('cannot be filed for another supervisor\'s crew', async () => {
    expect((await post(leaveRequest(), otherSupervisor)).status).toBe(403)
  })

  it('cannot be filed by an employee for a workmate', async () => {
    expect((await post(leaveRequest(), employee)).status).toBe(403)
  })

  it('is listed for the employee and whoever leads their crew, and for nobody else', async () => {
    const own = await file({ employeeId: employee.account.employeeId, startDate: '2027-06-05' }, employee)
    const workmates = await file()

    expect(await Promise.all([employee, supervisor, otherSupervisor].map(listOf))).toEqual([[own], [own, workmates], []])
  })

  for (const timeZone of ['Australia/Perth', 'America/Lima']) {
    it(`keeps its dates on a server in ${timeZone}`, async () => {
      process.env.TZ = timeZone
      const dates = { startDate: '2027-03-03', endDate: '2027-03-05' }
      await file(dates)

      expect(await listOf(supervisor)).toMatchObject([dates])
    })
  }

  it('may not end before it starts', async () => {
    expect(await post(leaveRequest({ endDate: '2027-05-31' })))
      .toMatchObject({ status: 422, body: { code: 'endBeforeStart' } })
  })

  it('must be of a type that the mine has', async () => {
    expect((await post(leaveRequest({ type: 'Fishing' }))).body.message).toBe('There is no leave type called "Fishing".')
  })

  for (const [first, last, status] of [['04', '05', 422], ['10', '12', 422], ['11', '12', 201]]) {
    it(`for ${first}–${last} June answers ${status} when 1–10 June is approved`, async () => {
      await decide(await file(), 'approved')

      expect((await post(leaveRequest({ startDate: `2027-06-${first}`, endDate: `2027-06-${last}` }))).status).toBe(status)
    })
  }

  it('is filed once when overlapping requests race', async () => {
    const inABatch = () => supervisor.post('/batch', { items: [{ route: 'leave-requests', record: leaveRequest() }] })
    const answers = await Promise.all(Array.from({ length: 4 }, inABatch))

    expect(answers.map(({ body }) => body.results[0].status).sort()).toEqual([201, 422, 422, 422])
  })

  it('may be filed again once it is withdrawn', async () => {
    await post({ ...await file(), status: 'withdrawn' })

    expect((await post(leaveRequest())).status).toBe(201)
  })

  it('may be withdrawn by the employee for whom it was filed', async () => {
    const request = await file({ employeeId: employee.account.employeeId })

    expect((await post({ ...request, status: 'withdrawn' }, employee)).body)
      .toMatchObject({ status: 'withdrawn', withdrawnBy: employee.account.id })
  })

  it('stays withdrawn when the withdrawal arrives before the request', async () => {
    const request = leaveRequest()
    await post({ ...request, status: 'withdrawn' })

    expect(await post(request)).toMatchObject({ status: 200, body: { status: 'withdrawn' } })
  })

  it('cannot be filed as approved', async () => {
    expect((await post(leaveRequest({ status: 'approved' }))).status).toBe(403)
  })

  it('cannot be approved by posting it again', async () => {
    expect((await post({ ...await file(), status: 'approved' })).status).toBe(409)
  })

  it('keeps its decision when the request arrives again', async () => {
    const request = await file()
    await decide(request, 'approved')

    expect(await post(request)).toMatchObject({ status: 200, body: { status: 'approved' } })
  })

  it('keeps its decision when a withdrawal comes too late, and says so', async () => {
    const request = await file()
    await decide(request, 'approved')

    expect(await post({ ...request, status: 'withdrawn' })).toEqual({
      status: 409,
      body: { code: 'tooLate', message: 'The request was approved before it could be withdrawn. The decision stands.' }
    })
  })

  it('that is rejected comes down the feed with the reason', async () => {
    const request = await file()
    const readOn = await followFromNow(supervisor)
    await decide(request, 'rejected', 'Shutdown week')

    expect((await readOn()).recordsAt('leave-requests'))
      .toMatchObject([{ status: 'rejected', decisionReason: 'Shutdown week' }])
  })
})
