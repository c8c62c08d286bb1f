import { after, before, describe, it } from 'node:test'
import { geoStatusOf } from '@adit/rules'
import { expect } from 'expect'

import { startStack } from '../../../test/e2e/support/index.mjs'
import { SOUTH_DECLINE } from '../../demoMine/places.mjs'
import { openRig } from '../__fixtures__/openRig.mjs'

const askHealth = (phone, address) => phone.inPhone(
  ({ device }, url) => device.network.fetch(url).then((answer) => answer.status, () => 'no answer'),
  `${address}/health`
)

const keep = (phone, text) =>
  phone.inPhone(({ device }, text) => Promise.all([device.storage.write({ note: text }), device.keychain.write(text)]), text)

const kept = (phone) => phone.inPhone(({ device }) => Promise.all([device.storage.readAll(), device.keychain.read()]))

describe("the preview's device", () => {
  let stack
  before(async () => { stack = await startStack({ isLive: true }) })
  after(() => stack.stop())

  it('keeps what each tab stored, apart, across a reload', async (test) => {
    const [first, second] = [await openRig(stack, test), await openRig(stack, test)]
    await keep(first, 'first')
    await keep(second, 'second')

    await first.reload()

    expect(await kept(first)).toEqual([{ note: 'first' }, 'first'])
  })

  it('makes a second tab at the same address another handset', async (test) => {
    const phone = await openRig(stack, test)
    const copy = await stack.context.newPage()
    test.after(() => copy.close())

    await copy.goto(phone.page.url())

    expect(await copy.locator('iframe').getAttribute('src')).not.toBe(await phone.page.locator('iframe').getAttribute('src'))
  })

  it("reaches the dev server, though the browser does not trust the server's certificate", async (test) => {
    expect(await askHealth(await openRig(stack, test), stack.serverAddress)).toBe(200)
  })

  it('is a fresh install again once it is erased', async (test) => {
    const phone = await openRig(stack, test)
    await phone.signIn(2001)
    phone.page.on('dialog', (question) => question.accept())

    await phone.page.getByText('Erase this handset').click()

    expect(await phone.field('Server address').inputValue()).not.toBe(stack.serverAddress)
  })

  it('stays in flight mode across a reload', async (test) => {
    const phone = await openRig(stack, test, { flightMode: true })

    await phone.reload()

    expect(await askHealth(phone, stack.serverAddress)).toBe('no answer')
  })

  it('gets no answer from a dev server that is down', async (test) => {
    const ownStack = await startStack({ isLive: true })
    test.after(ownStack.stop)
    const phone = await openRig(ownStack, test)

    await ownStack.stopServer()

    expect(await askHealth(phone, ownStack.serverAddress)).toBe('no answer')
  })

  for (const [position, geoStatus] of [['portal', 'accepted'], ['outside', 'rejected']]) {
    it(`gives a fix that is ${geoStatus} for the position "${position}" at South Decline`, async (test) => {
      const phone = await openRig(stack, test, { site: 'South Decline', position })

      const fix = await phone.inPhone(({ device }) => new Promise(device.location.watch))

      expect(geoStatusOf(fix, SOUTH_DECLINE)).toBe(geoStatus)
    })
  }

  it('shows vibrations beside the phone', async (test) => {
    const phone = await openRig(stack, test)

    await phone.inPhone(({ device }) => [device.haptics.saved(), device.haptics.refused()])

    expect(await phone.vibrations()).toEqual(['saved', 'refused'])
  })

  it('keeps the screen awake while any screen holds it', async (test) => {
    const phone = await openRig(stack, test)

    await phone.inPhone(({ device }) => {
      const release = device.screen.keepAwake()
      device.screen.keepAwake()
      release()
    })

    expect(await phone.isKeptAwake()).toBe(true)
  })

  const FONT_CASES = [
    [{}, '40px / 60px'],
    [{ maxFontSizeMultiplier: 1.5 }, '30px / 45px'],
    [{ allowFontScaling: false }, '20px / 30px']
  ]
  for (const [props, font] of FONT_CASES) {
    it(`at 200 % sets text of 20 / 30 with ${JSON.stringify(props)} as ${font}`, async (test) => {
      const phone = await openRig(stack, test, { fontScale: 2 })

      await phone.mount('Text', { ...props, style: { fontSize: 20, lineHeight: 30 }, children: 'Ana Ruvo' })

      expect(await phone.app.getByText('Ana Ruvo').evaluate((text) => window.getComputedStyle(text).font)).toContain(font)
    })
  }

  it("gives the app the phone's own dimensions", async (test) => {
    const phone = await openRig(stack, test, { width: 320, fontScale: 2 })

    expect(await phone.inPhone(({ Dimensions }) => Dimensions.get('window')))
      .toMatchObject({ width: 320, height: 568, fontScale: 2 })
  })

  async function signatureAfter (test, ...strokes) {
    const phone = await openRig(stack, test)
    await phone.mount('SignaturePad', { penColor: 'black' }, ['onChange', 'onDrawingChange'])
    for (const stroke of strokes) await phone.draw(stroke)
    return (await phone.reports('onChange')).at(-1)
  }

  it('takes a dot for no signature', async (test) => {
    expect(await signatureAfter(test, [[0.5, 0.2]])).toBe(null)
  })

  it('draws a dot as a circle and a stroke as paths', async (test) => {
    expect(await signatureAfter(test, [[0.5, 0.2]], [[0.5, 0.3], [0.5, 0.6]])).toMatch(/^<svg .*<circle .*<path d="M .* C /)
  })

  it('keeps the date when a time is picked', async (test) => {
    const phone = await openRig(stack, test)
    const value = new Date('2027-03-05T22:00+02:00')
    await phone.mount('DateTimePicker', { mode: 'time', value, title: 'Leaving at', confirmLabel: 'OK' }, ['onPick'])

    await phone.pick('02:15')

    expect(await phone.reports('onPick')).toEqual([new Date('2027-03-05T02:15+02:00')])
  })
})
