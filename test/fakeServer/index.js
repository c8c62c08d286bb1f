import { http, HttpResponse } from 'msw'
import { setupServer } from 'msw/native'

import { createFakeApi } from './fakeApi'

export * from './cannedMine'

export const SERVER_URL = 'https://adit.test'

/**
 * Puts the fake server behind `fetch`. `requests` lists the paths that it was asked for, and `switches` spoil its answers:
 *
 * slowByMs      each answer takes this long
 * serverFault   every route answers 503
 * refuses       the records for which this is true are refused with a 422
 * unreachable   no request arrives
 */
export function startFakeServer () {
  const api = createFakeApi()
  const switches = { slowByMs: 0, serverFault: false, refuses: () => false, unreachable: false }
  const requests = []

  const { store } = api
  api.store = (route, record) => switches.refuses(record)
    ? { status: 422, body: { code: 'refused', message: 'The server will not take this.' } }
    : store(route, record)

  const server = setupServer(http.all(`${SERVER_URL}/*`, async ({ request }) => {
    if (switches.unreachable) return HttpResponse.error()
    requests.push(new URL(request.url).pathname)
    if (switches.serverFault) return HttpResponse.json({ code: 'busy', message: 'The server is busy.' }, { status: 503 })

    const { status, body } = api.answer({
      url: request.url,
      authorization: request.headers.get('authorization'),
      body: request.method === 'POST' ? await request.json() : undefined
    })
    if (switches.slowByMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.slowByMs))
    return HttpResponse.json(body, { status })
  }), http.all('*', () => HttpResponse.error()))

  server.listen()
  return { ...api, switches, requests, use: (...handlers) => server.use(...handlers), stop: () => server.close() }
}
