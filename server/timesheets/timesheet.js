import { coversDay, HOUR, LONGEST_SHIFT_MS } from '@adit/rules'

import { clockingsOf } from './clockings.js'
import { needsDecision, problemsOf } from './exceptions.js'
import { pairShifts } from './pairShifts.js'

/** How far beyond a period records can bear on it: a shift that crosses its end, and what decides where that one starts. */
export const MARGIN_MS = 2 * LONGEST_SHIFT_MS + HOUR

/**
 * One person's timesheet. `records` and `corrections` are as clockingsOf takes them, and reach MARGIN_MS beyond the period.
 *
 * lines        every clocking, as { clocking, shift, isRepeat, problems, day }. Only those of the period have a day.
 * exceptions   the period's lines that have problems
 * toDecide     those of them that wait for an administrator
 */
export function timesheetOf ({ records, corrections, approvedLeave }, period, now) {
  const leaveDays = approvedLeave.flatMap((request) =>
    period.days.filter((day) => coversDay(request, day)).map((day) => ({ day, type: request.type }))
  )
  const isOnLeave = (time) => leaveDays.some(({ day }) => day === period.dayOf(time))

  const clockings = clockingsOf(records, corrections)
  const pairing = pairShifts(clockings)

  // A shift, and all that is in it, belongs to the day on which it began.
  const lines = clockings.map((clocking) => {
    const shift = pairing.shiftOf.get(clocking)
    const original = pairing.originalOf.get(clocking)
    const problems = problemsOf(clocking, pairing, { now, isOnLeave })
    const day = period.dayOf((shift?.start ?? original ?? clocking).time)
    return { clocking, shift, isRepeat: Boolean(original), problems, day }
  })

  const shifts = lines
    .filter(({ clocking, shift, day }) => day && clocking === shift?.start)
    .map(({ shift, day }) => ({ day, ...shift }))
  const exceptions = lines.filter(({ day, problems }) => day && problems.length > 0)

  return {
    lines,
    shifts,
    minutes: shifts.reduce((sum, shift) => sum + shift.minutes, 0),
    leaveDays,
    exceptions,
    toDecide: exceptions.filter(({ problems }) => needsDecision(problems))
  }
}

function described (shift) {
  const clockings = [...shift.ins, ...shift.outs]
  const tunnelIds = [...new Set(clockings.map(({ tunnelId }) => tunnelId))]
  return { ...shift, tunnelIds, isCorrected: clockings.some(({ correction }) => correction) }
}

/** A timesheet day by day. Each entry has a `day`, and one of `leaveType`, `shift` and `exception`. */
export function entriesOf ({ leaveDays, shifts, exceptions }) {
  return [
    ...leaveDays.map(({ day, type }) => ({ day, time: 0, leaveType: type })),
    ...shifts.map((shift) => ({ day: shift.day, time: shift.start.time, shift: described(shift) })),
    ...exceptions.map((exception) => ({ day: exception.day, time: exception.clocking.time, exception }))
  ].sort((a, b) => Date.parse(a.day) - Date.parse(b.day) || a.time - b.time)
}
