import { MOVEMENT_ROUTES, SERVER_SETTLES_AFTER_MS, timeOfRecord } from '@adit/rules'

import { recordsDropped, recordsReceived, selectItems } from '../../records'
import { accountsUpdated } from '../../session/sessionSlice'
import { selectCurrentTime } from '../../time'

/** Takes the server's changes, each { route, record }, with any template already sealed. */
export const takeChanges = (changes) => (dispatch) => {
  const recordsAt = (wanted) => changes.filter(({ route }) => route === wanted).map(({ record }) => record)

  dispatch(recordsDropped(recordsAt('removals').map(({ route, recordId }) => ({ route, record: { id: recordId } }))))
  dispatch(recordsReceived(changes.filter(({ route }) => route !== 'removals')))
  dispatch(accountsUpdated(recordsAt('accounts')))
}

/** After the server has sent some `routes` whole, drops the records of theirs that were not among the `sentIds`. */
export const dropRecordsNotSent = (routes, sentIds) => (dispatch, getState) => {
  const state = getState()

  // The server sends every movement this recent. If it lacks one it was restored, and the name must stay on the roll.
  const mayBeLostByServer = ({ route, record }) =>
    MOVEMENT_ROUTES.includes(route) && timeOfRecord(record) > selectCurrentTime(state) - SERVER_SETTLES_AFTER_MS

  dispatch(recordsDropped(selectItems(state, routes).filter((item) => !sentIds.has(item.record.id) && !mayBeLostByServer(item))))
}
