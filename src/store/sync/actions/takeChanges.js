import { actsIn, MOVEMENT_ROUTES, SERVER_SETTLES_AFTER_MS } from '@adit/rules'

import { postsRequeued, recordsDropped, recordsReceived, selectItems, selectQueue, selectQueueCounts } from '../../records'
import { syncRequested } from '../../runtime'
import { accountsUpdated } from '../../session/sessionSlice'

// What a restored server says to a mark-out whose call-out it has lost, and to the sign-out of such a visit.
const LACKS_ITS_RECORD = ['unknown', 'signatureMissing']

const ROUTES_OF_A_BLAST = [...MOVEMENT_ROUTES, 'call-outs', 'visits']

const requeuePostsWaitingFor = (changes) => (dispatch, getState) => {
  if (selectQueueCounts(getState()).failed === 0) return
  const arrivedIds = new Set(changes.map(({ record }) => record.id))
  const freed = selectQueue(getState()).filter(({ record, error }) =>
    LACKS_ITS_RECORD.includes(error?.code) && arrivedIds.has(record.callOutId ?? record.id))
  if (freed.length === 0) return

  dispatch(postsRequeued(freed))
  dispatch(syncRequested())
}

/** Takes the server's changes, each { route, record }, with any template already sealed. */
export const takeChanges = (changes) => (dispatch) => {
  const recordsAt = (wanted) => changes.filter(({ route }) => route === wanted).map(({ record }) => record)

  dispatch(recordsDropped(recordsAt('removals').map(({ route, recordId }) => ({ route, record: { id: recordId } }))))
  dispatch(recordsReceived(changes.filter(({ route }) => route !== 'removals')))
  dispatch(accountsUpdated(recordsAt('accounts')))
  dispatch(requeuePostsWaitingFor(changes))
}

/** After the server has sent some `routes` whole, drops the records of theirs that were not among the `sentIds`. */
export const dropRecordsNotSent = ({ routes, sentIds }, serverTime) => (dispatch, getState) => {
  // The server sends every such record of the last day. If it lacks one it was restored, and the roll must not change.
  const since = Date.parse(serverTime) - SERVER_SETTLES_AFTER_MS
  const mayBeLostByServer = ({ route, record }) =>
    ROUTES_OF_A_BLAST.includes(route) && Date.parse(record[actsIn(route, record)[0].at]) > since

  const leftOut = selectItems(getState(), routes).filter(({ record }) => !sentIds.has(record.id))
  dispatch(recordsDropped(leftOut.filter((item) => !mayBeLostByServer(item))))
}
