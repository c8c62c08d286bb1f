import { HOUR, MINUTE, SECOND } from '@adit/rules'
import { HttpResponse } from 'msw'

import { happen, server, settle, signedInHandset, wait } from '../../../test/acceptance/harness'
import { ana, ben, SERVER_URL, superintendentA, tunnelA } from '../../../test/fakeServer'
import { clockIn, intercept, queueOf, select, skipAhead, sync } from '../../../test/support/storeSteps'
import { cancelCallOut, startCallOut } from '../roll'
import { runStore } from '../runStore'
import { selectIsOnline } from '../runtime'
import { retryNow } from '.'

let handset, requests, uploadAnswer

const busy = () => HttpResponse.json({ code: 'busy', message: 'The server is busy.' }, { status: 503 })
const silence = () => new Promise(() => {})
const takeUploads = () => { uploadAnswer = () => undefined }

beforeEach(async () => {
  handset = await signedInHandset(superintendentA)
  requests = []
  const { network } = handset.device
  const { fetch } = network
  network.fetch = (url, request) => {
    requests.push({ url, method: request.method, at: Date.now() })
    return fetch(url, request)
  }

  takeUploads()
  for (const path of ['/punches', '/batch']) intercept(path, () => uploadAnswer())
  runStore(handset.store, handset.device)
  await settle()
})

const uploads = () => requests.filter(({ method }) => method === 'POST')
const polls = () => requests.filter(({ url }) => url.includes('/changes'))
const secondsBetween = (some) => some.slice(1).map(({ at }, index) => (at - some[index].at) / SECOND)

async function secondsBetweenPollsOver (ms) {
  await settle()
  requests = []
  await wait(ms)
  return secondsBetween(polls())
}

const WAYS_TO_RETRY = [
  ['signal returns', () => [true, false].forEach(handset.world.setFlightMode)],
  ['the app returns to the foreground', () => [false, true].forEach(handset.world.setInForeground)],
  ['"Retry now" is pressed', () => handset.store.dispatch(retryNow())]
]

describe('the feed', () => {
  it('is asked every 30 s', async () => {
    expect(await secondsBetweenPollsOver(90 * SECOND)).toEqual([30, 30])
  })

  it('is asked every 2 s during a call-out', async () => {
    await handset.store.dispatch(startCallOut(tunnelA.id))

    expect(await secondsBetweenPollsOver(6 * SECOND)).toEqual([2, 2])
  })

  it('is asked every 2 s once it has told of another handset\'s call-out', async () => {
    const spare = await signedInHandset(superintendentA)
    await spare.store.dispatch(startCallOut(tunnelA.id))
    await sync(spare)
    await wait(30 * SECOND)

    expect(await secondsBetweenPollsOver(6 * SECOND)).toEqual([2, 2])
  })

  it('is asked every 30 s again once the call-out is cancelled', async () => {
    const { id } = await handset.store.dispatch(startCallOut(tunnelA.id))
    await handset.store.dispatch(cancelCallOut(id))

    expect(await secondsBetweenPollsOver(90 * SECOND)).toEqual([30, 30])
  })

  it('is still asked while uploads back off', async () => {
    uploadAnswer = busy
    await clockIn(handset, ana)
    await wait(2 * MINUTE)

    expect(await secondsBetweenPollsOver(90 * SECOND)).toEqual([30, 30])
  })
})

it('is online on Wi-Fi that reaches the server and nothing else', () => {
  expect(select(handset, selectIsOnline)).toBe(true)
  expect(requests.filter(({ url }) => !url.startsWith(SERVER_URL))).toEqual([])
})

it('is offline on Wi-Fi that does not reach the server', async () => {
  server.switches.unreachable = true

  await wait(30 * SECOND)

  expect(select(handset, selectIsOnline)).toBe(false)
})

it('uploads a record as soon as it is saved', async () => {
  await clockIn(handset, ana)
  await settle()

  expect(server.records('punches')).toHaveLength(1)
})

it('gives up on an upload after a minute, and sends it again 30 s later', async () => {
  uploadAnswer = silence
  await clockIn(handset, ana)

  await wait(2 * MINUTE)

  expect(secondsBetween(uploads())).toEqual([90])
})

it.each(WAYS_TO_RETRY)('does not back off from a hanging upload if meanwhile %s', async (_, retry) => {
  uploadAnswer = silence
  await clockIn(handset, ana)
  await wait(55 * SECOND)
  takeUploads()

  await happen(retry)
  await wait(5 * SECOND)

  expect(queueOf(handset)).toEqual([])
})

describe('while the server answers uploads with 503', () => {
  beforeEach(async () => {
    uploadAnswer = busy
    await clockIn(handset, ana)
    await settle()
  })

  it('waits 30 s, doubling up to 15 min', async () => {
    await wait(46 * MINUTE)

    expect(secondsBetween(uploads())).toEqual([30, 60, 120, 240, 480, 900, 900])
  })

  it.each(WAYS_TO_RETRY)('ends a wait of 15 min at once when %s', async (_, retry) => {
    await wait(16 * MINUTE)
    takeUploads()

    await happen(retry)

    expect(queueOf(handset)).toEqual([])
  })

  it('starts again at 30 s after an upload has gone through', async () => {
    await wait(MINUTE)
    takeUploads()
    await wait(MINUTE)
    uploadAnswer = busy
    requests = []

    await clockIn(handset, ben)
    await wait(MINUTE)

    expect(secondsBetween(uploads())).toEqual([30])
  })

  it('waits no longer when the clock is put back', async () => {
    takeUploads()

    skipAhead(-HOUR)
    await wait(30 * SECOND)

    expect(queueOf(handset)).toEqual([])
  })

  it('makes a new record wait with the others', async () => {
    await clockIn(handset, ben)
    await settle()

    expect(uploads()).toHaveLength(1)
  })

  it('does not make a new call-out wait', async () => {
    takeUploads()

    await handset.store.dispatch(startCallOut(tunnelA.id))
    await settle()

    expect(server.records('call-outs')).toHaveLength(1)
  })
})

it('syncs within a minute of a server that comes back, though backoff has reached 15 min', async () => {
  server.switches.unreachable = true
  await clockIn(handset, ana)
  await wait(16 * MINUTE)

  server.switches.unreachable = false
  await wait(MINUTE)

  expect(queueOf(handset)).toEqual([])
})
