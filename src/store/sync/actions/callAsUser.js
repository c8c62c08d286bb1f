import { endRefusedSession } from '../../session/actions/endSession'
import { callServer } from '../callServer'

/** Calls the server with the signed-in user's token. A 401 ends that user's session. */
export const callAsUser = (path, options) => async (dispatch, getState, { device, vault }) => {
  const { session: { accountId }, sync: { serverUrl } } = getState()
  const tokenOfUser = () => vault.secrets().users[accountId]?.accessToken
  const token = tokenOfUser()

  const answer = await callServer(device, serverUrl + path, { ...options, token })
  // The user may have signed in afresh while the request was out.
  if (answer.status === 401 && token && token === tokenOfUser()) await dispatch(endRefusedSession(accountId, answer.body))
  return answer
}
