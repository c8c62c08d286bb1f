// How one person's clockings become shifts. docs/timesheets.md says the same in words.

import { LONGEST_SHIFT_MS, MINUTE, REPEAT_WINDOW_MS } from '@adit/rules'

const fitsOneShift = (start, clocking) => clocking.time - start.time < LONGEST_SHIFT_MS

// Wider than the handset's "Already clocked", which a mark-out, a sighting or a correction never causes.
const saysTheSame = (clocking, other) =>
  other?.direction === clocking.direction &&
  other.tunnelId === clocking.tunnelId &&
  Math.abs(other.time - clocking.time) <= REPEAT_WINDOW_MS

/** Maps each repeat to the counted clocking that it repeats. A refused try just before a good one is a repeat too. */
function findRepeats (clockings) {
  const originalOf = new Map()
  let lastCounted
  let leftOutSince = []

  function link (clocking, other) {
    if (saysTheSame(clocking, other)) originalOf.set(clocking, originalOf.get(other) ?? other)
  }

  for (const clocking of clockings) {
    link(clocking, lastCounted)
    if (clocking.leftOut) {
      leftOutSince.push(clocking)
    } else {
      for (const earlierTry of leftOutSince) link(earlierTry, clocking)
      lastCounted = clocking
      leftOutSince = []
    }
  }
  return originalOf
}

/** The Ins of a shift whose tunnel has no Out in it. */
export const insNotLeft = ({ ins, outs }) =>
  ins.filter((entry) => !outs.some((out) => out.tunnelId === entry.tunnelId))

// A mark-out says only that someone is outside by now, so it lengthens no shift that has ended.
const lengthens = (out, shift) =>
  out.source !== 'markOut' &&
  fitsOneShift(shift.ins[0], out) &&
  insNotLeft(shift).some((entry) => entry.tunnelId === out.tunnelId)

function pair (counted) {
  const shifts = []
  let openIns = []
  let justEnded = null

  for (const clocking of counted) {
    if (clocking.direction === 'in') {
      // An In at another tunnel is a move. A second In at the same tunnel shows that the first has no Out.
      const unanswered = openIns.findIndex((entry) => entry.tunnelId === clocking.tunnelId)
      openIns = [...openIns.slice(unanswered + 1), clocking]
      justEnded = null
      continue
    }

    const ins = openIns.filter((entry) => fitsOneShift(entry, clocking))
    openIns = []
    if (ins.length > 0) {
      justEnded = { ins, outs: [clocking] }
      shifts.push(justEnded)
    } else if (justEnded && lengthens(clocking, justEnded)) {
      justEnded.outs.push(clocking)
    }
  }
  return { shifts, openIns }
}

// A roll made with no signal adds a name that is already clocked in, and marks out one that is already clocked out.
function addsNothingTo (shift, clocking) {
  if (clocking.time < shift.end.time) return clocking.source === 'sighting' && clocking.direction === 'in'
  return clocking.source === 'markOut' && fitsOneShift(shift.start, clocking)
}

// Seconds are dropped from each end, not from the length, so that the times on the page add up to the hours beside them.
const minuteOf = ({ time }) => Math.floor(time / MINUTE)

function measured ({ ins, outs }) {
  const [start, end] = [ins[0], outs.at(-1)]
  return { ins, outs, start, end, minutes: minuteOf(end) - minuteOf(start) }
}

/**
 * shifts       each { ins, outs, start, end, minutes }, oldest first. No two overlap.
 * openIns      the last Ins, which no Out follows
 * shiftOf      maps a clocking to its shift, if it has one
 * originalOf   maps a repeat to the clocking that it repeats
 */
export function pairShifts (clockings) {
  const originalOf = findRepeats(clockings)
  const paired = pair(clockings.filter((clocking) => !clocking.leftOut && !originalOf.has(clocking)))
  const shifts = paired.shifts.map(measured)

  const shiftOf = new Map()
  for (const shift of shifts) {
    for (const clocking of [...shift.ins, ...shift.outs]) shiftOf.set(clocking, shift)
  }

  let current
  for (const clocking of clockings.filter((clocking) => !originalOf.has(clocking))) {
    if (clocking.direction === 'in' && !clocking.leftOut) current = shiftOf.get(clocking)
    else if (current && addsNothingTo(current, clocking)) shiftOf.set(clocking, current)
  }
  for (const [repeat, original] of originalOf) shiftOf.set(repeat, shiftOf.get(original))

  return { shifts, openIns: paired.openIns, shiftOf, originalOf }
}
