import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { openConsole } from './support/console.mjs'
import { openHandset, startStack } from './support/index.mjs'

const NAME = 'Zoë O\'Neill'

// One story: each step goes on from where the last one stopped.
describe('a visitor comes in at one gate and leaves by the other', () => {
  let stack, mainGate, backGate

  const readVisits = () => stack.db.rows(sql`
    select *, (select full_name from employees where id = host_id) as host,
      array(select name from account_names
        where id in (signed_in_by, extended_by, signed_out_by) order by name) as officers,
      round(extract(epoch from expected_out_at - in_at) / 3600)::int as hours
    from visits where name = ${NAME}`)

  // The return of signal makes a handset sync at once.
  async function withNoSignal (gate, work) {
    await gate.set({ flightMode: true })
    await work?.()
    await gate.set({ flightMode: false })
  }

  before(async () => {
    stack = await startStack()
    mainGate = await openHandset(stack)
    await mainGate.signIn(3001)
    backGate = await openHandset(stack)
    await backGate.signIn(3002)
  })
  after(() => stack?.stop())

  it('does not take a dot for a signature', async () => {
    await mainGate.tap(/^Visitor sign-in/)
    await mainGate.field('Name').fill(NAME)
    await mainGate.field('Company').fill('Highveld Explosives')
    await mainGate.tap('2 h', 'radio')
    await mainGate.draw([[0.5, 0.5]])

    await mainGate.button('Sign in').click()

    expect(await mainGate.app.getByRole('alert').innerText()).toContain('not a signature')
  })

  it('holds the pad still when a vertical stroke ends that error', async () => {
    const pad = mainGate.app.locator('.signature-pad')
    await mainGate.draw([[0.3, 0.5]])
    const { x, y, height } = await pad.boundingBox()
    const { mouse } = mainGate.page

    await mouse.move(x + 40, y + 10)
    await mouse.down()
    await mouse.move(x + 40, y + height - 10, { steps: 8 })
    await mouse.up()

    await mainGate.app.getByRole('alert').waitFor({ state: 'detached' })
    expect(await pad.boundingBox()).toMatchObject({ y })
  })

  it('signs the visitor in with no signal, and uploads the visit when it returns', async () => {
    const waiting = mainGate.app.getByText('Waiting to upload')
    await mainGate.draw()
    await mainGate.tap(/^Host/)
    await mainGate.app.getByRole('searchbox').fill('munoz')
    await mainGate.tap(/^Inés Muñoz/)

    await withNoSignal(mainGate, async () => {
      await mainGate.button('Sign in').click()
      await waiting.waitFor()
    })

    await waiting.waitFor({ state: 'detached' })
    expect(await readVisits()).toMatchObject([{ host: 'Inés Muñoz', officers: ['Gift Banda'], hours: 2, outAt: null }])
  })

  it('shows the signature at the other gate', async () => {
    await backGate.tap(/^Visitors/)
    await withNoSignal(backGate)

    await backGate.tap(new RegExp(`^${NAME}`))

    const ink = await backGate.app.getByRole('img', { name: `Signature of ${NAME}` }).locator('path').boundingBox()
    expect(ink.width).toBeGreaterThan(100)
  })

  it('extends the stay and signs the visitor out there', async () => {
    await backGate.button('Extend the stay').click()
    await backGate.tap('+1 h', 'radio')
    await backGate.button('Extend').click()
    await backGate.button(`Sign out ${NAME}`).click()
    await backGate.button('Yes, sign out').click()

    await backGate.app.getByRole('tab', { name: 'On site 4' }).waitFor()
    await backGate.button('Back').click()
    await backGate.app.getByText('All uploaded').waitFor()
    expect(await readVisits()).toMatchObject([
      { officers: ['Gift Banda', 'Naledi Sithole'], hours: 3, outAt: expect.any(String) }
    ])
  })

  it('takes the visitor off the first gate\'s list', async () => {
    await withNoSignal(mainGate)

    await mainGate.app.getByRole('tab', { name: 'On site 4' }).waitFor()
    expect(await mainGate.app.getByText(NAME).count()).toBe(0)
  })

  it('shows the administrator the signature in dark ink on a light ground', async () => {
    const page = await openConsole(stack, '/visitors?search=Highveld')

    const image = page.getByRole('img', { name: `Signature of ${NAME}` })
    await image.evaluate((element) => element.decode())
    const ground = await image.evaluate((element) => element.computedStyleMap().get('background-color').toString())
    expect(ground).toBe('rgb(245, 243, 238)')
    expect((await readVisits())[0].signatureSvg).toContain('stroke="#0B0C0D"')
  })

  it('logs no error on either handset', () => {
    expect([...mainGate.errors, ...backGate.errors]).toEqual([])
  })
})
