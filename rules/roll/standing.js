// The roll's rule, for one person in one tunnel. README.md in this folder says the same in words.

import { REPEAT_WINDOW_MS } from '../punches.js'
import { HOUR, MINUTE } from '../time.js'
import { inOrder } from './order.js'

export const LONGEST_SHIFT_MS = 16 * HOUR

const hasTrustedTime = (movement) => Boolean(movement.receivedAt) && !movement.timeInDoubt

/** An exit closes an entry only when it is known to be later. Nothing else ever closes one. */
export function closes (exit, entry) {
  if (exit.isMadeWithoutRights) return false
  if (exit.closes.includes(entry.id)) return true
  if (exit.handsetId && exit.handsetId === entry.handsetId && exit.sequence !== entry.sequence) {
    return exit.sequence > entry.sequence
  }
  return hasTrustedTime(exit) && hasTrustedTime(entry) && exit.time - entry.time > MINUTE
}

/** The Out punches that answer no entry. The handset was probably left on Out while the person went in. */
function suspectOuts (history) {
  const suspects = new Set()
  let unansweredEntry = null
  let lastOut = null

  for (const movement of history) {
    if (movement.direction === 'in') {
      unansweredEntry = movement
      lastOut = null
    } else if (movement.isPunch) {
      const isRepeat = lastOut && Math.abs(movement.time - lastOut.time) <= REPEAT_WINDOW_MS
      const answersEntry = unansweredEntry && movement.time - unansweredEntry.time < LONGEST_SHIFT_MS

      if (isRepeat ? suspects.has(lastOut) : !answersEntry) {
        suspects.add(movement)
        unansweredEntry = movement
        lastOut = movement
      } else if (movement.isAcceptedPunch && !isRepeat) {
        unansweredEntry = null
        lastOut = movement
      }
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
  const isExit = (movement) => !isEntry(movement) && (movement.isAcceptedPunch || !movement.isPunch)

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
