import { LIMITS, MINUTE } from '@adit/rules'
import { HttpResponse } from 'msw'

import { server, settle, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, carl, dineo, gateOfficer, ines, supervisor } from '../../../../test/fakeServer'
import {
  admitVisitor, clockIn, intercept, listOf, queueOf, restart, seeGoingIn, select, skipAhead, sync
} from '../../../../test/support/storeSteps'
import { selectRecords } from '../../records'
import { selectSetback } from '../../runtime'
import { selectAccount } from '../../session'
import { HUGE_SIGNATURE } from '../../visits/__fixtures__/signatures'
import { retryNow } from '..'

const FIVE = [ana, ben, carl, dineo, ines]

let handset

beforeEach(async () => { handset = await signedInHandset(supervisor) })

async function clockAllIn (employees) {
  for (const employee of employees) await clockIn(handset, employee)
}

const answering = (status, body = { code: 'no', message: 'No.' }) => () => HttpResponse.json(body, { status })
const statesInQueue = () => queueOf(handset).map(({ state }) => state)
const uploadPaths = () => server.requests.filter((path) => ['/punches', '/batch'].includes(path))

describe.each([
  ['one item', '/punches', [ana]],
  ['a batch', '/batch', [ana, ben]]
])('the answer to %s', (_, path, employees) => {
  const all = (state) => employees.map(() => state)
  const cutShort = () =>
    new HttpResponse(new ReadableStream({ pull: (stream) => stream.error(new TypeError('terminated')) }))

  beforeEach(() => clockAllIn(employees))

  it.each([
    ['a Wi-Fi login page', () => HttpResponse.html('<h1>Guest Wi-Fi</h1>'), 'strangeAnswer'],
    ['a 200 with no id', answering(200, { ok: true }), 'strangeAnswer'],
    ['a 200 with other ids', answering(200, { id: ana.id, results: all({ status: 200, body: ana }) }), 'strangeAnswer'],
    ['a 204', () => new HttpResponse(null, { status: 204 }), 'strangeAnswer'],
    ['a 500', answering(500), 'serverFault'],
    ['a 503', answering(503), 'serverFault'],
    ['a 408', answering(408), 'noAnswer'],
    ['lost', () => HttpResponse.error(), 'noAnswer'],
    ['cut short', cutShort, 'noAnswer']
  ])('leaves it pending, and says why, when it is %s', async (_, respond, reason) => {
    intercept(path, respond)

    await sync(handset)

    expect(statesInQueue()).toEqual(all('pending'))
    expect(select(handset, selectSetback).reason).toBe(reason)
  })

  it('ends the session and leaves it pending when it is a 401', async () => {
    server.revokeSessions()

    await sync(handset)

    expect([select(handset, selectAccount), statesInQueue()]).toEqual([undefined, all('pending')])
  })
})

it.each([400, 403, 404, 409, 413, 422, 429])('fails an item that is answered %i, with the reason', async (status) => {
  await clockIn(handset, ana)
  intercept('/punches', answering(status))

  await sync(handset)

  expect(queueOf(handset)).toMatchObject([{ state: 'failed', error: { message: 'No.' } }])
})

describe('when item 2 of 5 gets 422', () => {
  beforeEach(async () => {
    server.switches.refuses = ({ employeeId }) => employeeId === ben.id
    await clockAllIn(FIVE)
    await sync(handset)
  })

  it('syncs four, and fails one with its reason', () => {
    expect(server.records('punches')).toHaveLength(4)
    expect(queueOf(handset)).toMatchObject([
      { record: { employeeId: ben.id }, state: 'failed', error: { message: 'The server will not take this.' } }
    ])
  })

  it('keeps that person on the roll', () => {
    expect(listOf(handset, ben)).toBe('unaccounted')
  })

  it('sends it again only when asked', async () => {
    server.switches.refuses = () => false

    await sync(handset)
    expect(statesInQueue()).toEqual(['failed'])

    await handset.store.dispatch(retryNow())
    expect(statesInQueue()).toEqual([])
  })
})

it('takes the rest of a batch when one item in it gets a 503', async () => {
  await clockAllIn([ana, ben])
  const [, second] = queueOf(handset)
  intercept('/batch', answering(200, { results: [{ status: 503, body: {} }, { status: 201, body: second.record }] }))

  await sync(handset)

  expect(queueOf(handset)).toMatchObject([{ record: { employeeId: ana.id }, state: 'pending' }])
})

it('sends an item again, as the same record, when the app was killed during its upload', async () => {
  await clockIn(handset, ana)
  server.switches.slowByMs = MINUTE
  intercept('/health', answering(200, { serverTime: new Date() }))
  sync(handset)
  await settle()
  server.switches.slowByMs = 0

  await restart(handset)
  await sync(handset)

  expect(uploadPaths()).toEqual(['/punches', '/punches'])
  expect([server.records('punches').length, statesInQueue()]).toEqual([1, []])
})

it('keeps the server\'s word on a punch in place of its own', async () => {
  const punch = await clockIn(handset, ana)
  intercept('/punches', answering(201, { ...punch, geoStatus: 'rejected', flags: ['rightsLost'] }))

  await sync(handset)

  expect(select(handset, selectRecords, 'punches'))
    .toMatchObject([{ geoStatus: 'rejected', flags: ['rightsLost'], syncState: 'synced' }])
})

describe('a backlog', () => {
  it('goes through /batch, oldest first', async () => {
    await clockAllIn(FIVE)

    await sync(handset)

    expect(uploadPaths()).toEqual(['/batch'])
    expect(server.records('punches').map(({ employeeId }) => employeeId)).toEqual(FIVE.map(({ id }) => id))
  })

  it('goes 500 items at a time', async () => {
    await seeGoingIn(handset, ana, 501)

    await sync(handset)

    expect(server.records('sightings')).toHaveLength(500)
  })

  it('of signatures is cut well below the server\'s limit in bytes', async () => {
    const gate = await signedInHandset(gateOfficer)
    for (let count = 0; count < 200; count++) await admitVisitor(gate, HUGE_SIGNATURE.slice(0, 30_000))

    await sync(gate)

    expect(server.records('visits').length).toBeGreaterThan(1)
    expect(JSON.stringify(server.records('visits')).length).toBeLessThan(LIMITS.batchBytes / 10)
  })

  it('goes item by item when a proxy refuses the batch for its size', async () => {
    await clockAllIn(FIVE)
    intercept('/batch', () => HttpResponse.html('Too large', { status: 413 }))

    await sync(handset)

    expect(server.records('punches')).toHaveLength(5)
  })

  it('goes in smaller batches over a link that never carries a large one', async () => {
    await seeGoingIn(handset, ana, 500)
    intercept('/batch', async ({ request }) =>
      (await request.clone().text()).length > 30_000 ? HttpResponse.error() : undefined)

    for (let round = 0; round < 3; round++) {
      await sync(handset)
      skipAhead(15 * MINUTE)
    }

    expect(server.records('sightings').length).toBeGreaterThan(0)
  })
})
