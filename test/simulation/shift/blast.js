// What the superintendent and the supervisors do at a call-out. They see who stands outside, and for the rest they
// have only the roll.

import { MINUTE, personIdOf, SECOND } from '@adit/rules'

import { Failure } from '../../../src/tools/Failure'
import { timeOf } from '../stage'
import { RATES } from './rates'
import { verdictOn } from './verdict'

const GIVES_UP_AT = timeOf('15:30')

async function undoSoon ({ chance, oracle, timeline }, handset, person, rollEntry) {
  const noteUndo = oracle.misTapped(person, { id: rollEntry.id, madeOn: handset })
  await timeline.wait(chance.span(2 * SECOND, 2 * MINUTE))
  await handset.undo(rollEntry)
  noteUndo()
}

/** Marks out those on one list who stand outside, and sends for the others. */
async function workList (shift, handset, callOut, list) {
  const { chance, oracle, people, meanwhile, sendFor } = shift
  const listedIds = (await handset.roll(callOut))[list].map(personIdOf)

  for (const person of people.filter((each) => listedIds.includes(personIdOf(each)))) {
    if (!oracle.isInside(person)) {
      const rollEntry = await handset.markOut(callOut, person)
      if (rollEntry) oracle.noted(person, { says: 'out', id: rollEntry.id, madeOn: handset })
    } else if (chance.of(RATES.misTap)) {
      const rollEntry = await handset.markOut(callOut, person)
      if (rollEntry) meanwhile(undoSoon(shift, handset, person, rollEntry))
    } else {
      sendFor(person)
    }
  }
}

async function addMissingNames ({ chance, oracle, people }, handset) {
  for (const person of people.filter(oracle.isInside)) {
    if (!await handset.offersSwitchToIn(person) || !chance.of(RATES.missingNameIsAdded)) continue
    const { id } = await handset.see(person, 'in', 'addedAtRoll')
    oracle.noted(person, { says: 'in', id, madeOn: handset })
  }
}

export async function helpAtTheRoll (shift, handset) {
  await shift.sometime('14:05', '14:25')
  const callOut = await handset.openCallOut()
  if (!callOut) return
  await addMissingNames(shift, handset)
  await workList(shift, handset, callOut, 'inside')
}

async function scanSomeSilentHandsets ({ chance, handsets, oracle }, handset) {
  const silent = await handset.silentHandsets()
  for (const other of handsets.filter(({ id }) => silent.some((each) => each.id === id))) {
    if (chance.of(RATES.silentHandsetIsScanned)) {
      for (const entry of await handset.scan(other)) oracle.scanned(handset, entry)
    }
  }
}

function judgeClear (shift, clear) {
  const inside = shift.people.filter(shift.oracle.isInside)
  shift.clears.push(inside.map((person) => ({ name: person.name, verdict: verdictOn(person, shift, clear) })))
}

/** True if the call-out is over. The superintendent is in a hurry, and heeds Unaccounted only when a clear is refused. */
async function tryToClear (shift, handset, callOut) {
  await handset.openConfirmation()
  await scanSomeSilentHandsets(shift, handset)
  await shift.timeline.wait(shift.chance.span(2 * SECOND, 30 * SECOND))
  try {
    await handset.clear(callOut, (shownHandsets) => judgeClear(shift, { handset, shownHandsets }))
    return true
  } catch (error) {
    if (!(error instanceof Failure)) throw error
    if (error.kind === 'rollNotEmpty') await workList(shift, handset, callOut, 'unaccounted')
    return error.kind === 'callOutEnded'
  }
}

/** Starts or joins a call-out, and works at it until it is over (true) or `endTime` has come (false). */
async function runCallOut (shift, handset, endTime) {
  const { chance, timeline } = shift
  const callOut = await handset.startCallOut()

  while (timeline.now() < endTime) {
    await timeline.wait(chance.between(2 * MINUTE, 7 * MINUTE))
    await workList(shift, handset, callOut, 'inside')
    const isClearEnabled = (await handset.roll(callOut)).inside.length === 0
    if (isClearEnabled && await tryToClear(shift, handset, callOut)) return true
  }
  return false
}

async function cancelOpenCallOut (handset) {
  const callOut = await handset.openCallOut()
  if (callOut) await handset.cancel(callOut)
}

async function postponeBlast (shift) {
  const { chance, sometime, S, spare } = shift
  const handset = chance.pick([S, spare])
  await sometime('10:58', '11:00')
  const callOut = await handset.startCallOut()
  await sometime('11:05', '11:15')
  await workList(shift, handset, callOut, 'inside')
  await cancelOpenCallOut(handset)
}

export async function superintend (shift) {
  const { chance, timeline, sometime, S, spare } = shift
  if (chance.of(RATES.blastIsPostponed)) await postponeBlast(shift)

  await timeline.until(timeOf('14:00'))
  const putsSDownAt = chance.of(RATES.movesToSpare) ? timeline.now() + chance.between(0, 15 * MINUTE) : GIVES_UP_AT
  const handset = await runCallOut(shift, S, putsSDownAt) ? S : spare
  if (handset === spare && !await runCallOut(shift, spare, GIVES_UP_AT)) await cancelOpenCallOut(spare)
  shift.endCallOut()

  await sometime('15:00', '15:50')
  await handset.reopen()

  // With no signal, the other handset may still show the call-out as running.
  await cancelOpenCallOut(handset === S ? spare : S)
}
