import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { consoleClient, startConsole } from '../../test/support/consoleClient.mjs'
import { buildServer } from '../buildServer.js'
import { openDatabase, sql } from '../database/index.js'

async function pathsBehindSignIn (db, method) {
  const paths = []
  const app = buildServer(db)
  app.addHook('onRoute', (route) => route.method === method && paths.push(route.url.replace(/:\w+/g, randomUUID())))
  await app.ready()
  await app.close()
  return paths.filter((path) => /^\/console(?!\/sign-in$|\/assets\/)/.test(path))
}

describe('the console\'s protection', () => {
  let server
  before(async () => { server = await startConsole({ trustProxy: '127.0.0.1' }) })
  after(() => server.stop())

  const hasLeaveType = async (name) => Boolean(await server.db.row(sql`select from leave_types where name = ${name}`))

  for (const method of ['GET', 'POST']) {
    it(`leads every ${method} with no session to the sign-in page`, async () => {
      const paths = await pathsBehindSignIn(server.db, method)

      expect(paths.length).toBeGreaterThan(20)
      for (const path of paths) {
        expect([path, (await consoleClient(server.app).send(method, path)).path])
          .toEqual([path, expect.stringContaining('/sign-in?')])
      }
    })
  }

  it('refuses every POST that has a session and no token', async () => {
    for (const path of await pathsBehindSignIn(server.db, 'POST')) {
      expect([path, (await server.browser.post(path, { _csrf: null })).status]).toEqual([path, 403])
    }
  })

  it('keeps the session cookie from scripts and from other sites\' forms', () => {
    expect(server.browser.cookies.get('adit_session')).toMatchObject({ httpOnly: true, sameSite: 'Lax', path: '/console' })
  })

  it('leaves the cookie usable over plain HTTP', () => {
    expect(server.browser.cookies.get('adit_session').secure).toBeUndefined()
  })

  it('makes every cookie Secure behind a TLS proxy', async () => {
    const browser = consoleClient(server.app, { headers: { 'x-forwarded-proto': 'https' } })
    await browser.signIn(server.administrator)

    expect([...browser.cookies.values()].map(({ secure }) => secure)).toEqual([true, true])
  })

  it('takes a multipart form that has its token', async () => {
    await server.browser.upload('/console/leave-types', { name: 'Study' })

    expect(await hasLeaveType('Study')).toBe(true)
  })

  it('refuses a multipart form that has no token', async () => {
    const page = await server.browser.upload('/console/leave-types', { name: 'Forged', _csrf: null })

    expect([page.status, await hasLeaveType('Forged')]).toEqual([403, false])
  })

  it('refuses the token of another session', async () => {
    const { browser } = await server.signInAnother()

    expect((await server.browser.post('/console/leave-types', { name: 'Forged', _csrf: browser.csrfToken() })).status)
      .toBe(403)
  })

  it('refuses a sign-in that has no token', async () => {
    const { number, password } = server.administrator

    expect((await consoleClient(server.app).post('/console/sign-in', { number, password })).status).toBe(403)
  })

  it('allows no inline or outside script, and no framing', async () => {
    const policy = (await server.browser.get('/console/sites')).headers['content-security-policy'].split(';')

    expect(policy).toEqual(expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]))
  })

  it('serves the stylesheet and its fonts', async () => {
    for (const file of ['console.css', 'fonts/Roboto-Regular.ttf']) {
      expect((await server.browser.get(`/console/assets/${file}`)).status).toBe(200)
    }
  })

  it('does not serve the code and views that lie beside the stylesheet', async () => {
    for (const file of ['index.js', 'layout.eta', 'models/face128.tflite', 'sites/']) {
      expect((await server.browser.get(`/console/assets/${file}`)).status).toBe(404)
    }
  })

  it('names the limit when a file is too large', async () => {
    const file = new File([Buffer.alloc(512 * 1024 + 1)], 'big.csv')
    const page = await server.browser.upload('/console/leave-types', { file })

    expect([page.status, page.text]).toEqual([413, expect.stringContaining('limit of 512 KB')])
  })

  it('says so when an upload was cut short', async () => {
    const page = await server.browser.send('POST', '/console/leave-types', {
      headers: { 'content-type': 'multipart/form-data; boundary=edge' },
      body: '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nhalf a fi'
    })

    expect([page.status, page.text]).toEqual([400, expect.stringContaining('could not be read')])
  })

  it('answers with a page while the database is gone', async (t) => {
    const db = openDatabase(Object.assign(new URL(server.databaseUrl), { pathname: 'adit_test_gone' }).href)
    const app = buildServer(db)
    t.after(() => app.close().then(db.close))
    const page = await consoleClient(app).get('/console/sign-in')

    expect([page.status, page.text]).toEqual([503, expect.stringContaining('cannot reach its database')])
  })

  it('answers an unknown address with a page', async () => {
    expect(await server.browser.get('/console/nowhere'))
      .toMatchObject({ status: 404, headers: { 'content-type': 'text/html; charset=utf-8' } })
  })
})
