import { LONGEST_SHIFT_MS } from '@adit/rules'

import { insNotLeft } from './pairShifts.js'

const NOTHING_TO_DECIDE = ['stillIn', 'undone', 'setAside']

function problemsInShift (clocking, shift, isOnLeave) {
  const problems = []
  if (shift.ins.length > 1 && insNotLeft(shift).includes(clocking)) problems.push('moved')
  if (clocking === shift.start && isOnLeave(clocking.time)) problems.push('onLeave')
  return problems
}

function whyInNoShift (clocking, openIns, now) {
  if (clocking.leftOut) return clocking.leftOut
  if (clocking.direction === 'out') return 'noIn'
  return openIns.includes(clocking) && now - clocking.time < LONGEST_SHIFT_MS ? 'stillIn' : 'noOut'
}

/** What is wrong with a clocking, as keys of PROBLEMS in words.js. `pairing` comes from pairShifts. */
export function problemsOf (clocking, pairing, { now, isOnLeave }) {
  if (NOTHING_TO_DECIDE.includes(clocking.leftOut)) return [clocking.leftOut]

  const shift = pairing.shiftOf.get(clocking)
  const isVouchedFor = Boolean(clocking.correction)
  if (shift) return isVouchedFor ? [] : [...problemsInShift(clocking, shift, isOnLeave), ...clocking.doubts]

  // A repeat of a clocking that is in no shift shares its exception.
  const unpaired = pairing.originalOf.has(clocking) ? [] : [whyInNoShift(clocking, pairing.openIns, now)]
  return isVouchedFor ? unpaired : [...unpaired, ...clocking.doubts]
}

export const needsDecision = (problems) => problems.some((problem) => !NOTHING_TO_DECIDE.includes(problem))
