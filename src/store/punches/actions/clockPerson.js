import { repeats, SECOND } from '@adit/rules'

import { saveRecords, selectRecordsOfPerson } from '../../records'
import { makeSighting } from '../../roll/actions/recordSighting'
import { selectStanding } from '../../roll/standings'
import { selectPunchPlace } from '../selectors'

// Long enough to have come out past another handset, whose Out this one has not seen.
const TIME_TO_TURN_BACK_MS = 30 * SECOND

/** Saves a punch and answers with it, or answers null for "Already clocked". */
export const clockPerson = ({ employeeId, tunnelId, direction, matchScore }) => saveRecords((save) => {
  const { state, at, account, make } = save
  const place = selectPunchPlace(state, tunnelId)
  const punch = { employeeId, tunnelId, direction, at, ...place, matchScore, capturedBy: account.id }
  const { openEntries } = selectStanding(state, tunnelId, employeeId)

  if (selectRecordsOfPerson(state, 'punches', employeeId).some((earlier) => repeats(punch, earlier))) {
    // The punch is ignored, but someone who went back in must still be on the roll.
    const hasJustGoneIn = openEntries.some((entry) => Math.abs(Date.parse(at) - entry.time) < TIME_TO_TURN_BACK_MS)
    if (direction === 'in' && !hasJustGoneIn) {
      makeSighting(save, { tunnelId, person: { employeeId }, direction, reason: 'alreadyClocked' })
    }
    return null
  }

  if (direction === 'in') return make('punches', punch)
  return make('punches', { ...punch, closes: openEntries.map(({ id }) => id), withoutOpenIn: openEntries.length === 0 })
})
