import { groupBy } from '@adit/rules'

import { slicesOf } from '../../../server/slicesOf.js'
import { createChance } from '../../simulation/stage/chance'
import { ALL_WELL, audit, countRecords, findSkipped } from './audit'
import { hireCrew, openSite } from './crews'
import { HANDSET_FAULTS, NETWORK_FAULTS, SERVER_FAULTS } from './faults'
import { createHandset } from './handset'
import { shiftOf } from './shift'

const FAULTS = { ...HANDSET_FAULTS, ...NETWORK_FAULTS, ...SERVER_FAULTS }

export const FAULT_NAMES = Object.keys(FAULTS)
const DECKS = [Object.keys({ ...HANDSET_FAULTS, ...SERVER_FAULTS }), Object.keys(NETWORK_FAULTS)]
export const NO_FINDINGS = { ...ALL_WELL, skippedByFeed: [] }

/** Deals every card once, in any order, before it deals any again. */
function createDealer (cards, chance) {
  let left = []
  return () => {
    if (left.length === 0) left = [...cards]
    return left.splice(chance.between(0, left.length - 1), 1)[0]
  }
}

async function workShift ({ servers, handset, stretches, struck }) {
  for (const { deeds, faultNames, chance } of stretches) {
    const work = () => handset.performAll(deeds)
    const sceneFor = (name) => ({ servers, handset, user: deeds[0].by, chance, strike () { struck.push(name) } })
    await faultNames.reduceRight((inner, name) => () => FAULTS[name](sceneFor(name), inner), work)()
    if (chance.of(0.7)) await handset.catchUp()
  }
}

/**
 * Some crews work a shift at once, each on a handset of its own. Every stretch of deeds meets a fault from each deck.
 * The seed settles which fault meets which stretch. Where in a request it lands is up to the processes.
 */
export async function runShifts (servers, { seed, crewCount, crewSize, stretchLength }) {
  const chance = createChance(seed)
  const dealers = DECKS.map((deck) => createDealer(deck, chance))
  const planStretch = (deeds) =>
    ({ deeds, faultNames: dealers.map((deal) => deal()), chance: createChance(chance.between(0, 2 ** 30)) })

  const site = await openSite(servers)
  const struck = []
  const shifts = []
  try {
    for (const name of 'ABCDEFGH'.slice(0, crewCount)) {
      const crew = await hireCrew(servers, site, { name, size: crewSize })
      const handset = createHandset(servers, { syncsByItself: true })
      const deeds = shiftOf(crew)
      const stretches = [...groupBy(deeds, ({ by }) => by).values()].flatMap((own) => [...slicesOf(own, stretchLength)])
      shifts.push({ servers, handset, deeds, stretches: stretches.map(planStretch), struck })
      // A restored database takes a handset's records only from those whom it knows to have used that handset.
      for (const user of [crew.superintendent, crew.supervisor, crew.gateOfficer]) await handset.handTo(user)
    }

    await Promise.all(shifts.map(workShift))
    for (const { handset, deeds } of shifts) await handset.handTo(deeds.at(-1).by)
    // The first pass may still bring uploads that the others have to read.
    for (const { handset } of [...shifts, ...shifts]) await handset.catchUp()

    const findings = await audit(servers.db, site, shifts.flatMap(({ deeds }) => deeds))
    const skipped = await Promise.all(shifts.map(({ handset }) => findSkipped(servers.db, site, handset)))
    const recordCount = await countRecords(servers.db, site)
    return { findings: { ...findings, skippedByFeed: skipped.flat() }, struck, recordCount }
  } finally {
    for (const { handset } of shifts) handset.kill()
  }
}
