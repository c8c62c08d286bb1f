import { postsRequeued, recordsDropped, recordsReceived, selectQueue, selectQueueCounts } from '../../records'
import { syncRequested } from '../../runtime'
import { accountsUpdated, selectSiteIdsOfOthers } from '../../session/sessionSlice'

// What a restored server says to a mark-out whose call-out it has lost, and to the sign-out of such a visit.
const LACKS_ITS_RECORD = ['unknown', 'signatureMissing']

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
export const takeChanges = (changes) => (dispatch, getState) => {
  const recordsAt = (wanted) => changes.filter(({ route }) => route === wanted).map(({ record }) => record)
  // A site comes without its fence to someone who does not work there. Whoever takes the handset back needs it.
  const hidesFence = ({ route, record }) =>
    route === 'sites' && record.geofence.length === 0 && selectSiteIdsOfOthers(getState()).includes(record.id)

  dispatch(recordsDropped(recordsAt('removals').map(({ route, recordId }) => ({ route, record: { id: recordId } }))))
  dispatch(recordsReceived(changes.filter((change) => change.route !== 'removals' && !hidesFence(change))))
  dispatch(accountsUpdated(recordsAt('accounts')))
  dispatch(requeuePostsWaitingFor(changes))
}
