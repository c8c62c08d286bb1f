import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { openHandset, startStack } from './support/index.mjs'

// One story: each step goes on from where the last one stopped.
describe('a call-out with no signal', () => {
  let stack, portal, superintendent

  async function seeGoingIn (name) {
    await portal.tap('Pick name')
    await portal.app.getByRole('searchbox').fill(name)
    await portal.tap(name)
    await portal.tap('Seen going in')
    await portal.sees(`${name} · Seen going in`)
  }

  before(async () => {
    stack = await startStack()
    portal = await openHandset(stack, { width: 320 })
    await portal.signIn(2001)
    await portal.sees('Online')
    superintendent = await openHandset(stack)
    await superintendent.signIn(1001)
    await superintendent.sees('Online')

    for (const handset of [portal, superintendent]) await handset.set({ flightMode: true })
  })
  after(() => stack?.stop())

  it('at first misses a name that only the portal\'s handset holds', async () => {
    await portal.tap(/^Clock/)
    await portal.tap(/^Tunnel A/)
    await seeGoingIn('Ana Ruvo')

    await superintendent.tap(/^Call-outs/)
    await superintendent.tap('Start call-out: Tunnel A')

    await superintendent.button('Unaccounted 0').waitFor()
    await superintendent.sees('Offline roll – may miss punches from other handsets')
  })

  it('refuses the code of another tunnel', async () => {
    await portal.button('Back').click()
    await portal.tap(/^Call-outs/)
    await portal.tap('Hand-over: Tunnel B')

    await superintendent.button('Back').click()
    await superintendent.tap('Hand-over: Tunnel A')

    await superintendent.sees('That code is for Tunnel B')
  })

  it('reads a whole shift from the full codes of a small screen, as they cycle', async () => {
    await portal.sees(/^Code \d of [3-9]$/)

    await superintendent.button('Back').click()
    await superintendent.tap('Hand-over: Tunnel B')
    await superintendent.tap('Scan', 'radio')

    await superintendent.sees(new RegExp(`^${portal.name} .* is heard$`))
  })

  it('gains the name from the pixels of the portal\'s code', async () => {
    for (const handset of [portal, superintendent]) {
      await handset.button('Back').click()
      await handset.tap('Hand-over: Tunnel A')
    }
    await superintendent.sees('1 new name on the roll')

    await superintendent.button('Back').click()
    await superintendent.tap('Open the roll: Tunnel A')

    expect(await superintendent.button('Mark out: Ana Ruvo').textContent()).toMatch(/Face not recognised.*by Sipho Dube/)
  })

  it('is cleared over someone who went in after the scan', async () => {
    await portal.reload()
    await portal.tap(/^Clock/)
    await seeGoingIn('Grace Harper')

    for (const name of ['Mark out: Ana Ruvo', 'Clear tunnel', 'Confirm clear']) await superintendent.tap(name)

    await superintendent.sees('Not uploaded yet')
  })

  it('rings the server\'s alarm on both handsets when signal returns, with her name alone', async () => {
    await superintendent.set({ flightMode: false })
    await superintendent.app.getByText('Not uploaded yet').first().waitFor({ state: 'detached' })
    await portal.set({ flightMode: false })

    for (const handset of [portal, superintendent]) {
      const alarm = await handset.app.getByRole('dialog').filter({ hasText: 'Stop the blast' }).textContent()

      expect(alarm).toMatch(/Inside Tunnel A when it was cleared.*Grace Harper/)
      expect(alarm).not.toMatch(/Ana Ruvo/)
      expect(await handset.vibrations()).toContain('alarm')
    }
  })

  it('lets no double tap on Acknowledge through to the button behind it', async () => {
    await superintendent.button('Acknowledge').dblclick({ delay: 100 })

    expect(await superintendent.button('Reopen it').count()).toBe(0)
  })

  it('stops the alarm on the other handset too', async () => {
    await portal.app.getByText('Stop the blast', { exact: true }).waitFor({ state: 'detached' })
  })

  it('shows the clear as contested', async () => {
    await superintendent.sees(/^Contested/)
  })

  it('leaves one row on the server for the entry that was handed over', async () => {
    const rows = await stack.db.rows(sql`
      select direction from sightings where employee_id = (select id from employees where full_name = 'Ana Ruvo')`)

    expect(rows).toEqual([{ direction: 'in' }])
  })

  it('meets no error on either handset', () => {
    expect([...portal.errors, ...superintendent.errors]).toEqual([])
  })
})
