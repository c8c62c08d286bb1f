import { newToken } from '../../server/auth/secrets.js'
import { buildServer } from '../../server/buildServer.js'
import { createAdministrator } from '../../server/console/administrators/administrators.js'
import { sql } from '../../server/database/index.js'
import { createTestDatabase } from './testDatabase.mjs'
import { startTestServer } from './testServer.mjs'

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" }

const wordsIn = (html) =>
  html.replace(/<[^>]*>/g, ' ').replace(/&[#\w]+;/g, (entity) => ENTITIES[entity] ?? entity).replace(/\s+/g, ' ').trim()

function pageOf (answer, path) {
  const html = answer.body
  const errors = [...html.matchAll(/<p class="error" id="(.+?)-error">(.*?)<\/p>/gs)]
  return {
    status: answer.statusCode,
    headers: answer.headers,
    path,
    html,
    text: wordsIn(/<main.*<\/main>/s.exec(html)?.[0] ?? html),
    rowHeadings: [...html.matchAll(/<th scope="row">(.*?)<\/th>/gs)].map(([, heading]) => wordsIn(heading)),
    errors: Object.fromEntries(errors.map(([, field, message]) => [field, wordsIn(message)]))
  }
}

async function encode (fields, form) {
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values ?? []].flat()) form.append(name, value)
  }
  const encoded = new Response(form)
  return { body: Buffer.from(await encoded.arrayBuffer()), headers: Object.fromEntries(encoded.headers) }
}

/**
 * A browser with no socket: it keeps cookies, follows redirects and sends the last CSRF token that it was shown.
 * `request` is added to each request that it makes, such as `headers` or a `remoteAddress`.
 */
export function consoleClient (app, request = {}) {
  const cookies = new Map()
  let csrfToken

  async function send (method, path, { body, headers } = {}) {
    const answer = await app.inject({
      ...request,
      method,
      url: path,
      body,
      headers: { ...request.headers, ...headers },
      cookies: Object.fromEntries([...cookies.values()].map(({ name, value }) => [name, value]))
    })
    for (const cookie of answer.cookies) {
      if (cookie.value) cookies.set(cookie.name, cookie)
      else cookies.delete(cookie.name)
    }
    csrfToken = /name="_csrf" value="(.+?)"/.exec(answer.body)?.[1] ?? csrfToken
    return answer.headers.location ? send('GET', answer.headers.location) : pageOf(answer, path)
  }

  const get = (path) => send('GET', path)
  const submitAs = (Form) => async (path, fields) =>
    send('POST', path, await encode({ _csrf: csrfToken, ...fields }, new Form()))
  const post = submitAs(URLSearchParams)

  async function signIn ({ number, password }) {
    await get('/console/sign-in')
    return post('/console/sign-in', { number, password })
  }

  const isSignedIn = async () => (await get('/console/sites')).path === '/console/sites'

  return { send, get, post, upload: submitAs(FormData), signIn, isSignedIn, cookies, csrfToken: () => csrfToken }
}

/** A new administrator, with their `password`. */
export async function addAdministrator (db, name = 'Ada Marsh') {
  const password = newToken()
  return { ...await createAdministrator(db, { number: `A-${newToken().slice(0, 8)}`, name, password }), password }
}

async function withAdministrator (server) {
  async function signInAnother () {
    const administrator = await addAdministrator(server.db)
    const browser = consoleClient(server.app)
    await browser.signIn(administrator)
    return { administrator, browser }
  }

  const lastLogged = () => server.db.row(sql`
    select administrator_id, summary, details from administrator_log order by number desc limit 1`)

  return { ...server, ...await signInAnother(), signInAnother, lastLogged }
}

/** The test server with its small mine, and a `browser` in which an `administrator` is signed in. */
export const startConsole = async (options) => withAdministrator(await startTestServer(options))

/** The same, on a database that holds no mine. */
export async function startEmptyConsole () {
  const { db, drop } = await createTestDatabase()
  const app = buildServer(db)
  return withAdministrator({ app, db, stop: () => app.close().then(drop) })
}
