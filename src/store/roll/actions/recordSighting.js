import { personIdOf } from '@adit/rules'

import { saveRecords } from '../../records'
import { selectOpenEntryIds } from '../standings'

export function makeSighting ({ state, at, account, make }, { tunnelId, person, direction, reason }) {
  const { employeeId, visitId, name } = person
  const closes = direction === 'out' ? selectOpenEntryIds(state, tunnelId, personIdOf(person)) : undefined
  return make('sightings', { tunnelId, employeeId, visitId, name, direction, at, reason, capturedBy: account.id, closes })
}

/**
 * Records that a `person`, an { employeeId } or a { visitId }, was seen going in or coming out.
 * A visitor whom the gate has not signed in, as far as this handset knows, also has a `name`.
 * `reason` is 'notRecognised', 'visitor', 'addedAtRoll' or 'outRefused'.
 */
export const recordSighting = (sighting) => saveRecords((save) => makeSighting(save, sighting))
