import { after, describe, it } from 'node:test'
import { expect } from 'expect'
import fc from 'fast-check'

import { loadAccessTable } from '../test/support/accessTable.mjs'
import { at } from '../test/support/apiRecords.mjs'
import { startConsole } from '../test/support/consoleClient.mjs'
import { cursorSchema, parseCursor } from './feed/cursor.js'

const server = await startConsole({ logger: { level: 'error' } })
const { mine, call, signIn, browser } = server
after(server.stop)

const table = await loadAccessTable(server)
const { paths } = (await call('GET', '/openapi.json')).body

const runs = (numRuns) => ({ seed: 2027, numRuns })

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '', ' ', '\0', '\ud800', '\\u0000', '{a,"b}', "'; --", '$1', '__proto__', 'infinity', '<svg>', 'x'.repeat(200)
  )
)

const oddValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), oddText, fc.constantFrom(-1, 2 ** 31, 2 ** 53, 1e308, 5e-324, [[]]))

const EDGES_OF_FORMATS = {
  uuid: [mine.ana, mine.tunnelA, mine.tunnelC, mine.north, ...Object.values(mine.accounts)]
    .map(({ id }) => id.toUpperCase()).concat('00000000-0000-0000-0000-000000000000'),
  date: ['1900-01-01', '2028-02-29', '2999-12-31', '0000-01-01'],
  'date-time': [
    at('00:00'), at('14:25'), at('23:59'), '1900-01-01T00:00+14', '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59.999999999-1400', '2016-12-31T23:59:60Z'
  ]
}

/** Values at the edges of what a schema allows. They get past validation, so they reach the rules and the database. */
function barelyValid (schema) {
  const [type] = [schema.type].flat()
  if (schema.enum) return fc.constantFrom(...schema.enum)
  if (schema.format in EDGES_OF_FORMATS) return fc.constantFrom(...EDGES_OF_FORMATS[schema.format])
  if ('maximum' in schema) return fc.constantFrom(schema.minimum, schema.maximum, 0, 5e-324)
  if (schema.properties) return fc.record(Object.fromEntries(fieldsOf(schema, barelyValid)))
  if (type === 'array') return fc.array(barelyValid(schema.items), { minLength: schema.minItems, size: 'xsmall' })
  if (type === 'string') return oddText.map((text) => text.padEnd(schema.minLength))
  return { boolean: fc.boolean(), object: fc.dictionary(oddText, oddText, { maxKeys: 2 }) }[type] ?? oddValue
}

const fieldsOf = (schema, valuesFor) => Object.entries(schema.properties).map(([name, field]) => [name, valuesFor(field)])

/** A few of a schema's fields, each with an odd value. */
function oddFields (schema) {
  const anyValue = (field) => fc.oneof({ arbitrary: barelyValid(field), weight: 6 }, fc.constant(null), oddValue)
  const anyField = fc.oneof(...fieldsOf(schema, anyValue).map(([name, value]) => fc.tuple(fc.constant(name), value)))
  return fc.array(anyField, { maxLength: 3 }).map(Object.fromEntries)
}

function expectNoFault ({ status, body }) {
  expect(status).toBeLessThan(500)
  if (status >= 400) expect(body).toEqual({ code: expect.any(String), message: expect.stringMatching(/\w/) })
  body.results?.forEach(expectNoFault)
}

describe('the server never fails, and gives every refusal a code and a message,', () => {
  for (const { route, path, allowed, body } of table.filter((row) => row.method === 'POST' && !row.isConsole)) {
    const mayChangePassword = path.startsWith('/auth')
    const signInForIt = async () =>
      signIn(mayChangePassword ? await mine.addAccount('Odd One', 'employee') : mine.accounts[allowed[0]])

    it(`when ${route} gets any JSON`, async () => {
      const headers = { authorization: `Bearer ${(await signInForIt()).accessToken}`, 'content-type': 'application/json' }

      await fc.assert(fc.asyncProperty(fc.json(), async (json) => {
        const answer = await server.app.inject({ method: 'POST', url: path, headers, body: json })
        expectNoFault({ status: answer.statusCode, body: answer.body && answer.json() })
      }), runs(30))
    })

    if (!body) continue
    it(`when ${route} gets a good body with some odd fields, and then a copy with others`, async () => {
      const session = await signInForIt()
      const changes = oddFields(paths[path].post.requestBody.content['application/json'].schema)

      await fc.assert(fc.asyncProperty(changes, changes, async (first, second) => {
        const sent = { ...body(), ...first }
        expectNoFault(await session.post(path, sent))
        expectNoFault(await session.post(path, { ...sent, ...second }))
      }), runs(100))
    })
  }

  it('when a GET has odd text for its parameters', async () => {
    const session = await signIn(mine.accounts.supervisor)
    const anyRow = fc.constantFrom(...table.filter((row) => row.method === 'GET' && !row.isConsole))

    const anyName = fc.constantFrom('cursor', 'pending', 'queued')
    await fc.assert(fc.asyncProperty(anyRow, anyName, oddText, async (row, name, text) => {
      const odd = encodeURIComponent(text.toWellFormed())
      expectNoFault(await session.get(`${row.pattern.replace(':id', odd)}?${name}=${odd}`))
    }), runs(150))
  })

  it('when a cursor has been tampered with', async () => {
    const session = await signIn(mine.accounts.supervisor)
    const snapshot = fc.constantFrom(
      '0:0:', '1:1:', '9:3:', '1:9:,', '1:9:7,3', `1:9:${'9'.repeat(30)}`, `${'9'.repeat(19)}:1:`
    )
    const snapshots = fc.record({ from: snapshot, packFrom: snapshot, to: snapshot }, { requiredKeys: [] })

    await fc.assert(fc.asyncProperty(oddFields(cursorSchema), snapshots, async (...changes) => {
      const cursor = Buffer.from(JSON.stringify(Object.assign(parseCursor(session.cursor), ...changes)))
      expectNoFault(await session.get(`/changes?cursor=${cursor.toString('base64url')}`))
    }), runs(100))
  })
})

describe('the console', () => {
  it('refuses any JSON at every route, without failing', async () => {
    await fc.assert(fc.asyncProperty(fc.json(), async (body) => {
      for (const { path } of table.filter((row) => row.method === 'POST' && row.isConsole)) {
        const asJson = { body, headers: { 'content-type': 'application/json' } }
        expect((await browser.send('POST', path, asJson)).status).toBe(415)
      }
    }), runs(3))
  })
})
