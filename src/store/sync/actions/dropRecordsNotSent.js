import { actsIn, MOVEMENT_ROUTES, SERVER_SETTLES_AFTER_MS } from '@adit/rules'

import { recordsDropped, selectItems } from '../../records'
import { selectEmployee, selectTunnel } from '../../roster'
import { selectSiteIdsOfOthers } from '../../session/sessionSlice'

const ROUTES_OF_A_BLAST = [...MOVEMENT_ROUTES, 'call-outs', 'visits']

function selectSiteIdOf (state, { route, record }) {
  if (route === 'face-templates') return selectEmployee(state, record.employeeId)?.homeSiteId
  return record.siteId ?? selectTunnel(state, record.tunnelId)?.siteId
}

/** After the server has sent some `routes` whole, drops the records of theirs that were not among the `sentIds`. */
export const dropRecordsNotSent = ({ routes, sentIds }, serverTime) => (dispatch, getState) => {
  const state = getState()

  // The server sends every such record of the last day. If it lacks one it was restored, and the roll must not change.
  const since = Date.parse(serverTime) - SERVER_SETTLES_AFTER_MS
  const mayBeLostByServer = ({ route, record }) =>
    ROUTES_OF_A_BLAST.includes(route) && Date.parse(record[actsIn(route, record)[0].at]) > since

  const siteIdsOfOthers = selectSiteIdsOfOthers(state)
  const isForAnotherUser = (item) => siteIdsOfOthers.includes(selectSiteIdOf(state, item))

  const leftOut = selectItems(state, routes).filter(({ record }) => !sentIds.has(record.id))
  dispatch(recordsDropped(leftOut.filter((item) => !mayBeLostByServer(item) && !isForAnotherUser(item))))
}
