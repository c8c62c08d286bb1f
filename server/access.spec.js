import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { ACCOUNTS, loadAccessTable } from '../test/support/accessTable.mjs'
import { addAdministrator, consoleClient } from '../test/support/consoleClient.mjs'
import { startTestServer } from '../test/support/testServer.mjs'
import { hashToken, newToken } from './auth/secrets.js'
import { SESSION_COOKIE } from './console/administrators/sessions.js'
import { sql } from './database/index.js'

const server = await startTestServer()
const { app, db, mine, call, signIn } = server
after(server.stop)

const servedRoutes = []
app.addHook('onRoute', ({ method, url }) => {
  for (const each of [method].flat().filter((name) => name !== 'HEAD')) servedRoutes.push(`${each} ${url}`)
})

const table = await loadAccessTable(server)
const accounts = {
  ...mine.accounts,
  southSuperintendent: await mine.addAccount('Sue South', 'superintendent', { site: mine.south }),
  southGate: await mine.addAccount('Gil South', 'gate', { site: mine.south })
}

async function tokenOf (account, spoil) {
  const { accessToken, handset } = await signIn(account)
  if (spoil) await db.row(spoil({ handsetId: handset.id, accountId: account.id }))
  return accessToken
}

async function administratorsBrowser (spoil) {
  const administrator = await addAdministrator(db)
  const browser = consoleClient(app)
  await browser.signIn(administrator)
  const token = browser.cookies.get(SESSION_COOKIE).value
  if (spoil) await db.row(spoil({ tokenHash: hashToken(token), administratorId: administrator.id }))
  return { token, browser }
}

/** Whatever token a caller has, it offers both to the API and to the console. */
async function callerWith (token) {
  const browser = consoleClient(app, { headers: token && { authorization: `Bearer ${token}` } })
  await browser.get('/console/sign-in')
  if (token) browser.cookies.set(SESSION_COOKIE, { name: SESSION_COOKIE, value: token })
  return { token, browser }
}

async function signEveryoneIn () {
  const { superintendentA } = accounts
  const tokens = {
    noToken: undefined,
    madeUpToken: newToken(),
    expiredToken: await tokenOf(superintendentA, ({ handsetId }) =>
      sql`update sessions set expires_at = now() where handset_id = ${handsetId}`),
    revokedHandset: await tokenOf(superintendentA, ({ handsetId }) =>
      sql`update handsets set revoked_at = now() where id = ${handsetId}`),
    disabledAccount: await tokenOf(await mine.addAccount('Lou Leaver', 'supervisor'), ({ accountId }) =>
      sql`update accounts set disabled = true where id = ${accountId}`)
  }
  for (const name of ACCOUNTS) tokens[name] = await tokenOf(accounts[name])

  const callers = {
    administrator: await administratorsBrowser(),
    disabledAdministrator: await administratorsBrowser(({ administratorId }) =>
      sql`update administrators set disabled = true where id = ${administratorId}`),
    expiredAdministrator: await administratorsBrowser(({ tokenHash }) =>
      sql`update administrator_sessions set last_used_at = now() - interval '1 day' where token_hash = ${tokenHash}`)
  }
  for (const name in tokens) callers[name] = await callerWith(tokens[name])
  return callers
}

const outcomeOf = ({ status }) => status < 400 ? 'let in' : { 401: 'asked to sign in', 403: 'forbidden' }[status] ?? status

async function tryApi ({ method, path, body }, { token }) {
  return outcomeOf(await call(method, path, { token, body: body?.() }))
}

async function tryInABatch ({ kind, body }, { token }) {
  const answer = await call('POST', '/batch', { token, body: { items: [{ route: kind, record: body() }] } })
  return outcomeOf(answer.body.results?.[0] ?? answer)
}

async function tryConsole ({ method, path, isOpen }, { browser }) {
  // The sign-in form has a CSRF token of its own, which would replace the session's in this browser.
  const visitor = isOpen ? (await callerWith(browser.cookies.get(SESSION_COOKIE)?.value)).browser : browser
  const page = await visitor[method.toLowerCase()](path)
  if (/^\/console\/sign-in\?(next|unsaved)=/.test(page.path)) return 'asked to sign in'

  // Forms are sent empty, and most ids name nothing.
  return [400, 404, 422].includes(page.status) ? 'let in' : outcomeOf(page)
}

function expectedOutcome ({ isOpen, allowed, isConsole }, name) {
  if (isOpen || allowed.includes(name)) return 'let in'
  return ACCOUNTS.includes(name) && !isConsole ? 'forbidden' : 'asked to sign in'
}

let callers = await signEveryoneIn()

async function expectAsInTable (row, attempt) {
  const names = Object.keys(callers)
  const outcomes = {}
  for (const name of names) outcomes[name] = await attempt(row, callers[name])
  if (row.endsSessions) callers = await signEveryoneIn()

  expect(outcomes).toEqual(Object.fromEntries(names.map((name) => [name, expectedOutcome(row, name)])))
}

describe('access', () => {
  it('is written down in test/support/accessTable.mjs for every route that the server has', () => {
    expect(table.map(({ route }) => route).sort()).toEqual(servedRoutes.sort())
  })

  for (const row of table) {
    it(`to ${row.route} is for ${row.allowed?.join(', ') ?? 'anyone'}`, () =>
      expectAsInTable(row, row.isConsole ? tryConsole : tryApi))
  }

  for (const row of table.filter(({ kind }) => kind)) {
    it(`to ${row.kind} is the same inside a batch`, () => expectAsInTable(row, tryInABatch))
  }
})
