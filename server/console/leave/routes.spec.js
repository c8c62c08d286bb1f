import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { signInStaff } from '../../../test/support/shiftStaff.mjs'

describe('deciding leave', () => {
  let server, staff
  before(async () => { staff = await signInStaff(server = await startConsole()) })
  after(() => server.stop())

  const fileFor = async (name) =>
    staff.fileLeave(await server.mine.addEmployee(name, { crew: server.mine.drillers }), '2027-03-03', '2027-03-05')
  const decide = (leave, fields) => server.browser.post(`/console/leave/${leave.id}`, fields)
  const onHandset = async ({ id }) =>
    (await staff.supervisor.get('/leave-requests')).body.leaveRequests.find((leave) => leave.id === id)

  it('lists a pending request with the days that were picked', async () => {
    await fileFor('Odile Père')

    const { text } = await server.browser.get('/console/leave?search=pere')

    expect(text).toMatch(/Odile Père .* 3 Mar 2027 to 5 Mar 2027 3 days Annual Pending/)
  })

  it('shows who else in the crew would be away', async () => {
    await fileFor('Already Away')

    const { text } = await server.browser.get(`/console/leave/${(await fileFor('Asking Too')).id}`)

    expect(text).toMatch(/Also away from Drillers.* Already Away/)
  })

  it('approves with no reason', async () => {
    const leave = await fileFor('Kim Abara')

    await decide(leave, { decision: 'approved' })

    expect(await onHandset(leave)).toMatchObject({ status: 'approved', decisionReason: null })
  })

  it('tells the handset why a request was rejected', async () => {
    const leave = await fileFor('Lou Berg')

    await decide(leave, { decision: 'rejected', reason: 'Shutdown week' })

    expect(await onHandset(leave)).toMatchObject({ status: 'rejected', decisionReason: 'Shutdown week' })
  })

  it('does not reject without a reason', async () => {
    const leave = await fileFor('Max Cele')

    const { errors } = await decide(leave, { decision: 'rejected', reason: '  ' })

    expect(errors).toEqual({ reason: 'Say why it is rejected.' })
    expect((await onHandset(leave)).status).toBe('pending')
  })

  it('logs the decision with its author', async () => {
    await decide(await fileFor('Nia Dlamini'), { decision: 'approved' })

    expect(await server.lastLogged()).toMatchObject({
      administratorId: server.administrator.id,
      summary: expect.stringMatching(/^Approved leave for Nia Dlamini .*3 Mar 2027 to 5 Mar 2027$/)
    })
  })

  it('leaves alone a request that was withdrawn in the meantime, and says so', async () => {
    const leave = await fileFor('Pat Eze')
    await staff.supervisor.upload('leave-requests', { ...leave, status: 'withdrawn' })

    const { text } = await decide(leave, { decision: 'approved' })

    expect(text).toContain('This request was withdrawn in the meantime, so your decision was not saved.')
    expect((await onHandset(leave)).status).toBe('withdrawn')
  })

  it('keeps one of two decisions made at once, and tells the other\'s maker which', async () => {
    const leave = await fileFor('Rae Fourie')

    const pages = await Promise.all(
      ['approved', 'rejected'].map((decision) => decide(leave, { decision, reason: 'Because' })))

    expect(pages.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(pages.find(({ status }) => status === 409).text)
      .toContain(`was ${(await onHandset(leave)).status} in the meantime`)
  })
})
