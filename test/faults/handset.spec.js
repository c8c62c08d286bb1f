import { after, before, describe, it } from 'node:test'
import { DAY, HOUR } from '@adit/rules'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { selectQueue } from '../../src/store/records'
import { selectUndergroundCount } from '../../src/store/roll'
import { selectWhySessionEnded } from '../../src/store/session'
import { chooseServer, selectNewUnreadableCount, syncOnce } from '../../src/store/sync'
import { startClockedServer } from '../support/clockedServer.mjs'
import { ALL_WELL, audit } from './stage/audit'
import { hireCrew, openSite } from './stage/crews'
import { failWrite } from './stage/faults'
import { createHandset } from './stage/handset'
import { deedsOf, shiftOf } from './stage/shift'

let server, crew, handset, deeds
let time = Date.now()
const now = () => time++

before(async () => { server = await startClockedServer(now) })
after(() => server.stop())

async function equipCrew (size) {
  crew = await hireCrew(server, await openSite(server), { size })
  handset = createHandset(server, { now })
}

async function queueWholeShift () {
  await equipCrew(2)
  deeds = shiftOf(crew)
  await handset.performAll(deeds)
}

async function auditAfterSync () {
  await handset.catchUp()
  return audit(server.db, crew.site, deeds)
}

const dispatch = async (action) => (await handset.open()).dispatch(action)

describe('each deed of a waiting shift reaches the server once', () => {
  it('when the disk is too full to note that it was uploaded, and the app restarts', async () => {
    await queueWholeShift()
    handset.mishaps.write.push(...Array(1000).fill(failWrite))

    await handset.catchUp()
    handset.kill()

    expect(await handset.select(selectQueue)).not.toEqual([])
    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('and a deed that a full disk refused never does', async () => {
    await queueWholeShift()
    handset.mishaps.write.push(...Array(1000).fill(failWrite))

    await expect(dispatch(deedsOf(crew).seeGoingIn(crew.miners[1]).action)).rejects.toMatchObject({ kind: 'notSaved' })
    handset.mishaps.write.length = 0

    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('when each entry of storage in turn is corrupt at a start', async () => {
    await queueWholeShift()
    const { entries } = handset.world
    const keys = Object.keys(entries).filter((key) => !key.startsWith('spare/'))

    for (const key of keys) {
      handset.kill()
      entries[key] = entries[key].slice(0, -1)
      await handset.open()
    }

    expect(await handset.select(selectNewUnreadableCount)).toBe(keys.length)
    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('when the session is revoked', async () => {
    await queueWholeShift()

    await server.db.rows(sql`delete from sessions where account_id = ${crew.superintendent.id}`)
    await dispatch(syncOnce())

    expect(await handset.select(selectWhySessionEnded)).toBe('revoked')
    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('when the handset is revoked, and later restored', async () => {
    await queueWholeShift()
    const setRevoked = (at) =>
      server.db.rows(sql`update handsets set revoked_at = ${at} where last_account_id = ${crew.superintendent.id}`)

    await setRevoked(sql`now()`)
    await dispatch(syncOnce())
    handset.kill()
    await setRevoked(null)

    expect(await handset.select(selectWhySessionEnded)).toBe('handsetRevoked')
    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('when someone with none of the rights signs in and uploads it', async () => {
    await queueWholeShift()

    await handset.handTo(server.mine.accounts.employee)

    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('when someone tries to change the server address', async () => {
    await queueWholeShift()

    await expect(dispatch(chooseServer('https://other.test'))).rejects.toMatchObject({ kind: 'queueNotEmpty' })
    handset.kill()

    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })
})

it('stores the entries of a supervisor who was disabled while they waited', async () => {
  await equipCrew(5)
  deeds = crew.miners.map(deedsOf(crew).clockIn)
  await handset.handTo(crew.supervisor).then(handset.catchUp)
  await handset.performAll(deeds)

  await server.db.rows(sql`update accounts set disabled = true where id = ${crew.supervisor.id}`)
  await handset.handTo(crew.superintendent)

  expect(await auditAfterSync()).toEqual(ALL_WELL)
})

describe('after seven days with no signal and over 5,000 punches', () => {
  before(async () => {
    await equipCrew(360)
    await handset.handTo(crew.supervisor)
    handset.world.setFlightMode(true)

    const { clockIn, clockOut } = deedsOf(crew)
    const halfDays = Array(7).fill([crew.miners.map(clockIn), crew.miners.map(clockOut)]).flat()
    for (const halfDay of halfDays) {
      await handset.performAll(halfDay)
      time += DAY / 2
    }
    deeds = halfDays.flat()
    time += HOUR
    handset.kill()
  })

  it('the session has ended, and the queue is whole', async () => {
    expect(await handset.select(selectWhySessionEnded)).toBe('expired')
    expect(await handset.select(selectQueue)).toHaveLength(5040)
  })

  it('each reaches the server once', async () => {
    handset.world.setFlightMode(false)

    expect(await auditAfterSync()).toEqual(ALL_WELL)
  })

  it('nobody is left on the roll by what the handset drops on the way', async () => {
    await handset.catchUp()

    expect(await handset.select(selectUndergroundCount, crew.tunnel.id)).toBe(0)
  })
})

it('finds a punch lost if storage claims a write that it did not make', async () => {
  await equipCrew(1)
  await handset.handTo(crew.supervisor)
  deeds = crew.miners.map(deedsOf(crew).clockIn)

  handset.mishaps.write.push(...Array(5).fill(async () => {}))
  await handset.performAll(deeds)
  handset.kill()

  expect(await auditAfterSync()).toEqual({ ...ALL_WELL, lost: ['Miner A1 clocked in'] })
})
