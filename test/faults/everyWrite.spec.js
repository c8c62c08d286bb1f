import { after, before, describe, it } from 'node:test'
import { install } from '@sinonjs/fake-timers'
import { expect } from 'expect'
import pLimit from 'p-limit'

import { selectRecords } from '../../src/store/records'
import { startClockedServer } from '../support/clockedServer.mjs'
import { ALL_WELL, audit, findMarkOutsWithoutPunch } from './stage/audit'
import { hireCrew, openSite } from './stage/crews'
import { failWrite, soundWrite, WRITE_MISHAPS } from './stage/faults'
import { createHandset } from './stage/handset'
import { shiftOf } from './stage/shift'

const DEEDS_BETWEEN_SYNCS = 6
const MORE_WRITES_THAN_A_SHIFT = 1000

const START = Date.now()
const now = () => START

let server, intervals

// Every shift must make the same writes. So time stands still, and what the store would write on an interval is written
// before each request instead.
before(async () => {
  server = await startClockedServer(now)
  intervals = install({ toFake: ['setInterval', 'clearInterval'] })
})

after(() => {
  intervals.uninstall()
  return server.stop()
})

async function findMarkOutsAlone (handset, site) {
  const markOuts = await handset.select(selectRecords, 'roll-entries')
  if (markOuts.length === 0) return []
  const punches = await handset.select(selectRecords, 'punches')
  const onHandset = markOuts.filter(({ id }) => !punches.some(({ rollEntryId }) => rollEntryId === id))
  return [...onHandset, ...await findMarkOutsWithoutPunch(server.db, site)]
}

/** Works a whole shift. `writeFor` is given the handset and each write's number, and answers with what stands in for it. */
async function workShift (writeFor) {
  const crew = await hireCrew(server, await openSite(server), { size: 2 })
  const handset = createHandset(server, { now, writesBeforeEachRequest: true })
  let writeCount = 0
  handset.mishaps.write = Array(MORE_WRITES_THAN_A_SHIFT).fill((...write) => writeFor(handset, ++writeCount)(...write))

  const deeds = shiftOf(crew)
  for (const [index, deed] of deeds.entries()) {
    await handset.perform(deed)
    if ((index + 1) % DEEDS_BETWEEN_SYNCS === 0) await handset.catchUp()

    const markOutsWithoutPunch = await findMarkOutsAlone(handset, crew.site)
    if (markOutsWithoutPunch.length > 0) return { findings: { markOutsWithoutPunch } }
  }
  await handset.catchUp()

  return { writeCount, findings: await audit(server.db, crew.site, deeds) }
}

describe('each saved deed is stored once, and no mark-out lacks its punch, when at each write of a shift in turn', () => {
  for (const [name, mishapFor] of Object.entries(WRITE_MISHAPS)) {
    it(name, async (t) => {
      const { writeCount } = await workShift(() => soundWrite)
      const numbers = Array.from({ length: writeCount }, (_, index) => index + 1)
      t.diagnostic(`The shift has ${writeCount} writes.`)
      const fewAtOnce = pLimit(4)

      const outcomes = await Promise.all(numbers.map((number) => fewAtOnce(async () => {
        const shift = await workShift((handset, each) => each === number ? mishapFor(handset) : soundWrite)
        return { number, hasStruck: shift.writeCount >= number, ...shift.findings }
      })))

      expect(outcomes).toEqual(numbers.map((number) => ({ number, hasStruck: true, ...ALL_WELL })))
    })
  }
})

it('finds a mark-out without its punch if storage keeps half of a write', async () => {
  const tearMarkOut = (handset) => async (entries, write) => {
    if (!Object.keys(entries).some((key) => key.includes('roll-entries'))) return write(entries)
    await write(Object.fromEntries(Object.entries(entries).filter(([key]) => !key.includes('punches'))))
    handset.kill()
    return failWrite()
  }

  const { findings } = await workShift(tearMarkOut)

  expect(findings.markOutsWithoutPunch).toHaveLength(1)
})
