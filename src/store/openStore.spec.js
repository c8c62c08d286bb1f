import { MINUTE } from '@adit/rules'

import { fillStorage, server, signedInHandset, wait } from '../../test/acceptance/harness'
import { ana, ben, newEmployee, SERVER_URL, supervisor } from '../../test/fakeServer'
import { clockIn, flush, listOf, queueOf, restart, seeGoingIn, select, sync } from '../../test/support/storeSteps'
import { migrations, STORAGE_VERSION } from './migrations'
import { selectRecords } from './records'
import { selectEmployee } from './roster'
import { selectAccount } from './session'
import { selectNewUnreadableCount, selectServerUrl, unreadableEntriesAcknowledged } from './sync'

let handset, entries

beforeEach(async () => {
  handset = await signedInHandset(supervisor)
  entries = handset.world.entries
})

function tear (...keys) {
  for (const key of keys) entries[key] = entries[key].slice(0, 9)
}
const bothCopiesOf = (key) => [key, `spare/${key}`]

describe('reading storage', () => {
  it('keeps 40 pending items beside 3,000 templates when the first read fails', async () => {
    const [template] = server.records('face-templates')
    for (let count = 3; count < 3000; count++) server.publish('face-templates', { ...template, id: newEmployee().id })
    await sync(handset)
    await seeGoingIn(handset, ana, 40)
    jest.spyOn(handset.device.storage, 'readAll').mockRejectedValueOnce(new Error('Database is locked'))

    await expect(restart(handset)).rejects.toThrow('Database is locked')
    await wait(MINUTE)
    await restart(handset)

    expect(queueOf(handset)).toHaveLength(40)
    expect(select(handset, selectRecords, 'face-templates')).toHaveLength(3000)
  })

  it('waits for a read that takes a minute', async () => {
    await clockIn(handset, ana)
    handset.device.storage.readAll = () => new Promise((resolve) => setTimeout(() => resolve({ ...entries }), MINUTE))

    await Promise.all([restart(handset), wait(MINUTE)])

    expect(queueOf(handset)).toHaveLength(1)
  })

  it('keeps 12 pending items, with nobody signed in, when the keychain throws', async () => {
    await seeGoingIn(handset, ana, 12)
    jest.spyOn(handset.device.keychain, 'read').mockRejectedValue(new Error('Keystore is locked'))

    await restart(handset)

    expect(select(handset, selectAccount)).toBeUndefined()
    expect(queueOf(handset)).toHaveLength(12)
  })
})

describe('nothing is written', () => {
  async function expectRefusalToOpen (version, message) {
    await clockIn(handset, ana)
    entries['slice/_persist'] = JSON.stringify({ version })
    const before = { ...entries }

    await expect(restart(handset)).rejects.toThrow(message)
    await wait(MINUTE)

    expect(entries).toEqual(before)
  }

  it('when a migration fails', async () => {
    jest.spyOn(migrations, STORAGE_VERSION).mockImplementationOnce(() => { throw new Error('A faulty migration') })

    await expectRefusalToOpen(STORAGE_VERSION - 1, 'A faulty migration')
  })

  it('when a later release wrote the storage', () => expectRefusalToOpen(STORAGE_VERSION + 1, 'later release'))
})

describe('an entry that cannot be read', () => {
  let key

  beforeEach(async () => {
    key = `record/punches/${(await clockIn(handset, ana)).id}`
    await clockIn(handset, ben)
  })

  it('is set aside as it was', async () => {
    entries[key] = 'torn text'

    await restart(handset)

    expect(entries[`setAside/${Date.now()}/${key}`]).toBe('torn text')
  })

  it('is reported once, however often the app starts', async () => {
    tear(key)

    await restart(handset)
    await restart(handset)

    expect(select(handset, selectNewUnreadableCount)).toBe(1)
  })

  it.each([
    ['is cut short', (text) => text.slice(0, 50)],
    ['is another kind of JSON', () => '[]'],
    ['holds no record', () => '{}'],
    ['has a post in no known state', (text) => text.replace('pending', 'pendinf')],
    ['has a post with no place in the queue', (text) => text.replace('sequence', 'sequenbe')]
  ])('loses no waiting punch when it %s', async (_, spoil) => {
    entries[key] = spoil(entries[key])

    await restart(handset)
    await restart(handset)
    await sync(handset)

    expect(server.records('punches').map(({ employeeId }) => employeeId)).toEqual([ana.id, ben.id])
  })

  it('lets the rest load when its spare cannot be read either', async () => {
    tear(...bothCopiesOf(key))

    await restart(handset)

    expect([listOf(handset, ana), listOf(handset, ben)]).toEqual([null, 'unaccounted'])
  })

  it('keeps the handset from counting as heard until its user has seen the report', async () => {
    tear(...bothCopiesOf(key))
    await restart(handset)

    await sync(handset)
    const [beforeSeeing] = server.records('handsets')
    handset.store.dispatch(unreadableEntriesAcknowledged())
    await sync(handset)

    expect([beforeSeeing.pending, server.records('handsets')[0].pending]).toEqual([1, 0])
  })

  it('does not keep the app shut when the disk is full', async () => {
    tear(key)
    fillStorage(handset)

    await restart(handset)

    expect(queueOf(handset)).toHaveLength(2)
  })

  it('is downloaded again if it came from the server', async () => {
    tear(`record/employees/${ana.id}`)

    await restart(handset)
    await sync(handset)

    expect(select(handset, selectEmployee, ana.id)).toEqual(ana)
  })

  it.each(['handset', 'session', 'sync', 'clock'])('changes nothing of the %s, which has a spare', async (name) => {
    await flush(handset)
    const { id } = handset.store.getState().handset
    tear(`slice/${name}`)

    await restart(handset)

    expect(handset.store.getState().handset.id).toBe(id)
    expect([select(handset, selectAccount), select(handset, selectServerUrl)]).toEqual([supervisor.account, SERVER_URL])
  })

  it.each(['handset', 'session', 'sync', 'clock'])('opens with the queue when the %s has lost its fields', async (name) => {
    entries[`slice/${name}`] = '{}'

    await restart(handset)

    expect(queueOf(handset)).toHaveLength(2)
  })

  it('keeps the queue in order when the handset has lost its identity', async () => {
    tear(...bothCopiesOf('slice/handset'))
    await restart(handset)

    await seeGoingIn(handset, ana, 1)

    expect(queueOf(handset).map(({ sequence }) => sequence)).toEqual([1, 2, 3])
  })
})
