import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { openConsole } from './support/console.mjs'
import { openHandset, startStack } from './support/index.mjs'

// Beyond any leave that the demo mine holds.
const YEAR = new Date().getFullYear() + 2
const THE_DAYS = `3–5 Mar ${YEAR}`

// A handset reads the feed every 30 s.
const NEXT_SYNC = { timeout: 60_000 }

// One story: each step goes on from where the last one stopped.
describe('leave is filed in Perth and in Lima, and decided in the console', () => {
  let stack, perth, lima

  async function openLeaveIn (timezoneId, employeeNumber) {
    const context = await stack.browser.newContext({ timezoneId, viewport: { width: 1360, height: 940 } })
    const phone = await openHandset({ ...stack, context })
    await phone.signIn(employeeNumber)
    await phone.app.getByRole('button', { name: /^Leave/ }).click()
    return phone
  }

  async function fileWithNoSignal (phone, reason) {
    const waiting = phone.app.getByText('Waiting to upload')
    await phone.set({ flightMode: true })
    await phone.tap(/^Leave type/)
    await phone.app.getByRole('radio', { name: 'Annual' }).click()
    await phone.tap(/^Start date/)
    await phone.pick(`${YEAR}-03-03`)
    await phone.tap(/^End date/)
    await phone.pick(`${YEAR}-03-05`)
    await phone.field('Reason (optional)').fill(reason)
    await phone.tap('File the request')
    await waiting.waitFor()
    await phone.set({ flightMode: false })
    await waiting.waitFor({ state: 'detached' })
  }

  const readRequest = (reason) => stack.db.row(sql`select * from leave_requests where reason = ${reason}`)
  const rowOn = (phone) => phone.app.getByText(THE_DAYS, { exact: true }).locator('..')

  async function decide (reason, decision, decisionReason = '') {
    const page = await openConsole(stack, `/leave/${(await readRequest(reason)).id}`)
    await page.getByLabel('Reason').fill(decisionReason)
    await page.getByRole('button', { name: decision }).click()
    await page.waitForURL('**/console/leave')
    await page.close()
  }

  before(async () => {
    stack = await startStack()
    perth = await openLeaveIn('Australia/Perth', 4001)
    lima = await openLeaveIn('America/Lima', 3001)
  })
  after(() => stack?.stop())

  it('stores 3–5 March from both', async () => {
    await fileWithNoSignal(perth, 'From Perth')
    await fileWithNoSignal(lima, 'From Lima')

    const days = { startDate: `${YEAR}-03-03`, endDate: `${YEAR}-03-05` }
    expect([await readRequest('From Perth'), await readRequest('From Lima')]).toMatchObject([days, days])
  })

  it('shows the days picked in Perth unchanged to a supervisor in Lima', async () => {
    const supervisor = await openLeaveIn('America/Lima', 2002)

    expect(await supervisor.app.getByText('From Perth').locator('..').innerText()).toContain(THE_DAYS)
  })

  it('brings a rejection and its reason to the open screen, with no new sign-in', async () => {
    await decide('From Perth', 'Reject', 'The shaft inspection is that week.')

    await rowOn(perth).getByText('Rejected').waitFor(NEXT_SYNC)
    expect(await rowOn(perth).innerText()).toContain('The shaft inspection is that week.')
  })

  it('lets an approval stand over a withdrawal that was made with no signal, and says so', async () => {
    await lima.set({ flightMode: true })
    await rowOn(lima).getByRole('button', { name: /^Withdraw/ }).click()
    await lima.button('Yes, withdraw').click()
    await decide('From Lima', 'Approve')

    await lima.set({ flightMode: false })

    await rowOn(lima).getByText('Approved', { exact: true }).waitFor()
    expect(await rowOn(lima).innerText()).toContain('The request was approved before it could be withdrawn.')
    expect(await readRequest('From Lima')).toMatchObject({ status: 'approved' })
  })

  it('logs no error on either handset', () => {
    expect([...perth.errors, ...lima.errors]).toEqual([])
  })
})
