import { Readable } from 'node:stream'
import { describe, it } from 'node:test'
import { expect } from 'expect'
import Fastify from 'fastify'

import { answerWithRefusal } from './errors.js'
import { shedLargeLoads } from './memory.js'

const MB = 1024 * 1024

/** The status of each request, sent while every earlier one that was let in is still waiting to be answered. */
async function statusesOfPileUp (requests, app = serverThatSheds()) {
  const waiting = []
  const answers = []
  for (const request of requests) {
    await new Promise((resolve) => {
      app.holdBack = (send) => resolve(waiting.push(send))
      answers.push(app.inject(request).finally(resolve))
    })
  }
  for (const send of waiting) send()
  return (await Promise.all(answers)).map(({ statusCode }) => statusCode)
}

function serverThatSheds () {
  const app = Fastify({ bodyLimit: 5 * MB }).setErrorHandler(answerWithRefusal)
  shedLargeLoads(app)
  app.addHook('onSend', (request, reply, answer, send) => app.holdBack(send))
  app.post('/', async () => 'stored')
  app.get('/:bytes', async ({ params }) => 'x'.repeat(params.bytes))
  return app
}

const upload = (bytes) => ({ method: 'POST', url: '/', headers: { 'content-type': 'text/plain' }, body: 'x'.repeat(bytes) })
const download = (bytes) => ({ url: `/${bytes}` })

function uploadOfUnstatedLength (bytes) {
  const { headers, body, ...request } = upload(bytes)
  return { ...request, headers: { ...headers, 'transfer-encoding': 'chunked' }, body: Readable.from([body]) }
}

for (const [what, request, bytes] of [
  ['uploads', upload, 4 * MB],
  ['uploads that do not state their length', uploadOfUnstatedLength, 4 * MB],
  ['downloads', download, 10 * MB]
]) {
  const threeLarge = () => [request(bytes), request(bytes), request(bytes)]

  describe(`when large ${what} pile up`, () => {
    it('those that would not fit are answered 503', async () => {
      expect(await statusesOfPileUp(threeLarge())).toEqual([200, 200, 503])
    })

    it('a small one still gets through', async () => {
      expect((await statusesOfPileUp([...threeLarge(), request(1000)])).at(-1)).toBe(200)
    })

    it('there is room again once they are answered', async () => {
      const app = serverThatSheds()
      await statusesOfPileUp(threeLarge(), app)

      expect(await statusesOfPileUp(threeLarge(), app)).toEqual([200, 200, 503])
    })
  })
}
