import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { openHandset, startStack } from './support/index.mjs'

const PORTRAITS = { portrait1: 'Eileen Coetzee', portrait2: 'Grace Harper' }

let stack

before(async () => { stack = await startStack() })
after(() => stack?.stop())

// One story: each step goes on from where the last one stopped.
describe('from enrolment to a cleared tunnel, with the real server and the real face model', () => {
  let supervisor, superintendent

  before(async () => {
    supervisor = await openHandset(stack)
    await supervisor.signIn(2001)
    await supervisor.set({ flightMode: true })
  })
  after(() => Promise.all([supervisor?.page.close(), superintendent?.page.close()]))

  it('a supervisor enrols both portraits in flight mode', async () => {
    await supervisor.tap(/^Enrolment/)

    for (const [camera, name] of Object.entries(PORTRAITS)) {
      await supervisor.set({ camera })
      await supervisor.app.getByRole('searchbox').fill(name)
      await supervisor.tap(name)
      await supervisor.tap(/agrees/, 'checkbox')
      await supervisor.tap('Start the camera')
      await supervisor.button('Save').click()
      await supervisor.sees(`Face saved for ${name}`)
    }
    await supervisor.button('Back').click()
  })

  it('and clocks both In', async () => {
    await supervisor.set({ camera: 'nobody' })
    await supervisor.tap(/^Clock/)
    await supervisor.tap(/^Tunnel A/)

    for (const [camera, name] of Object.entries(PORTRAITS)) {
      await supervisor.set({ camera })
      await supervisor.button(`This is not ${name}`).waitFor()
      await supervisor.set({ camera: 'nobody' })
      await supervisor.tap('Confirm In')
      await supervisor.sees(`${name} · In`)
    }
  })

  it('after a reload both punches are still pending', async () => {
    await supervisor.reload()

    await supervisor.tap(/^Sync queue/)

    await supervisor.sees('Offline · 4 pending')
    await supervisor.app.getByText('In punch · Tunnel A').nth(1).waitFor()
  })

  it('the queue empties when signal returns', async () => {
    await supervisor.set({ flightMode: false })

    await supervisor.sees('Online · 0 pending')
  })

  it('on a second handset the superintendent starts a call-out and sees Inside 2', async () => {
    superintendent = await openHandset(stack)
    await superintendent.signIn(1001)

    await superintendent.tap(/^Call-outs/)
    await superintendent.tap('Start call-out: Tunnel A')

    await superintendent.button('Inside 2').waitFor()
  })

  it('marks one out by face', async () => {
    await superintendent.set({ camera: 'portrait1' })
    await superintendent.tap('Mark out by face')
    await superintendent.tap('Confirm out')
    await superintendent.button('Back').click()

    await superintendent.button('Inside 1').waitFor()
    expect(await superintendent.button('Clear tunnel').isEnabled()).toBe(false)
  })

  it('marks the other out by tap, and clears the tunnel', async () => {
    await superintendent.tap('Mark out: Grace Harper')
    await superintendent.tap('Clear tunnel')
    await superintendent.tap('Confirm clear')

    await superintendent.sees(/^Cleared .* by Thandi Mokoena/)
  })

  it('the supervisor\'s handset learns that the tunnel is closed', async () => {
    await supervisor.reload()

    await supervisor.sees('Tunnel A is closed')
  })

  it('PostgreSQL holds each record once', async () => {
    const records = await stack.db.rows(sql`
      with tunnel as (select id from tunnels where name = 'Tunnel A'),
      records as (
        select employee_id, 'face' as what from face_templates
        union all select employee_id, direction || ' ' || geo_status from punches where tunnel_id in (table tunnel)
        union all select employee_id, 'sighting' from sightings where tunnel_id in (table tunnel)
        union all select employee_id, 'marked out, ' || method from roll_entries where tunnel_id in (table tunnel)
        union all select null, 'call-out ' || state from call_outs where tunnel_id in (table tunnel)
      )
      select concat_ws(': ', full_name, what) as line from records left join employees on employees.id = employee_id`)

    expect(records.map(({ line }) => line).sort()).toEqual([
      'Eileen Coetzee: face', 'Eileen Coetzee: in accepted',
      'Eileen Coetzee: marked out, face', 'Eileen Coetzee: out accepted',
      'Grace Harper: face', 'Grace Harper: in accepted',
      'Grace Harper: marked out, manual', 'Grace Harper: out accepted',
      'call-out cleared'
    ])
  })

  it('neither handset met an error', () => {
    expect([...supervisor.errors, ...superintendent.errors]).toEqual([])
  })
})

describe('a roll that is longer than the screen', () => {
  let handset

  const names = () => handset.app.getByRole('button', { name: /^Mark out:/ })

  before(async () => {
    handset = await openHandset(stack)
    await handset.signIn(1002)
    await handset.tap(/^Call-outs/)
    await handset.tap('Start call-out: Tunnel B')
  })

  it('marks out one person for three taps on one spot, and moves no other row', async () => {
    const next = handset.button(await names().nth(1).getAttribute('aria-label'))
    await names().first().click({ trial: true })
    const placeBefore = await next.boundingBox()

    await names().first().click({ clickCount: 3, delay: 60 })

    await handset.button('Confirmed out 1').waitFor()
    expect(await next.boundingBox()).toEqual(placeBefore)
  })

  it('goes to the Unaccounted when their count is tapped', async () => {
    const heading = handset.app.getByRole('heading', { name: 'Unaccounted' })
    expect(await heading.count()).toBe(0)

    await handset.tap('Unaccounted 1')

    await heading.waitFor()
  })
})
