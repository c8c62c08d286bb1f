import fc from 'fast-check'

import { HOUR, SECOND, toInstant } from '../../time.js'
import { ana, ben, timeAt, TUNNEL, visitor } from './shift.js'

export const SEEDED = { seed: 2027, numRuns: 1000 }

export const hour = (count) => timeAt('Mon 00:00') + count * HOUR

export const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length })

export const sometimes = fc.integer({ min: 1, max: 5 }).map((roll) => roll === 5)

const anyEvent = fc.record({
  route: fc.constantFrom('punches', 'punches', 'punches', 'sightings', 'roll-entries'),
  person: fc.constantFrom(ana, ana, ana, ben, visitor),
  direction: fc.constantFrom('in', 'out'),
  handsetId: fc.constantFrom('H1', 'H1', 'H2', null),
  // Either side of each span in the rule: 60 seconds, 2 minutes and 16 hours.
  secondsAfterLast: fc.constantFrom(3600, 0, 30, 90, 150, 8 * 3600, 15 * 3600, 17 * 3600),
  hoursWrong: fc.oneof({ arbitrary: fc.constant(0), weight: 8 }, fc.constantFrom(-20, -1, 1, 20)),
  timeInDoubt: sometimes,
  isRefusedOrUndone: sometimes,
  isSynced: fc.integer({ min: 1, max: 12 }).map((roll) => roll < 12),
  recordsSeen: fc.nat(4)
})

function recordOf (event, id, trueTime) {
  const { person, direction, isRefusedOrUndone } = event
  const route = person === visitor && event.route === 'punches' ? 'sightings' : event.route
  const at = toInstant(trueTime + event.hoursWrong * HOUR)
  const particulars = {
    punches: { at, direction, geoStatus: isRefusedOrUndone ? 'noFix' : 'accepted' },
    sightings: { at, direction },
    'roll-entries': { outAt: at, method: 'manual', undoneAt: isRefusedOrUndone ? at : null }
  }
  const receivedAt = event.isSynced ? toInstant(trueTime) : undefined
  const { handsetId, timeInDoubt } = event
  return { route, record: { id, tunnelId: TUNNEL, ...person, handsetId, timeInDoubt, receivedAt, ...particulars[route] } }
}

function recordsOf (events) {
  const idOf = (sequence) => `record ${sequence}`
  let time = hour(0)

  return events.map((event, sequence) => {
    time += event.secondsAfterLast * SECOND
    const { route, record } = recordOf(event, idOf(sequence), time)
    const closes = Array.from({ length: event.recordsSeen }, (_, back) => idOf(sequence - back - 1))
    return { route, record: { ...record, sequence, closes } }
  })
}

/** A few days of records in the order that they were made, with wrong clocks, refusals and missed punches among them. */
const anyRecordsWhere = (adjust) =>
  fc.array(anyEvent.map((event) => ({ ...event, ...adjust(event) })), { maxLength: 16, size: 'max' }).map(recordsOf)

export const anyRecords = anyRecordsWhere(() => ({}))
export const anyRecordsWithRightClocks = anyRecordsWhere(() => ({ hoursWrong: 0 }))
export const anyRecordsWithWrongClocksNoticed = anyRecordsWhere(({ hoursWrong }) => ({ timeInDoubt: hoursWrong !== 0 }))
