import { groupBy } from '../groupBy.js'
import { movementsIn, personIdOf } from './movements.js'
import { LONGEST_SHIFT_MS, standingOf } from './standing.js'

// A record that had reached the server by some moment was made by then, whatever its date says.
export const wasMadeBy = (movement, moment) => movement.time <= moment || Date.parse(movement.receivedAt) <= moment

/** The standing of each person whom `items` ({ route, record }, in any order) mention in the tunnel. */
export function standingsIn (tunnelId, items, asOf = Infinity) {
  const movements = movementsIn(tunnelId, items).filter((movement) => wasMadeBy(movement, asOf))
  return [...groupBy(movements, personIdOf)].map(([personId, own]) => ({ personId, ...standingOf(own) }))
}

function rowOf (movement, reason) {
  return {
    ...(movement.visitId ? { visitId: movement.visitId } : { employeeId: movement.employeeId }),
    reason,
    since: movement.at,
    recordedBy: movement.recordedBy,
    recordId: movement.id
  }
}

export const rowOfEntry = (entry) => rowOf(entry, entry.direction === 'out' ? 'suspectOut' : entry.reason)

/** The three lists. `callOut` comes from findCallOut; with none, nobody is Confirmed out. */
export function rollOf (standings, callOut) {
  const startTime = callOut ? Date.parse(callOut.startedAt) : Infinity
  const isDuringCallOut = (exit) => exit.time > startTime || callOut?.ids.includes(exit.callOutId)
  const roll = { inside: [], unaccounted: [], confirmedOut: [] }

  for (const { list, because, exits } of standings) {
    if (list) {
      roll[list].push(rowOfEntry(because))
    } else {
      const exit = exits.findLast(isDuringCallOut)
      if (exit) roll.confirmedOut.push(rowOf(exit, exit.reason))
    }
  }
  return roll
}

export const isOverdue = (row, now) => now - Date.parse(row.since) >= LONGEST_SHIFT_MS
