import { after, describe, it } from 'node:test'
import { LIMITS } from '@adit/rules'
import { expect } from 'expect'
import Fastify from 'fastify'

import { loadAccessTable } from '../test/support/accessTable.mjs'
import { recordsFor } from '../test/support/apiRecords.mjs'
import { startTestServer } from '../test/support/testServer.mjs'
import { buildServer } from './buildServer.js'
import { openDatabase } from './database/index.js'
import { ajvSettings } from './http/schemas.js'

const server = await startTestServer()
const { app, databaseUrl, mine, call, signIn } = server
after(server.stop)

const table = await loadAccessTable(server)
const { paths } = (await call('GET', '/openapi.json')).body
const make = recordsFor(mine)
const supervisor = await signIn(mine.accounts.otherSupervisor)

async function postText (path, body, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${supervisor.accessToken}`, 'content-type': contentType }
  const answer = await app.inject({ method: 'POST', url: path, headers, body })
  return { status: answer.statusCode, ...answer.json() }
}

describe('the OpenAPI document', () => {
  const apiRows = table.filter(({ isConsole, pattern }) => !isConsole && !['/', '/openapi.json'].includes(pattern))
  const operationOf = ({ method, pattern }) => paths[pattern.replace(':id', '{id}')][method.toLowerCase()]

  async function faultsAgainst (schema, body) {
    const checker = Fastify({ ajv: ajvSettings }).post('/', { schema: { body: schema } }, async () => 'none')
    return (await checker.inject({ method: 'POST', url: '/', body })).body
  }

  for (const row of apiRows.filter(({ route }) => route !== 'POST /auth/logout')) {
    it(`describes what ${row.route} answers`, async () => {
      const { accessToken } = await signIn(mine.accounts[row.allowed?.[0] ?? 'gate'])
      const { body } = await call(row.method, row.path, { token: accessToken, body: row.body?.() })
      const { responses } = operationOf(row)
      const { schema } = (responses[200] ?? responses['2XX']).content['application/json']

      expect(Object.keys(body).sort()).toEqual(Object.keys(schema.properties).sort())
      expect(await faultsAgainst(schema, body)).toBe('none')
    })
  }

  it('says which routes need no token', () => {
    expect(apiRows.filter((row) => operationOf(row).security?.length === 0)).toEqual(apiRows.filter(({ isOpen }) => isOpen))
  })
})

describe('a request past a limit is refused with that limit named:', () => {
  const padded = (json) => JSON.stringify(make.punch()).replace('{', `{"extra":${json},`)
  const listOf = (json, count) => `[${Array(count).fill(json)}]`

  for (const [limit, path, body] of [
    ['8 KB', '/auth/login', `"${'x'.repeat(8192)}"`],
    ['512 KB', '/punches', padded(`"${'x'.repeat(LIMITS.recordBytes)}"`)],
    ['5120 KB', '/batch', `"${'x'.repeat(LIMITS.batchBytes)}"`],
    ['16 levels of nesting', '/batch', '['.repeat(2_000_000) + ']'.repeat(2_000_000)],
    ['30000 fields, objects and lists', '/batch', listOf('{}', 1_000_000)],
    ['100000 values', '/batch', listOf('0', 2_000_000)]
  ]) {
    it(`${limit}, at ${path}`, async () => {
      expect(await postText(path, body))
        .toEqual({ status: 413, code: 'tooLarge', message: `The request is larger than the limit of ${limit}.` })
    })
  }

  it('512 KB, for one item of a batch', async () => {
    const items = [make.punch({ extra: 'x'.repeat(LIMITS.recordBytes) }), make.punch()]
      .map((record) => ({ route: 'punches', record }))

    expect((await supervisor.post('/batch', { items })).body.results).toMatchObject([{ status: 413 }, { status: 201 }])
  })

  for (const [message, path, body] of [
    ['"items" must NOT have more than 500 items.', '/batch', { items: Array(501).fill({}) }],
    ['"name" must NOT have more than 200 characters.', '/visits', make.visit({ name: 'x'.repeat(201) })],
    ['"vehicle" must NOT have more than 40 characters.', '/visits', make.visit({ vehicle: 'x'.repeat(41) })],
    ['"reason" must NOT have more than 1000 characters.', '/leave-requests', make.leaveRequest({ reason: 'x'.repeat(1001) })]
  ]) {
    it(message, async () => {
      expect(await supervisor.post(path, body)).toEqual({ status: 400, body: { code: 'malformed', message } })
    })
  }
})

describe('a body', () => {
  it('may hold brackets and quotes in its text, which are not nesting', async () => {
    expect((await supervisor.post('/sightings', make.sighting({ reason: '\\"[{'.repeat(50) }))).status).toBe(201)
  })

  it('may be a full batch of face templates, as the server answered them', async () => {
    const { body: record } = await supervisor.post('/face-templates', make.faceTemplate())
    const { body } = await supervisor.post('/batch', { items: Array(500).fill({ route: 'face-templates', record }) })

    expect(body.results.filter(({ status }) => status === 200)).toHaveLength(500)
  })

  it('that is broken JSON is refused', async () => {
    expect(await postText('/punches', '{"id":')).toMatchObject({ status: 400, code: 'malformed' })
  })

  it('that is not labelled as JSON is refused, with the header to send', async () => {
    expect(await postText('/punches', JSON.stringify(make.punch()), 'text/plain'))
      .toMatchObject({ status: 415, message: 'Send JSON, with the header "Content-Type: application/json".' })
  })
})

describe('an answer', () => {
  it('is never to be cached', async () => {
    expect((await app.inject('/health')).headers['cache-control']).toBe('no-store')
  })

  for (const path of ['/health', '/changes']) {
    it(`to ${path} is 503 while the database is down`, async () => {
      const cutOff = buildServer(openDatabase(`${databaseUrl}_gone`))
      const answer = await cutOff.inject({ url: path, headers: { authorization: `Bearer ${supervisor.accessToken}` } })

      expect([answer.statusCode, answer.json().code]).toEqual([503, 'databaseDown'])
    })
  }
})
