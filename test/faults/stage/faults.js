// A fault is given the scene and a stretch of a handset's `work`. It calls `strike` only when it has really happened.

import { setTimeout as sleep } from 'node:timers/promises'
import { DAY, MINUTE } from '@adit/rules'
import { expect } from 'expect'

import { sql } from '../../../server/database/index.js'
import { selectAccount } from '../../../src/store/session'
import { chooseServer } from '../../../src/store/sync'
import { backUp, restoreAfresh } from './backups'
import { fetchUntilCut } from './cutConnection'
import { noAnswer } from './serverProcess'

// A little more than the headers of a request or an answer.
const HEADER_BYTES = 320

export const soundWrite = (entries, write) => write(entries)

export async function failWrite () {
  throw new Error('The disk is full')
}

/** Each makes, for a handset, what stands in for one write. */
export const WRITE_MISHAPS = {
  'the app is killed before a write': (handset) => () => {
    handset.kill()
    return failWrite()
  },
  'the app is killed after a write': (handset) => (entries, write) => write(entries).then(handset.kill).then(failWrite),
  'a write fails': () => failWrite
}

const atNextWrite = (mishapFor) => async ({ handset, chance, strike }, work) => {
  const soundWrites = Array(chance.between(0, 5)).fill(soundWrite)
  handset.mishaps.write.push(...soundWrites, (...write) => mishapFor(handset)(...write).finally(strike))
  await work()
}

/** The work is done with no signal, and `meanwhile` happens before it returns. */
const withWorkWaiting = (meanwhile) => async (scene, work) => {
  const { handset, strike } = scene
  handset.world.setFlightMode(true)
  await work()
  await meanwhile(scene)
  handset.world.setFlightMode(false)
  strike()
  await handset.catchUp()
}

export const HANDSET_FAULTS = {
  ...Object.fromEntries(Object.entries(WRITE_MISHAPS).map(([name, mishapFor]) => [name, atNextWrite(mishapFor)])),

  'a write goes through and reports an error': atNextWrite(() => (entries, write) => write(entries).then(failWrite)),

  async 'the disk is full for a while' ({ handset, chance, strike }, work) {
    handset.mishaps.write.push(...Array(chance.between(5, 20)).fill(failWrite), () => failWrite().finally(strike))
    await work()
  },

  'a waiting record or a slice is corrupt': withWorkWaiting(({ handset, chance }) => {
    const { entries } = handset.world
    handset.kill()
    const key = chance.pick(Object.keys(entries).filter((each) => entries[`spare/${each}`]?.startsWith('{')))
    entries[key] = entries[key].slice(0, chance.between(0, entries[key].length - 1))
  }),

  'seven days pass with no signal': withWorkWaiting(async ({ handset }) => {
    handset.kill()
    handset.world.clockErrorMs += 7 * DAY + MINUTE
    expect(await handset.select(selectAccount)).toBeUndefined()
  }),

  'the session is revoked': withWorkWaiting(({ servers, user }) =>
    servers.inTurn(() => servers.db.rows(sql`delete from sessions where account_id = ${user.id}`))),

  'another user signs in': withWorkWaiting(async ({ handset, servers }) => {
    handset.kill()
    handset.world.setFlightMode(false)
    await handset.handTo(servers.mine.accounts.employee)
  }),

  'someone tries another server address': withWorkWaiting(async ({ handset }) => {
    const { dispatch } = await handset.open()
    await expect(dispatch(chooseServer('https://other.test'))).rejects.toMatchObject({ kind: 'queueNotEmpty' })
  })
}

const atNext = (kind, mishap) => async (scene, work) => {
  scene.handset.mishaps[kind].push((url, request) =>
    mishap({ ...scene, url, request, send: () => scene.servers.fetch(url, request) }))
  await work()
}

const cutAfter = (bytesFor) => ({ servers, url, request, chance, strike }) =>
  fetchUntilCut(servers.nextProcess(), url, request, { ...bytesFor(request, chance), onCut: strike })

const cutRequest = cutAfter(({ body }, chance) =>
  ({ bytesUp: HEADER_BYTES + chance.between(0, Math.floor(body.length * 0.8)) }))
const cutAnswer = cutAfter(() => ({ bytesDown: HEADER_BYTES }))

export const NETWORK_FAULTS = {
  'an answer is lost': atNext('upload', async ({ send, strike }) => {
    await (await send()).text()
    strike()
    throw noAnswer()
  }),

  'an upload arrives three times at once': atNext('upload', async ({ send, strike }) => {
    const [answer, ...others] = await Promise.all([send(), send(), send()])
    await Promise.all(others.map((other) => other.text()))
    strike()
    return answer
  }),

  'an upload arrives after the one that replaced it': atNext('upload', async ({ handset, servers, send, strike }) => {
    handset.mishaps.upload.unshift(async (url, request) => {
      const answer = await servers.fetch(url, request)
      await (await send()).text()
      strike()
      return answer
    })
    throw noAnswer()
  }),

  'a login page answers an upload': atNext('upload', async ({ strike }) => {
    strike()
    return new Response('<h1>Guest Wi-Fi</h1>')
  }),

  'the connection is cut in the middle of an upload': atNext('upload', cutRequest),
  'the connection is cut in the middle of its answer': atNext('upload', cutAnswer),
  'the connection is cut in the middle of the feed': atNext('poll', cutAnswer)
}

/** `blow` lands up to 20 ms after the upload has left for the `server` that it is given. */
const duringUpload = (blow) => atNext('upload', ({ servers, url, request, chance, strike }) => servers.inTurn(async () => {
  const server = servers.nextProcess()
  const answering = server.fetch(url, request)
  await Promise.all([answering.catch(() => {}), sleep(chance.between(0, 20)).then(() => blow(servers, server))])
  strike()
  return answering
}))

export const SERVER_FAULTS = {
  'the server is killed during an upload': duringUpload((servers, server) => server.kill().then(server.start)),
  'PostgreSQL drops its connections during an upload': duringUpload((servers) => servers.dropConnections()),

  async 'the database is restored from an older backup' ({ servers, handset, chance, strike }, work) {
    const { databaseUrl, inTurn } = servers
    const backup = await inTurn(backUp, databaseUrl)
    await work()
    await handset.catchUp()
    await inTurn(restoreAfresh, databaseUrl, backup)
    strike()
  }
}
