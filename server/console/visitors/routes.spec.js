import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { consoleClient, startConsole } from '../../../test/support/consoleClient.mjs'
import { serveToChromium } from '../../../test/support/consolePage.mjs'
import { signInStaff } from '../../../test/support/shiftStaff.mjs'

const ACTIVE_SIGNATURE = `<svg xmlns="http://www.w3.org/2000/svg" width="90" height="40" onload="this.id = 'ran'">
  <script>document.documentElement.id = 'ran'</script><image href="/health"/><path d="M0 0L90 40" stroke="black"/></svg>`

const LOG = '/console/visitors?from=2025-03-10&to=2025-03-10'

describe('the visitor log', () => {
  let server, staff, chromium, signaturePath
  before(async () => {
    staff = await signInStaff(server = await startConsole())
    chromium = await serveToChromium(server)
    const { id } = await staff.signInVisitor('Zoë Marais', '2025-03-10T09:00+02:00', {
      vehicle: 'CA 123', hostId: server.mine.ana.id, outAt: '2025-03-10T12:30+02:00', signatureSvg: ACTIVE_SIGNATURE
    })
    signaturePath = `/console/visitors/${id}/signature.svg`
    await staff.signInVisitor('Early Bird', '2025-03-10T00:30+02:00')
    await staff.signInVisitor('Next Day', '2025-03-11T00:30+02:00')
  })
  after(() => chromium.close().then(server.stop))

  it('shows a visit with its host, its times and who kept the gate', async () => {
    expect((await server.browser.get(LOG)).text).toContain(
      'Zoë Marais Drillco Ana Ruvo CA 123 10 Mar 2025, 09:00 By Gift Banda Left late 10 Mar 2025, 12:30 By Gift Banda')
  })

  it('counts days by the site\'s clocks', async () => {
    const { text } = await server.browser.get(LOG)

    expect([text.includes('Early Bird'), text.includes('Next Day')]).toEqual([true, false])
  })

  it('finds a name typed without its accent', async () => {
    expect((await server.browser.get(`${LOG}&search=zoe`)).text).toMatch(/Zoë Marais .* 1–1 of 1/)
  })

  it('draws a signature as an image, with none of its markup in the page', async () => {
    const page = await chromium.newPage()
    await page.goto(LOG)

    expect(await page.getByAltText('Signature of Zoë Marais').evaluate((image) => image.naturalWidth)).toBe(90)
    expect(await page.content()).not.toContain('M0 0L90 40')
  })

  it('runs no script and loads nothing when a signature is opened by its address', async () => {
    const page = await chromium.newPage()
    const answered = []
    page.on('response', (response) => answered.push(new URL(response.url()).pathname))

    await page.goto(signaturePath)

    expect(await page.evaluate(() => [document.documentElement.tagName, document.documentElement.id])).toEqual(['svg', ''])
    expect(answered).toEqual([signaturePath])
  })

  it('shows a signature to nobody who is not signed in', async () => {
    expect((await consoleClient(server.app).get(signaturePath)).path).toContain('/console/sign-in')
  })
})
