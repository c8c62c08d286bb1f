import { randomUUID } from 'node:crypto'
import { after, before, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { selectQueue } from '../../src/store/records'
import { syncOnce } from '../../src/store/sync'
import { createChance } from '../simulation/stage/chance'
import { ALL_WELL, audit, countRecords, findSkipped } from './stage/audit'
import { hireCrew, openSite } from './stage/crews'
import { NETWORK_FAULTS } from './stage/faults'
import { createHandset } from './stage/handset'
import { startServers } from './stage/servers'
import { deedsOf, shiftOf } from './stage/shift'

let servers, crew, handset

before(async () => { servers = await startServers(1) })
after(() => servers.stop())

async function equipCrew () {
  crew = await hireCrew(servers, await openSite(servers), { size: 20 })
  handset = createHandset(servers)
}

/** Queues the deeds, and runs one round that meets the fault. Answers with a count of its strikes, which may yet rise. */
async function syncThrough (faultName, deeds) {
  const strikes = { count: 0 }
  const scene = { servers, handset, chance: createChance(1), strike () { strikes.count++ } }
  await NETWORK_FAULTS[faultName](scene, () => handset.performAll(deeds))
  await (await handset.open()).dispatch(syncOnce())
  return strikes
}

const onePunch = () => [deedsOf(crew).clockIn(crew.miners[0])]
const wholeShift = () => shiftOf(crew)

for (const [what, deedsToDo] of [['one punch', onePunch], ['a batch of a whole shift', wholeShift]]) {
  describe(`${what} is stored once`, () => {
    beforeEach(equipCrew)

    for (const faultName in NETWORK_FAULTS) {
      it(`when ${faultName}`, async () => {
        const deeds = deedsToDo()

        const strikes = await syncThrough(faultName, deeds)
        await handset.catchUp()

        expect(strikes.count).toBe(1)
        expect(await audit(servers.db, crew.site, deeds)).toEqual(ALL_WELL)
      })
    }
  })
}

describe('a connection that is cut', () => {
  beforeEach(equipCrew)

  it('in the middle of a batch stores none of it', async () => {
    await syncThrough('the connection is cut in the middle of an upload', wholeShift())

    expect(await countRecords(servers.db, crew.site)).toBe(0)
  })

  it('in the middle of the answer leaves pending all that the server has stored', async () => {
    await syncThrough('the connection is cut in the middle of its answer', crew.miners.map(deedsOf(crew).clockIn))

    expect(await countRecords(servers.db, crew.site)).toBe(20)
    expect((await handset.select(selectQueue)).map(({ state }) => state)).toEqual(Array(20).fill('pending'))
  })

  it('in the middle of the feed skips nothing', async () => {
    const other = createHandset(servers)
    await handset.handTo(crew.superintendent).then(handset.catchUp)
    await other.performAll(wholeShift()).then(other.catchUp)

    await syncThrough('the connection is cut in the middle of the feed', [])
    await handset.catchUp()

    expect(await findSkipped(servers.db, crew.site, handset)).toEqual([])
  })
})

describe('the audit', () => {
  beforeEach(equipCrew)

  async function auditThrough (mishap) {
    const deeds = onePunch()
    handset.mishaps.upload.push(mishap)
    await handset.performAll(deeds).then(handset.catchUp)
    return audit(servers.db, crew.site, deeds)
  }

  it('finds a punch lost if something answers for the server with the right id', async () => {
    const findings = await auditThrough(async (url, { body }) => new Response(body))

    expect(findings).toEqual({ ...ALL_WELL, lost: ['Miner A1 clocked in'] })
  })

  it('finds a punch doubled if its two tries have different ids', async () => {
    const withNewId = (body) => JSON.stringify({ ...JSON.parse(body), id: randomUUID() })

    const findings = await auditThrough((url, request) => servers.fetch(url, { ...request, body: withNewId(request.body) }))

    expect(findings).toEqual({ ...ALL_WELL, doubled: ['Miner A1 clocked in'] })
  })
})
