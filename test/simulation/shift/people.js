// Where people really go. None of them looks at a roll.

import { HOUR, MINUTE, SECOND } from '@adit/rules'

import { cross } from './portal'
import { RATES } from './rates'

async function stepOutside (shift, person, longestMs) {
  await cross(shift, person, 'out')
  await shift.timeline.wait(shift.chance.span(20 * SECOND, longestMs))
  await cross(shift, person, 'in')
}

/** Whoever misses the siren stays inside until the call-out is over, unless someone is sent for them. */
async function answerTheSiren (shift, person) {
  const { chance, timeline, sometime, sentFor, callOutIsOver } = shift
  if (chance.of(RATES.missesTheSiren)) {
    await Promise.race([sentFor(person), callOutIsOver])
    await timeline.wait(chance.between(2 * MINUTE, 6 * MINUTE))
  } else {
    await sometime('14:01', '14:15')
  }
}

export async function workShift (shift, miner) {
  const { chance, timeline, sometime } = shift

  if (chance.of(RATES.arrivesDuringCallOut)) {
    await sometime('13:50', '14:20')
    await cross(shift, miner, 'in')
    await timeline.wait(chance.between(5 * MINUTE, 20 * MINUTE))
  } else {
    await sometime('05:48', '05:50')
    await cross(shift, miner, 'in')
    if (chance.of(RATES.takesABreak)) {
      await sometime('11:00', '11:10')
      await stepOutside(shift, miner, HOUR)
    }
    await (chance.of(RATES.leavesEarly) ? sometime('13:30', '14:00') : answerTheSiren(shift, miner))
  }

  while (chance.of(RATES.goesBackIn)) {
    await stepOutside(shift, miner, 15 * MINUTE)
    await timeline.wait(chance.span(30 * SECOND, 30 * MINUTE))
  }
  await cross(shift, miner, 'out')
}

export async function visit (shift) {
  const { timeline, sometime, people, startGate } = shift
  await sometime('10:00', '10:30')
  const gate = await startGate()
  const visitor = await gate.signVisitorIn('Vera Lund')
  people.push(visitor)
  await gate.kill()

  await sometime('10:40', '13:00')
  await cross(shift, visitor, 'in')
  await (shift.chance.of(0.5) ? sometime('13:10', '13:50') : answerTheSiren(shift, visitor))
  await cross(shift, visitor, 'out')

  await timeline.wait(5 * MINUTE)
  await gate.signVisitorOut(visitor)
  await gate.kill()
}
