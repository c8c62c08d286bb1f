import { http, HttpResponse } from 'msw'

import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, SERVER_URL, supervisor } from '../../../../test/fakeServer'
import { clockIn, queueOf, select, sync } from '../../../../test/support/storeSteps'
import { chooseServer, selectServerUrl } from '..'

const OTHER_URL = 'https://other.test'

let handset

beforeEach(async () => {
  server.use(http.get(`${OTHER_URL}/health`, () => HttpResponse.json({ serverTime: new Date() })))
  handset = await signedInHandset(supervisor)
  await clockIn(handset, ana)
})

const choose = (url) => handset.store.dispatch(chooseServer(url))

it('refuses another server while an item is pending', async () => {
  await expect(choose(OTHER_URL)).rejects.toMatchObject({ kind: 'queueNotEmpty' })

  expect(select(handset, selectServerUrl)).toBe(SERVER_URL)
})

it('refuses another server while an item has failed', async () => {
  server.switches.refuses = () => true
  await sync(handset)

  await expect(choose(OTHER_URL)).rejects.toMatchObject({ kind: 'queueNotEmpty' })
})

it('keeps the queue when the same address is spelt another way', async () => {
  await choose('ADIT.test:443/')

  expect(queueOf(handset)).toHaveLength(1)
})

describe('with an empty queue, another server', () => {
  beforeEach(async () => {
    await sync(handset)
    await choose(OTHER_URL)
  })

  it('leaves none of the first one\'s records in storage', () => {
    expect(Object.keys(handset.world.entries).filter((key) => key.includes('record/'))).toEqual([])
  })

  it('leaves none of the first one\'s tokens in the keychain', () => {
    expect(JSON.parse(handset.world.keychainText).users).toEqual({})
  })
})
