// The roll's rule, for one person in one tunnel. README.md in this folder says the same in words.

import { REPEAT_WINDOW_MS } from '../punches.js'
import { HOUR, MINUTE } from '../time.js'
import { inOrder } from './order.js'

export const LONGEST_SHIFT_MS = 16 * HOUR

// Someone who has been marked out, or seen coming out, may still queue to clock Out.
const TIME_TO_CLOCK_OUT_MS = 30 * MINUTE

const hasTrustedTime = (movement) => Boolean(movement.receivedAt) && !movement.timeInDoubt
const isEitherInDoubt = (one, other) => one.timeInDoubt || other.timeInDoubt
const isRefusedPunch = (movement) => movement.isPunch && !movement.isAcceptedPunch

/** An exit closes an entry only when it is known to be later. Nothing else ever closes one. */
export function closes (exit, entry) {
  if (exit.isMadeWithoutRights) return false
  if (exit.closes.includes(entry.id)) return true
  if (exit.handsetId && exit.handsetId === entry.handsetId && exit.sequence !== entry.sequence) {
    return exit.sequence > entry.sequence
  }
  return hasTrustedTime(exit) && hasTrustedTime(entry) && exit.time - entry.time > MINUTE
}

/** Whether an Out punch only says again what the `last` exit, or suspect Out, said. */
function isRepeat (out, last) {
  if (!last || isEitherInDoubt(out, last)) return false
  const windowMs = last.isPunch || out.wasWarned ? REPEAT_WINDOW_MS : TIME_TO_CLOCK_OUT_MS
  return Math.abs(out.time - last.time) <= windowMs
}

/** Whether a time in doubt may hide that an Out punch was not the first exit after its `entry`. */
function mayBeSecond (out, entry, history, suspects) {
  const answersSameEntry = (other) => other !== out && !isRefusedPunch(other) && other.closes.includes(entry.id)
  if (history.some((other) => isEitherInDoubt(out, other) && answersSameEntry(other))) return true

  const followsSuspect = suspects.has(entry) || [...suspects].some(({ id }) => out.closes.includes(id))
  return followsSuspect && history.some(({ timeInDoubt }) => timeInDoubt)
}

/** The Out punches that answer no entry. The handset was probably left on Out while the person went in. */
function suspectOuts (history) {
  const suspects = new Set()
  // The latest entry, until an exit answers it.
  let entry = null
  // The exit, or suspect Out, that the next Out punch could be repeating.
  let lastOut = null

  function isSuspect (out) {
    if (isRepeat(out, lastOut)) return suspects.has(lastOut)
    const answersEntry = entry && out.time - entry.time < LONGEST_SHIFT_MS
    return !answersEntry || mayBeSecond(out, entry, history, suspects)
  }

  // Repeats of an Out punch are all timed from the first, so a chain of them cannot stretch the 2 minutes.
  const repeatsPunch = (out) => isRepeat(out, lastOut) && lastOut.isPunch

  for (const movement of history) {
    if (movement.direction === 'in') {
      entry = movement
      lastOut = null
    } else if (!movement.isPunch) {
      if (entry) lastOut = movement
      entry = null
    } else if (isSuspect(movement)) {
      suspects.add(movement)
      entry = movement
      lastOut = movement
    } else if (movement.isAcceptedPunch && !repeatsPunch(movement)) {
      entry = null
      lastOut = movement
    }
  }
  return suspects
}

/** Sorts a person's movements into entries and exits. A refused Out that is not suspect is neither. */
export function entriesAndExits (movements) {
  // A scanned entry stays out of the history, where it could excuse a suspect Out and so take a name off the roll.
  const handedOver = movements.filter((movement) => movement.isHandedOver)
  const history = inOrder(movements.filter((movement) => !movement.isHandedOver))
  const suspects = suspectOuts(history)

  const isEntry = (movement) => movement.direction === 'in' || suspects.has(movement)
  const isExit = (movement) => !isEntry(movement) && !isRefusedPunch(movement)

  return { history, entries: [...history.filter(isEntry), ...inOrder(handedOver)], exits: history.filter(isExit) }
}

/** `list` is 'inside', 'unaccounted', or null for someone whom nothing places in the tunnel. */
export function standingOf (movements) {
  const { history, entries, exits } = entriesAndExits(movements)
  const openEntries = entries.filter((entry) => !exits.findLast((exit) => closes(exit, entry)))

  const latestAcceptedPunch = history.findLast((movement) => movement.isAcceptedPunch)
  const clockedIn = openEntries.findLast((entry) =>
    entry.direction === 'in' && entry.isAcceptedPunch && (entry === latestAcceptedPunch || entry.isHandedOver)
  )

  let list = null
  if (clockedIn) list = 'inside'
  else if (openEntries.length > 0) list = 'unaccounted'

  return { list, because: clockedIn ?? openEntries.at(-1), openEntries, entries, exits }
}
