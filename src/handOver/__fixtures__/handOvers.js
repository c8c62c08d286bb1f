import { HOUR, toInstant } from '@adit/rules'
import fc from 'fast-check'

import { advanceShowing, codeOnShow } from '../showing'

export const NOW = Date.parse('2027-03-01T14:00:00.000Z')
export const SEEDED = { seed: 7, numRuns: 60 }

const anyId = fc.noBias(fc.uuid())

const anyEntry = fc.tuple(
  fc.record({
    id: anyId,
    at: fc.integer({ min: NOW - 100 * HOUR, max: NOW + HOUR }).map(toInstant),
    reason: fc.constantFrom('clockedIn', 'noFix', 'notRecognised', 'suspectOut', 'markOutUndone'),
    capturedBy: fc.option(anyId),
    name: fc.option(fc.string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' }))
  }),
  fc.constantFrom('employeeId', 'visitId'),
  anyId
).map(([entry, kind, personId]) => ({ ...entry, [kind]: personId }))

export const anyHandOver = ({ fewest = 0, most = 30 } = {}) => fc.record({
  tunnelId: anyId,
  handsetId: anyId,
  madeAt: fc.constant(toInstant(NOW)),
  entries: fc.uniqueArray(anyEntry, { selector: ({ id }) => id, minLength: fewest, maxLength: most, size: 'max' })
})

export const handOverOf = (count) => fc.sample(anyHandOver({ fewest: count, most: count }), { ...SEEDED, numRuns: 1 })[0]

/** Each of a showing's codes once, beginning with the next. */
export function oneRound (showing, handOver) {
  let shown = advanceShowing(showing, handOver)
  return shown.pages.map(() => {
    const code = codeOnShow(shown)
    shown = advanceShowing(shown, handOver)
    return code
  })
}
