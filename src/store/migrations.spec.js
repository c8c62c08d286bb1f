// The sample is a superintendent's handset in the middle of a call-out, as storage version 1 keeps it. Phones in the
// field hold the same, so never edit it: when this fails, write a migration.

import { FACE_VECTOR_LENGTH } from '@adit/rules'

import { createCoreDevice } from '../../test/standIns/coreDevice'
import sample from './__fixtures__/storageVersion1.json'
import { openStore } from './openStore'
import { selectPreferences } from './preferences'
import { selectPosts, selectQueue, selectRecords } from './records'
import { selectCallOuts, selectPerson, selectRoll } from './roll'
import { selectOwnEmployee } from './roster'
import { selectNewUnreadableCount, syncOnce } from './sync'

const NOW = '2027-03-01T06:00:00.000Z'

const stored = (key) => JSON.parse(sample.entries[key])

let device, store, uploads

async function fetch (url, request) {
  if (request.body) uploads.push({ url, ...request })
  return { status: url.endsWith('/health') ? 200 : 503, json: async () => ({ serverTime: NOW }) }
}

const select = (selector, ...args) => selector(store.getState(), ...args)

async function openAgain () {
  await store.dispatch((dispatch, getState, { disk }) => disk.flush())
  store = await openStore(device)
}

describe.each([
  ['at the first start', () => {}],
  ['once it has been written back', openAgain]
])('version 1, %s', (_, then) => {
  beforeEach(async () => {
    jest.useFakeTimers()
    const phone = createCoreDevice({ fetch, now: () => Date.parse(NOW) })
    Object.assign(phone.world, { entries: { ...sample.entries }, keychainText: sample.keychainText })
    device = phone.device
    uploads = []
    store = await openStore(device)
    await then()
  })

  it('has every record, and nothing that cannot be read', () => {
    const paths = Object.keys(sample.entries).map((key) => key.split('/')).filter(([kind]) => kind === 'record')

    const missing = paths.filter(([, route, id]) => !select(selectRecords, route).some((record) => record.id === id))

    expect([missing, select(selectNewUnreadableCount)]).toEqual([[], 0])
  })

  it('has the queue, in order', () => {
    expect(select(selectQueue).map(({ route, state }) => `${route} ${state}`)).toEqual([
      'leave-requests failed', 'face-templates pending', 'punches pending', 'call-outs pending',
      'punches pending', 'roll-entries pending', 'roll-entries pending', 'punches pending', 'roll-entries pending'
    ])
  })

  it('has what it would send again after a restore', () => {
    expect(select(selectPosts, 'sent').map(({ route }) => route)).toEqual(['visits', 'face-templates', 'punches', 'visits'])
  })

  it('has the roll', () => {
    const [callOut] = select(selectCallOuts)
    const { inside, unaccounted, confirmedOut } = select(selectRoll, callOut.tunnelId, callOut.id)

    const names = [inside, unaccounted, confirmedOut].map((rows) => rows.map((row) => select(selectPerson, row).name))

    expect(names).toEqual([['Ben Okoro'], ['Inés Muñoz'], ['Ana Ruvo']])
  })

  it('is the same handset, with the same user and preferences', () => {
    expect(store.getState().handset).toMatchObject(stored('slice/handset'))
    expect(select(selectOwnEmployee).fullName).toBe('Thandi Mokoena')
    expect(select(selectPreferences)).toMatchObject(stored('slice/preferences'))
  })

  it('uploads to its server with its token, and can still open the sealed face', async () => {
    const { accessToken } = JSON.parse(sample.keychainText).users[stored('slice/session').accountId]

    await store.dispatch(syncOnce())

    expect(uploads).toMatchObject([{ url: 'https://adit.test/batch', headers: { authorization: `Bearer ${accessToken}` } }])
    expect(JSON.parse(uploads[0].body).items[0].record.vector).toEqual([1, ...Array(FACE_VECTOR_LENGTH - 1).fill(0)])
  })
})
