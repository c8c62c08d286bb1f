import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { consoleClient, startConsole } from '../../../test/support/consoleClient.mjs'
import { buildServer } from '../../buildServer.js'
import { sql } from '../../database/index.js'
import { cornersOf, fileOf, kmlOf, kmlPolygon, moved, SQUARE } from '../../imports/__fixtures__/files.js'
import { workbookOf } from '../../imports/__fixtures__/workbook.js'
import { swapped } from '../../imports/index.js'
import { drawFence } from './drawFence.js'

const ROSTER = '/console/imports/roster'
const HEADER = ['Employee number', 'Full name', 'Site']

const hiddenFieldsOf = ({ html }) =>
  Object.fromEntries([...html.matchAll(/type="hidden" name="([a-z]+)" value="(.*?)"/g)]
    .map(([, name, value]) => [name, value]))

let server, browser

before(async () => {
  server = await startConsole()
  browser = server.browser
})
after(() => server.stop())

describe('the roster import\'s pages', () => {
  const upload = (bytes) => browser.upload(ROSTER, { file: new File([bytes], 'staff') })
  const preview = (...rows) => upload(fileOf(HEADER, ...rows))
  const nameOf = async (number) =>
    (await server.db.row(sql`select full_name from employees where number = ${number}`))?.fullName

  it('list each person who would be added or changed, and save nothing', async () => {
    const { number } = server.mine.ana
    const { text } = await preview('A1,Kofi Mensah,North', `${number},Ana Ruvo-Diaz,North`)

    expect(text).toContain(`Ana Ruvo-Diaz ${number} Full name: Ana Ruvo → Ana Ruvo-Diaz`)
    expect(text).toContain('Kofi Mensah A1 North')
    expect(await nameOf('A1')).toBeUndefined()
  })

  it('import what was previewed, in the administrator\'s name', async () => {
    const page = await upload(workbookOf({ rows: [HEADER, ['B1', 'Ola Berg', 'North']] }))
    await browser.post(`${ROSTER}/apply`, hiddenFieldsOf(page))

    expect(await nameOf('B1')).toBe('Ola Berg')
    expect((await server.lastLogged()).administratorId).toBe(server.administrator.id)
  })

  it('apply a preview that another server showed', async (test) => {
    const other = buildServer(server.db)
    test.after(() => other.close())
    const otherBrowser = consoleClient(other)
    await otherBrowser.signIn(server.administrator)
    await otherBrowser.post(`${ROSTER}/apply`, hiddenFieldsOf(await preview('C1,Pia Holm,North')))

    expect(await nameOf('C1')).toBe('Pia Holm')
  })

  it('show the preview afresh when the roster has changed under it', async () => {
    const page = await preview('D1,Raj Naidoo,North')
    await server.db.row(sql`
      insert into employees (number, full_name, home_site_id) values ('D1', 'Sam Kim', ${server.mine.north.id})`)
    const { text } = await browser.post(`${ROSTER}/apply`, hiddenFieldsOf(page))

    expect(text).toMatch(/changed since the preview.*Sam Kim → Raj Naidoo/)
    expect(await nameOf('D1')).toBe('Sam Kim')
  })

  it('name each bad row, and offer no import', async () => {
    const { text, html } = await preview('F1,,North', 'F2,Uma,East')

    expect(text).toMatch(/Row 2 Full name is missing.*Row 3 There is no site named "East"/)
    expect(html).not.toContain('/apply')
  })

  it('show markup in a name as text', async () => {
    expect((await preview('G1,<script>x</script>,North')).html).toContain('&lt;script&gt;x')
  })

  it('refuse a file over the limit', async () => {
    expect(await upload(Buffer.alloc(11 * 1024 * 1024)))
      .toMatchObject({ status: 413, text: expect.stringContaining('10 MB') })
  })

  it('carry 20,000 rows from the preview to the import', async () => {
    const page = await preview(...Array.from({ length: 20_000 }, (_, index) => `H${index},Person number ${index},North`))
    const { text } = await browser.post(`${ROSTER}/apply`, hiddenFieldsOf(page))

    expect(text).toContain('20,000 added')
  })
})

describe('the geofence import\'s pages', () => {
  const path = (step = '') => `/console/imports/geofence/${server.mine.north.id}${step}`
  const paste = (corners) => browser.upload(path(), { corners: String(cornersOf(corners)) })
  const save = (page) =>
    browser.post(path('/apply'), { ...hiddenFieldsOf(page), axes: /value="(\S+)">Save/.exec(page.html)[1] })
  const savedFence = async () => (await server.db.row(sql`select geofence from sites where name = 'North'`)).geofence

  it('show the outline, centre and area, and save nothing', async () => {
    const earlier = await savedFence()
    const { html, text } = await paste(moved(SQUARE, 0, 0.01))

    expect(html).toMatch(/<svg.*<polygon points="(\S+ ){3}\S+"/s)
    expect(text).toContain('Centre 26.20500° S, 27.41500° E Area 110.9 ha')
    expect(await savedFence()).toEqual(earlier)
  })

  it('send a saved geofence to handsets', async () => {
    const corners = moved(SQUARE, 0, 0.02)
    await save(await paste(corners))
    const { pack } = await server.signIn(server.mine.accounts.supervisor)

    expect(pack.sites.find((site) => site.name === 'North').geofence).toEqual(corners)
  })

  it('log the corners that were saved', async () => {
    await save(await paste(moved(SQUARE, 0, 0.03)))

    expect(await server.lastLogged())
      .toMatchObject({
        administratorId: server.administrator.id, details: expect.arrayContaining(['-26.2100000, 27.4300000'])
      })
  })

  it('keep the answers to one question after another', async () => {
    const corners = moved(SQUARE, 0, 0.04)
    const file = new File([kmlOf({ Dump: kmlPolygon(SQUARE), Lease: kmlPolygon(corners.map(swapped)) })], 'all.kml')
    const whichOutline = await browser.upload(path(), { file })
    const whichAxes = await browser.post(path('/answer'), { ...hiddenFieldsOf(whichOutline), outline: '2' })
    await save(await browser.post(path('/answer'), { ...hiddenFieldsOf(whichAxes), axes: 'swapped' }))

    expect(await savedFence()).toEqual(corners)
  })

  it('say why corners are refused, and keep what was pasted', async () => {
    const { text, html } = await browser.upload(path(), { corners: '541000,7102000' })

    expect(text).toContain('these are not degrees')
    expect(html).toContain('>541000,7102000</textarea>')
  })

  it('read a file that is chosen while refused corners are still in the form', async () => {
    const file = new File([kmlOf({ Lease: kmlPolygon(SQUARE) })], 'lease.kml')

    expect((await browser.upload(path(), { file, corners: '541000,7102000' })).text).toContain('Area 110.9 ha')
  })

  it('draw north up, with a degree of longitude as short as it is there', () => {
    const [southWest, southEast, northEast] = drawFence(moved(SQUARE, 86.205, 0)).corners

    expect((southWest.y - northEast.y) / (southEast.x - southWest.x)).toBeCloseTo(2)
  })
})
