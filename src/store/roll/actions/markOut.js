import { personIdOf } from '@adit/rules'

import { selectPunchPlace } from '../../punches/selectors'
import { saveRecords, selectRecordsOfPerson } from '../../records'
import { selectCallOut } from '../callOuts'
import { selectOpenEntryIds } from '../standings'

/**
 * Marks out a `person`, an { employeeId } or a { visitId }, by 'face' or 'manual'. It never waits for the GPS.
 * Answers with the roll entry, or null if they were not on the roll.
 */
export const markOut = ({ callOutId, person, method, matchScore = null }) => saveRecords((save) => {
  const { state, at, account, newId, make } = save
  const { employeeId, visitId } = person
  const { id: mainCallOutId, tunnelId } = selectCallOut(state, callOutId)
  const closes = selectOpenEntryIds(state, tunnelId, personIdOf(person))
  if (closes.length === 0) return null

  // The punch is made first so that it is uploaded first: a mark-out never exists without it.
  const id = newId()
  if (employeeId) {
    const place = selectPunchPlace(state, tunnelId)
    make('punches', {
      employeeId, tunnelId, direction: 'out', at, ...place, matchScore, capturedBy: account.id, rollEntryId: id
    })
  }
  return make('roll-entries', {
    id, callOutId: mainCallOutId, tunnelId, employeeId, visitId, outAt: at, method, markedBy: account.id, closes
  })
})

/** Undoes the mark-out `rollEntryId`, and any other that closed the same entries from another handset. */
export const undoMarkOut = ({ person, rollEntryId }) => saveRecords(({ state, at, account, change }) => {
  const markOuts = selectRecordsOfPerson(state, 'roll-entries', personIdOf(person))
  const closedIds = markOuts.find(({ id }) => id === rollEntryId)?.closes ?? []
  const isMeant = ({ id, closes }) => id === rollEntryId || closes?.some((entryId) => closedIds.includes(entryId))

  for (const entry of markOuts.filter((each) => isMeant(each) && !each.undoneAt)) {
    change('roll-entries', entry, { undoneAt: at, undoneBy: account.id })
  }
})
