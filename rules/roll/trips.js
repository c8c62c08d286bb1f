import { groupBy } from '../groupBy.js'
import { HOUR } from '../time.js'
import { MOVEMENT_ROUTES, movementsIn, personIdOf, timeOfRecord } from './movements.js'
import { standingsIn } from './roll.js'
import { closes, entriesAndExits, standingOf } from './standing.js'

export const SERVER_SETTLES_AFTER_MS = 24 * HOUR

// Longer than the server's span, because the server sends again only the trips that it knows a handset may have dropped.
export const HANDSET_KEEPS_MS = 26 * HOUR

function finishedTripsOfPerson (movements, before) {
  const { history, entries, exits } = entriesAndExits(movements)
  const isEntry = new Set(entries)
  const isExit = new Set(exits)
  const trips = []
  let trip = []
  let open = []

  for (const [index, movement] of history.entries()) {
    if (movement.time >= before || !movement.receivedAt) break
    trip.push(movement)
    if (isEntry.has(movement)) open.push(movement)
    if (isExit.has(movement)) open = open.filter((entry) => !closes(movement, entry))

    // An Out that follows stays with this trip: without its entry it would look suspect.
    if (open.length === 0 && history[index + 1]?.direction !== 'out') {
      trips.push(trip)
      trip = []
    }
  }
  return trips
}

function leavesRollAlone (trips, movements) {
  const finished = new Set(trips.flat())
  const rest = movements.filter((movement) => !finished.has(movement))
  return standingOf(rest).openEntries.length === standingOf(movements).openEntries.length
}

/**
 * The trips underground that ended before `before` and are wholly on the server, each as { ids, endTime }.
 * The roll is the same without them, which is how it stays quick however long the mine's history grows.
 */
export function finishedTrips (tunnelId, items, before) {
  const movements = movementsIn(tunnelId, items)

  const trips = [...groupBy(movements, personIdOf).values()].flatMap((own) => {
    const finished = finishedTripsOfPerson(own, before)
    return finished.length > 0 && leavesRollAlone(finished, own) ? finished : []
  })

  // A mark-out's punch and an undone mark-out belong to no trip, so each goes by its own date.
  const movementIds = new Set(movements.map(({ id }) => id))
  const ignoredByRoll = items
    .filter(({ route, record }) => MOVEMENT_ROUTES.includes(route) && record.tunnelId === tunnelId)
    .filter(({ record }) => !movementIds.has(record.id) && record.receivedAt && timeOfRecord(record) < before)
    .map(({ record }) => [{ id: record.id, time: timeOfRecord(record) }])

  return [...trips, ...ignoredByRoll].map((trip) => ({
    ids: trip.map(({ id }) => id),
    endTime: trip.reduce((latest, { time }) => Math.max(latest, time), -Infinity)
  }))
}

/** Whether just `some` of the finished trips can be left out. A wrong clock can make one trip depend on another. */
export function canLeaveOut (tunnelId, items, some) {
  const openIdsIn = (held) => standingsIn(tunnelId, held).flatMap(({ openEntries }) => openEntries.map(({ id }) => id))
  const leftOut = new Set(some.flatMap(({ ids }) => ids))
  const rest = items.filter(({ record }) => !leftOut.has(record.id))
  return some.length === 0 || openIdsIn(rest).sort().join() === openIdsIn(items).sort().join()
}
