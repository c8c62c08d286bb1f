import { once } from 'node:events'
import { get } from 'node:http'
import { describe, it } from 'node:test'
import { expect } from 'expect'
import Fastify from 'fastify'

import { asText, sendCsv } from './csv.js'

async function startDownload (t, batches) {
  const app = Fastify({ forceCloseConnections: true })
  t.after(() => app.close())
  const columns = { Name: (name) => name }
  app.get('/', (request, reply) =>
    sendCsv(reply, { filename: 'names.csv', separator: 'comma', columns, batches: batches() }))

  const [response] = await once(get(await app.listen({ host: '127.0.0.1', port: 0 })), 'response')
  return response
}

function readToEnd (response) {
  let text = ''
  response.on('data', (chunk) => { text += chunk })
  return new Promise((resolve) => response.on('close', () => resolve({ text, isComplete: response.complete })))
}

describe('a CSV download', () => {
  it('sends its first rows before the last are read', async (t) => {
    const response = await startDownload(t, async function * () {
      yield ['Ana']
      await new Promise(() => {})
    })

    expect(String(await once(response, 'data'))).toContain('Ana')
  })

  it('breaks off, and says so in the file, when it fails half-way', async (t) => {
    const response = await startDownload(t, async function * () {
      yield ['Ana']
      yield ['Ben']
      throw new Error('The database went away')
    })

    expect(await readToEnd(response))
      .toEqual({ isComplete: false, text: expect.stringMatching(/Ana\r\nBen\r\nEXPORT FAILED.*\r\n$/) })
  })

  it('is no file at all when it fails at once', async (t) => {
    const response = await startDownload(t, () => ({ next: () => Promise.reject(new Error('The database is down')) }))

    expect([response.statusCode, response.headers['content-disposition']]).toEqual([500, undefined])
  })

  it('goes on past a batch with no rows', async (t) => {
    const response = await startDownload(t, async function * () { yield * [[], [], ['Ana']] })

    expect(await readToEnd(response)).toEqual({ isComplete: true, text: '\uFEFFName\r\nAna\r\n' })
  })
})

describe('a code in a spreadsheet', () => {
  it('is kept as text when it would turn into another number or a date', () => {
    const codes = ['00417', '12E3', '3-4', '1.10', '1234567890123456', 'MAR1']

    expect(codes.map(asText)).toEqual(codes.map((code) => `'${code}`))
  })

  it('is otherwise left as it is', () => {
    const codes = ['417', 'E101', 'C-2041', 'CA 123-456', '3 Shaft', 'Maria']

    expect(codes.map(asText)).toEqual(codes)
  })
})
