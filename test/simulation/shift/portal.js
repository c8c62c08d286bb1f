// What happens on Clock when someone passes the portal.

import { MINUTE } from '@adit/rules'

import { selectRecordsOfPerson } from '../../../src/store/records'
import { AT_THE_PORTAL } from '../../fakeServer/cannedMine'
import { RATES } from './rates'

async function see (handset, person, direction, reason) {
  const { id } = await handset.see(person, direction, reason)
  return { says: direction, id, madeOn: handset }
}

// "Already clocked" may have made a sighting in place of the punch. Either way, this handset has been told.
async function clockIn ({ gpsFixes }, handset, miner) {
  const { punch, time } = await handset.clock(miner, 'in', gpsFixes.get(handset))
  const sightings = await handset.select(selectRecordsOfPerson, 'sightings', miner.employeeId)
  const record = punch ?? sightings.find(({ at }) => Date.parse(at) === time)
  return [{ says: 'in', id: record?.id, madeOn: handset }]
}

async function clockOut ({ chance, gpsFixes }, handset, miner, { isComingOut }) {
  const outcome = await handset.clock(miner, 'out', gpsFixes.get(handset))
  const { punch } = outcome
  const notes = []

  // An Out that GPS refused does not say that anyone came out.
  if (punch && (punch.geoStatus === 'accepted' || !isComingOut)) {
    notes.push({ says: 'out', isPunch: true, wasWarned: punch.withoutOpenIn, id: punch.id, madeOn: handset })
  }
  if (isComingOut && await handset.offersSeenOut(outcome) && !chance.of(RATES.ignoresOffer)) {
    notes.push(await see(handset, miner, 'out', 'outRefused'))
  }
  return notes
}

async function directionOnScreen ({ chance }, handset, person, direction) {
  if (direction === 'out' || !chance.of(RATES.directionLeftOnOut)) return direction
  return await handset.offersSwitchToIn(person) && !chance.of(RATES.ignoresOffer) ? 'in' : 'out'
}

async function recordCrossing (shift, person, direction) {
  const { chance, H1, H2, S } = shift
  if (chance.of(direction === 'in' ? RATES.goesInUnrecorded : RATES.comesOutUnrecorded)) return []

  const handset = chance.pick([H1, H1, H2, H2, S])
  const shown = await directionOnScreen(shift, handset, person, direction)
  if (person.visitId) return [await see(handset, person, shown, 'visitor')]
  if (chance.of(RATES.faceNotRecognised)) return [await see(handset, person, shown, 'notRecognised')]
  if (shown === 'in') return clockIn(shift, handset, person)
  return clockOut(shift, handset, person, { isComingOut: direction === 'out' })
}

/** Someone who came out with no accepted punch asks for one later, since their wage depends on it. */
async function tryOutAgain (shift, miner) {
  const { chance, gpsFixes, oracle, timeline, H1, H2 } = shift
  const crossings = oracle.crossingsOf(miner)
  const handset = chance.pick([H1, H2])
  await timeline.wait(chance.span(MINUTE, 20 * MINUTE))
  if (oracle.crossingsOf(miner) !== crossings || gpsFixes.get(handset) !== AT_THE_PORTAL) return

  for (const note of await clockOut(shift, handset, miner, { isComingOut: true })) oracle.noted(miner, note)
}

export async function cross (shift, person, direction) {
  const { chance, oracle, meanwhile } = shift
  const notes = await recordCrossing(shift, person, direction)
  oracle.crossed(person, direction)
  for (const note of notes) oracle.noted(person, note)

  const lacksOutPunch = direction === 'out' && person.employeeId && !notes.some(({ isPunch }) => isPunch)
  if (lacksOutPunch && chance.of(RATES.triesOutAgainLater)) meanwhile(tryOutAgain(shift, person))
}
