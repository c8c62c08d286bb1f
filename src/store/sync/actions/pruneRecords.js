import {
  canLeaveOut, finishedTrips, HANDED_OVER, HANDSET_KEEPS_MS, HOUR, mayClockAt, personIdOf, rollEndTime, timeOfRecord
} from '@adit/rules'

import { postsDiscarded, recordsDropped, selectItems, selectPosts, selectQueue, selectRecords } from '../../records'
import { ROLL_ROUTES } from '../../records/shards'
import { selectStanding } from '../../roll/standings'
import { selectEmployee } from '../../roster'
import { recordsPruned } from '../../runtime'
import { selectLastSyncAt } from '../syncSlice'

const itemsWhere = (state, route, isUnneeded) => selectItems(state, [route]).filter(({ record }) => isUnneeded(record))

const closedHandOvers = (state, before) => itemsWhere(state, HANDED_OVER, (entry) =>
  timeOfRecord(entry) < before &&
  !selectStanding(state, entry.tunnelId, personIdOf(entry)).openEntries.some(({ id }) => id === entry.id))

function finishedMovements (state, before) {
  const movements = selectItems(state, ROLL_ROUTES)
  const items = [...movements, ...selectItems(state, ['visits'])]
  const tunnelIds = [...new Set(movements.map(({ record }) => record.tunnelId))]
  const queuedIds = new Set(selectQueue(state).map(({ record }) => record.id))

  function droppableTrips (tunnelId) {
    const uploaded = finishedTrips(tunnelId, items, before).filter((trip) => !trip.ids.some((id) => queuedIds.has(id)))
    return canLeaveOut(tunnelId, items, uploaded) ? uploaded : []
  }

  const finishedIds = new Set(tunnelIds.flatMap(droppableTrips).flatMap((trip) => trip.ids))
  return movements.filter(({ record }) => finishedIds.has(record.id))
}

function endedVisits (state, before) {
  const stillOnARoll = new Set(selectItems(state, ROLL_ROUTES).map(({ record }) => record.visitId))
  return itemsWhere(state, 'visits', (visit) => Date.parse(visit.outAt) < before && !stillOnARoll.has(visit.id))
}

const endedCallOuts = (state, before) => itemsWhere(state, 'call-outs', (callOut) => rollEndTime(callOut) < before)

const answeredAlarms = (state, before) => itemsWhere(state, 'alarms', (alarm) => Date.parse(alarm.acknowledgedAt) < before)

function unusedTemplates (state) {
  const users = Object.values(state.session.users)
  const hasUse = ({ employeeId }) =>
    users.some(({ account }) => mayClockAt(account, selectEmployee(state, employeeId)?.homeSiteId))
  const mayBeSentAgain = (template) => Boolean(template.syncState)
  return itemsWhere(state, 'face-templates', (each) => each.retiredAt || !(hasUse(each) || mayBeSentAgain(each)))
}

// In this order, because each may free what the next one looks at.
const FINDERS = [closedHandOvers, finishedMovements, endedVisits, endedCallOuts, answeredAlarms, unusedTemplates]

/** Once in each of the server's hours, drops the uploaded records that no screen and no roll needs. Never an open entry. */
export const pruneRecords = () => (dispatch, getState) => {
  const now = Date.parse(selectLastSyncAt(getState()))
  if (now - getState().runtime.prunedAt < HOUR) return

  dispatch(postsDiscarded(selectPosts(getState(), 'sent').filter((post) => post.sentAt < now - HANDSET_KEEPS_MS)))

  const running = selectRecords(getState(), 'call-outs').filter((callOut) => callOut.state === 'open')
  const before = Math.min(now - HANDSET_KEEPS_MS, ...running.map((callOut) => Date.parse(callOut.startedAt)))

  for (const findUnneeded of FINDERS) dispatch(recordsDropped(findUnneeded(getState(), before)))
  dispatch(recordsPruned(now))
}
