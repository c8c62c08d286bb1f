import { EventEmitter, once } from 'node:events'

import { AT_THE_PORTAL } from '../../fakeServer/cannedMine'
import { play, timeOf } from '../stage'
import { aftermathOf } from './aftermath'
import { helpAtTheRoll, superintend } from './blast'
import { sufferMishaps } from './mishaps'
import { createOracle } from './oracle'
import { visit, workShift } from './people'
import { cross } from './portal'
import { RATES } from './rates'

/** What everyone in one shift shares, besides the stage. */
function createShift (stage) {
  const { chance, timeline, server, H1, H2, S, spare } = stage
  const handsets = [H1, H2, S, spare]
  const calls = new EventEmitter()
  const loose = []

  return {
    ...stage,
    handsets,
    people: [...server.mine.miners],
    oracle: createOracle(timeline.now),
    gpsFixes: new Map(handsets.map((handset) => [handset, AT_THE_PORTAL])),
    clears: [],

    sometime: (from, to) => timeline.until(chance.between(timeOf(from), timeOf(to))),
    sendFor: (person) => calls.emit(person.name),
    sentFor: (person) => once(calls, person.name),
    endCallOut: () => calls.emit('over'),
    callOutIsOver: once(calls, 'over'),

    /** For what nobody waits for, but the shift must see out. */
    meanwhile: (doing) => loose.push(doing),
    seeOut: () => Promise.all(loose)
  }
}

/** Plays the shift that follows from `seed`. Each of its `clears` lists who was really inside, as { name, verdict }. */
export const runShift = (server, seed) => play(server, async (stage) => {
  const shift = createShift(stage)
  const { chance, clears, handsets, oracle, people, H1, H2 } = shift

  for (const handset of handsets) {
    handset.link.onAnswer = ({ changes = [] }) => changes.forEach(({ record }) => oracle.downloaded(handset, record))
  }

  await Promise.all([
    ...handsets.map((handset) => sufferMishaps(shift, handset)),
    ...people.map((miner) => workShift(shift, miner)),
    chance.of(RATES.hasVisitor) && visit(shift),
    helpAtTheRoll(shift, H1),
    helpAtTheRoll(shift, H2),
    superintend(shift)
  ])

  // Two go back to work, so that the rolls to be compared are not empty.
  for (const miner of people.slice(0, 2)) await cross(shift, miner, 'in')
  await shift.seeOut()

  return { seed, clears, ...await aftermathOf(shift) }
}, seed)
