import { after, before, describe, it } from 'node:test'
import { DAY, HOUR } from '@adit/rules'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { selectQueue } from '../../src/store/records'
import { selectOpenCallOut, selectUndergroundCount } from '../../src/store/roll'
import { cursorMoved, syncOnce } from '../../src/store/sync'
import { startClockedServer } from '../support/clockedServer.mjs'
import { ALL_WELL, audit, findSkipped } from './stage/audit'
import { backUp, restoreAfresh, restoreInPlace } from './stage/backups'
import { hireCrew, openSite } from './stage/crews'
import { createHandset } from './stage/handset'
import { deedsOf, shiftOf } from './stage/shift'

let server, crew, does, handset, other, backup
let time = Date.now()
const now = () => time++

before(async () => { server = await startClockedServer(now) })
after(() => server.stop())

async function equipCrew () {
  crew = await hireCrew(server, await openSite(server), { size: 4 })
  does = deedsOf(crew)
  handset = createHandset(server, { now })
  other = createHandset(server, { now })
  for (const user of [crew.gateOfficer, crew.supervisor, crew.superintendent]) {
    for (const each of [handset, other]) await each.handTo(user)
  }
}

async function equipCrewAndBackUp () {
  await equipCrew()
  backup = await backUp(server.databaseUrl)
}

async function upload (from, ...deeds) {
  await from.performAll(deeds)
  await from.catchUp()
  return deeds
}

const restore = () => restoreInPlace(server.databaseUrl, backup)
const auditOf = (deeds) => audit(server.db, crew.site, deeds)
const dispatchOn = async (from, action) => (await from.open()).dispatch(action)
const bySuperintendent = (deed) => ({ ...deed, by: crew.superintendent })

describe('when a database is restored in the middle of a call-out', () => {
  let deeds

  before(async () => {
    await equipCrewAndBackUp()
    deeds = await upload(handset, ...crew.miners.map(does.clockIn).map(bySuperintendent), does.startCallOut())
    await other.catchUp()
    deeds.push(...await upload(other, does.markOut(crew.miners[0])))

    await restore()
    await dispatchOn(other, syncOnce())
    await dispatchOn(other, syncOnce())
  })

  it('a handset that syncs before the one that started it keeps the call-out and its roll', async () => {
    expect(await other.select(selectOpenCallOut, crew.tunnel.id)).toBeDefined()
    expect(await other.select(selectUndergroundCount, crew.tunnel.id)).toBe(3)
  })

  it('its mark-out fails until the call-out is back, and then goes through with nobody\'s help', async () => {
    expect(await other.select(selectQueue)).toMatchObject([{ route: 'roll-entries', state: 'failed' }])

    await handset.catchUp()
    await other.catchUp()

    expect(await auditOf(deeds)).toEqual(ALL_WELL)
  })
})

it('keeps a sign-out at one gate that reaches a restored database before the sign-in at the other', async () => {
  await equipCrewAndBackUp()
  const [host] = crew.miners
  const admission = await upload(handset, does.admitGuest(host))
  await other.handTo(crew.gateOfficer).then(other.catchUp)
  const farewell = await upload(other, does.seeGuestOff(host))

  await restore()
  await dispatchOn(other, syncOnce())
  await other.handTo(crew.gateOfficer)
  await dispatchOn(other, syncOnce())
  await handset.catchUp()
  await other.catchUp()

  expect(await auditOf([...admission, ...farewell])).toEqual(ALL_WELL)
})

describe('a trip that two handsets uploaded three days late, and have since dropped', () => {
  let deeds

  before(async () => {
    await equipCrewAndBackUp()
    deeds = [does.clockIn(crew.miners[0]), does.clockOut(crew.miners[0])].map(bySuperintendent)
    await handset.perform(deeds[0])
    time += 8 * HOUR
    await other.perform(deeds[1])
    time += 3 * DAY
    for (const each of [handset, other]) await each.catchUp()
    time += 2 * HOUR
    for (const each of [handset, other]) await each.catchUp()
  })

  it('puts nobody back on a roll when they send it again to a database that lost nothing', async () => {
    // Handsets cannot tell this, or a restart of PostgreSQL, from a restore.
    await server.db.rows(sql`vacuum full punches`)

    await handset.catchUp()

    expect(await handset.select(selectUndergroundCount, crew.tunnel.id)).toBe(0)
  })

  it('comes back after a restore', async () => {
    await restore()

    for (const each of [handset, other]) await each.catchUp()

    expect(await auditOf(deeds)).toEqual(ALL_WELL)
  })
})

it('does not leave a handset waiting at a cursor whose transactions the database has not reached', async () => {
  await equipCrew()
  await handset.catchUp()
  const cursor = JSON.parse(Buffer.from(await handset.select(({ sync }) => sync.cursor), 'base64url'))
  const fromTheFuture = JSON.stringify({ ...cursor, from: '9000000000:9000000000:' })
  await dispatchOn(handset, cursorMoved(Buffer.from(fromTheFuture).toString('base64url')))

  await upload(other, does.clockIn(crew.miners[0]))
  await handset.catchUp()

  expect(await findSkipped(server.db, crew.site, handset)).toEqual([])
})

// The second comes last, because a new database no longer reads the test's clock.
for (const [how, restoreThus] of [['over itself', restoreInPlace], ['into a new database', restoreAfresh]]) {
  describe(`when a backup from before a whole shift is restored ${how}`, () => {
    let deeds

    before(async () => {
      await equipCrewAndBackUp()
      deeds = await upload(handset, ...shiftOf(crew))
      await other.catchUp()
      await restoreThus(server.databaseUrl, backup)
    })

    it('the audit finds all of the shift lost', async () => {
      expect((await auditOf(deeds)).lost).toHaveLength(deeds.flatMap(({ facts }) => facts).length)
    })

    it('its handset sends it again, and it is stored once', async () => {
      await handset.catchUp()

      expect(await auditOf(deeds)).toEqual(ALL_WELL)
    })

    it('a handset with a cursor from after the backup gets what is written next', async () => {
      await upload(handset, does.seeGoingIn(crew.miners[1]))

      await other.catchUp()

      expect(await findSkipped(server.db, crew.site, other)).toEqual([])
    })
  })
}
