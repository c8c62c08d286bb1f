// With no signal, one handset hands its open entries to another. A hand-over is { tunnelId, handsetId, madeAt, entries }.

import { HANDED_OVER, mayBeAnEntry, MOVEMENT_ROUTES, personIdOf, rowOfEntry, toInstant } from '@adit/rules'

import { recordsReceived, selectRecordsOfPerson } from '../../records'
import { handOverScanned } from '../../runtime'
import { readClock } from '../../time'
import { selectPerson } from '../selectors'
import { selectStandings } from '../standings'

function entriesOf (state, { personId, openEntries }) {
  const entries = openEntries.map((entry) =>
    ({ id: entry.id, at: entry.at, reason: rowOfEntry(entry).reason, capturedBy: entry.recordedBy }))

  // The other handset may hold the entry and its mark-out, and not know that the mark-out was undone.
  const undoings = selectRecordsOfPerson(state, 'roll-entries', personId)
    .filter(({ undoneAt, closes }) => undoneAt && openEntries.some(({ id }) => closes?.includes(id)))
    .map(({ id, undoneAt, undoneBy }) => ({ id, at: undoneAt, reason: 'markOutUndone', capturedBy: undoneBy }))

  const person = openEntries[0].visitId ? { visitId: personId } : { employeeId: personId }
  return [...entries, ...undoings].map((entry) => ({ ...entry, ...person, name: selectPerson(state, person).name }))
}

/** Each as { id, at, reason, capturedBy, employeeId or visitId, name }. */
const selectEntriesToHandOver = (state, tunnelId) =>
  selectStandings(state, tunnelId).filter(({ list }) => list).flatMap((standing) => entriesOf(state, standing))

export const makeHandOver = (tunnelId) => (dispatch, getState) => ({
  tunnelId,
  handsetId: getState().handset.id,
  madeAt: toInstant(dispatch(readClock())),
  entries: selectEntriesToHandOver(getState(), tunnelId)
})

function isHeld (state, entry) {
  const copiesAt = (route) => selectRecordsOfPerson(state, route, personIdOf(entry)).filter(({ id }) => id === entry.id)
  return copiesAt(HANDED_OVER).length > 0 ||
    MOVEMENT_ROUTES.some((route) => copiesAt(route).some((record) => mayBeAnEntry(route, record)))
}

/**
 * Puts scanned entries on the roll. They are kept like the server's records, so they are never uploaded.
 * `isComplete` says that the last of the hand-over is in. Answers with the entries that were new.
 */
export const takeHandOver = (handOver, { isComplete }) => async (dispatch, getState, { disk }) => {
  const { tunnelId, handsetId, madeAt, entries } = handOver
  const fresh = entries.filter((entry) => !isHeld(getState(), entry))
  dispatch(recordsReceived(fresh.map((entry) => ({ route: HANDED_OVER, record: { ...entry, tunnelId } }))))
  await disk.flush()

  if (isComplete) dispatch(handOverScanned({ tunnelId, handsetId, madeAt }))
  return fresh
}
