import { after, beforeEach, describe, it } from 'node:test'
import { finishedTrips, groupBy, HANDSET_KEEPS_MS, HOUR, standingsIn, toInstant } from '@adit/rules'
import { expect } from 'expect'
import fc from 'fast-check'

import { at, follow, followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { readUnderground } from './readRoll.js'
import { settleOldTrips } from './settle.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const superintendent = await signIn(mine.accounts.superintendentA)

let tunnel, make
async function moveToANewTunnel () {
  tunnel = await mine.addTunnel()
  make = recordsFor(mine, { tunnel })
}
beforeEach(moveToANewTunnel)

const lastWeek = (time) => at(time, { daysAgo: 7 })
const clock = (direction, instant) => store(supervisor, 'punches', make.punch({ direction, at: instant }))

async function settledShift () {
  const punches = [await clock('in', lastWeek('05:50')), await clock('out', lastWeek('15:00'))]
  await settleOldTrips(db)
  return punches
}

const punchesForANewHandset = async () =>
  (await follow(superintendent)()).recordsAt('punches').filter(({ tunnelId }) => tunnelId === tunnel.id)

async function listOfAna () {
  const roll = await readUnderground(db, tunnel.id)
  return Object.keys(roll).find((list) => roll[list].length > 0) ?? null
}

describe('a new handset', () => {
  it('is not sent a shift that ended last week', async () => {
    await settledShift()

    expect(await punchesForANewHandset()).toEqual([])
  })

  it('is sent a shift that ended today', async () => {
    await Promise.all([clock('in', at('05:50')), clock('out', at('15:00'))])
    await settleOldTrips(db)

    expect(await punchesForANewHandset()).toHaveLength(2)
  })

  it('is sent an In of a year ago that nothing has closed', async () => {
    const entry = await clock('in', at('05:50', { daysAgo: 365 }))
    await settleOldTrips(db)

    expect(await punchesForANewHandset()).toEqual([entry])
  })
})

describe('a visitor\'s trip of last week', () => {
  async function visitUnderground () {
    const gate = await signIn(mine.accounts.gate)
    const visit = await store(gate, 'visits', make.visit({ inAt: lastWeek('09:00'), expectedOutAt: lastWeek('17:00') }))
    const see = (time) =>
      store(supervisor, 'sightings', make.sighting({ employeeId: null, visitId: visit.id, at: lastWeek(time) }))
    const sighting = await see('11:00')
    await store(gate, 'visits', { ...visit, outAt: lastWeek('16:00') })
    return { visit, sighting, see }
  }

  it('is settled by housekeeping, with no news to the handsets that have it', async () => {
    const { sighting } = await visitUnderground()
    const readOn = await followFromNow(superintendent)
    await settleOldTrips(db)

    expect((await follow(superintendent)()).idsAt('sightings')).not.toContain(sighting.id)
    expect((await readOn()).idsAt('sightings')).toEqual([])
  })

  it('is sent again with its sign-out when another sighting comes late', async () => {
    const { visit, see } = await visitUnderground()
    const readOn = await followFromNow(superintendent)
    await see('13:00')

    expect((await readOn()).idsAt('visits')).toEqual([visit.id])
  })
})

describe('a settled shift', () => {
  it('still closes an In of that morning which comes late', async () => {
    await settledShift()
    await clock('in', lastWeek('06:30'))

    expect(await listOfAna()).toBe(null)
  })

  it('is sent again with the late In, so that handsets agree with the server', async () => {
    const [, exit] = await settledShift()
    const readOn = await followFromNow(superintendent)
    await clock('in', lastWeek('06:30'))

    expect((await readOn()).idsAt('punches')).toContain(exit.id)
  })

  it('is not sent again for a late shift of the day before', async () => {
    const [entry] = await settledShift()
    const readOn = await followFromNow(superintendent)
    const dayBefore = (direction, time) =>
      ({ route: 'punches', record: make.punch({ direction, at: at(time, { daysAgo: 8 }) }) })
    await supervisor.post('/batch', { items: [dayBefore('in', '05:50'), dayBefore('out', '15:00')] })

    expect((await readOn()).idsAt('punches')).not.toContain(entry.id)
  })

  it('is sent again whole with a copy of its In', async () => {
    const [entry, exit] = await settledShift()
    const readOn = await followFromNow(superintendent)
    await store(supervisor, 'punches', entry)

    expect((await readOn()).idsAt('punches')).toContain(exit.id)
  })

  it('is opened again when the time of its Out is put in doubt', async () => {
    const [, exit] = await settledShift()
    await store(supervisor, 'punches', { ...exit, timeInDoubt: true })

    expect(await listOfAna()).toBe('unaccounted')
  })

  it('still contests a clear of that afternoon which comes late', async () => {
    await settledShift()
    const clear = make.callOut({ startedAt: lastWeek('14:00'), state: 'cleared', clearedAt: lastWeek('14:25') })

    expect((await store(superintendent, 'call-outs', clear)).contested).toBe(true)
  })
})

describe('the clears of last week', () => {
  function clearOf (daysAgo) {
    const [startedAt, clearedAt, reopenedAt] = ['14:00', '14:25', '16:00'].map((time) => at(time, { daysAgo }))
    return store(superintendent, 'call-outs', make.callOut({ startedAt, state: 'cleared', clearedAt, reopenedAt }))
  }
  const isContested = async ({ id }) => (await superintendent.get(`/call-outs/${id}/roll`)).body.callOut.contested

  it('are contested by a settled trip that ended days later', async () => {
    await clock('in', lastWeek('05:50'))
    await store(supervisor, 'sightings', make.sighting({ direction: 'out', at: at('15:00', { daysAgo: 3 }) }))

    expect(await isContested(await clearOf(7))).toBe(true)
  })

  it('are contested by a backlog only on the day that it has someone inside', async () => {
    const clears = [await clearOf(7), await clearOf(6), await clearOf(5)]
    const shiftUntil = (end, daysAgo) => [['in', '05:50'], ['out', end]]
      .map(([direction, time]) => ({ route: 'punches', record: make.punch({ direction, at: at(time, { daysAgo }) }) }))
    await supervisor.post('/batch', {
      items: [...shiftUntil('13:00', 7), ...shiftUntil('15:00', 6), ...shiftUntil('13:00', 5)]
    })

    expect(await Promise.all(clears.map(isContested))).toEqual([false, true, false])
  })
})

describe('whatever days of punches arrive, in whatever order', () => {
  const anyPunches = fc.uniqueArray(
    fc.record({ direction: fc.constantFrom('in', 'out'), hoursAgo: fc.integer({ min: 1, max: 100 }), batch: fc.nat(4) }),
    { minLength: 3, maxLength: 10, selector: ({ hoursAgo }) => hoursAgo }
  )
  const itemOf = ({ direction, hoursAgo }) =>
    ({ route: 'punches', record: make.punch({ direction, at: toInstant(Date.parse(at('23:00')) - hoursAgo * HOUR) }) })
  const listFrom = (punches) =>
    standingsIn(tunnel.id, punches.map((record) => ({ route: 'punches', record })))[0]?.list ?? null

  async function upload (punches) {
    const { body } = await supervisor.post('/batch', { items: punches.map(itemOf) })
    return body.results.map((result) => result.body)
  }

  it('the server and a new handset both have the roll that all the punches give', async () => {
    await fc.assert(fc.asyncProperty(anyPunches, async (punches) => {
      await moveToANewTunnel()
      const stored = []
      for (const together of groupBy(punches, ({ batch }) => batch).values()) stored.push(...await upload(together))

      expect([await listOfAna(), listFrom(await punchesForANewHandset())]).toEqual([listFrom(stored), listFrom(stored)])
    }), { seed: 2027, numRuns: 25 })
  })

  function pruned (punches) {
    const held = punches.map((record) => ({ route: 'punches', record }))
    const trips = finishedTrips(tunnel.id, held, Date.now() - HANDSET_KEEPS_MS)
    return punches.filter(({ id }) => !trips.some(({ ids }) => ids.includes(id)))
  }

  it('so has a handset that follows the feed, and drops each trip as soon as it may', async () => {
    const readOn = await followFromNow(superintendent)

    await fc.assert(fc.asyncProperty(anyPunches, async (punches) => {
      await moveToANewTunnel()
      const stored = []
      let held = []
      for (const together of groupBy(punches, ({ batch }) => batch).values()) {
        stored.push(...await upload(together))
        const news = await readOn()
        held = [...pruned(held).filter(({ id }) => !news.idsAt('punches').includes(id)), ...news.recordsAt('punches')]

        expect(listFrom(held)).toBe(listFrom(stored))
      }
    }), { seed: 2027, numRuns: 25 })
  })
})
