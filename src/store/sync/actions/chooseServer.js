import { Failure } from '../../../tools/Failure'
import { readServerAddress } from '../../../tools/serverAddress'
import { selectQueue } from '../../records'
import { tidyVault } from '../../session/actions/endSession'
import { askHealth, isFromServer } from '../callServer'
import { selectServerUrl, serverChosen } from '../syncSlice'

/** Stores the typed address if Adit's server answers there. A queue belongs to the server that it was made for. */
export const chooseServer = (typed) => async (dispatch, getState, { device, disk }) => {
  const serverUrl = readServerAddress(typed)
  const current = selectServerUrl(getState())
  const isAnotherServer = current !== null && current !== serverUrl

  function requireEmptyQueue () {
    const count = selectQueue(getState()).length
    if (isAnotherServer && count > 0) throw new Failure('queueNotEmpty', { count, current })
  }

  requireEmptyQueue()
  if (!isFromServer(await askHealth(device, serverUrl))) throw new Failure('serverNotReachable')
  // A round that was still under way may have learnt of a restore, and queued its posts again.
  requireEmptyQueue()

  if (serverUrl !== current) dispatch(serverChosen({ serverUrl, isAnotherServer }))
  await disk.flush()
  await dispatch(tidyVault())
}
