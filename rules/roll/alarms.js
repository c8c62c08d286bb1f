import { rollEndTime } from './callOuts.js'
import { rowOfEntry, standingsIn, wasMadeBy } from './roll.js'

/** A row for each person whom the records place in the tunnel at the moment that it was cleared. */
export function insideAtClear (callOut, items) {
  return standingsIn(callOut.tunnelId, items, Date.parse(callOut.clearedAt))
    .filter(({ list }) => list)
    .map(({ because }) => rowOfEntry(because))
}

/** A row for each person who went in after the clear and before the tunnel was reopened. */
export function enteredWhileClosed (callOut, items) {
  const closedFrom = Date.parse(callOut.clearedAt)
  const closedUntil = rollEndTime(callOut)
  const isWhileClosed = (entry) => !wasMadeBy(entry, closedFrom) && entry.time < closedUntil

  return standingsIn(callOut.tunnelId, items)
    .map(({ entries }) => entries.filter(isWhileClosed))
    .map((entries) => entries.find(({ direction }) => direction === 'in') ?? entries[0])
    .filter(Boolean)
    .map(rowOfEntry)
}
