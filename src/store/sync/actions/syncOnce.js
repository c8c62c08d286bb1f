import { selectQueueCounts } from '../../records'
import { uploadSetBack } from '../../runtime'
import { forgetLapsedUsers } from '../../session/actions/endSession'
import { selectAccount } from '../../session/sessionSlice'
import { readClock } from '../../time'
import { selectWaitBeforeUpload } from '../backoff'
import { askHealth } from '../callServer'
import { selectServerUrl } from '../syncSlice'
import { noteContact } from './noteContact'
import { pruneRecords } from './pruneRecords'
import { pullChanges } from './pullChanges'
import { reasonToWait } from './sendPosts'
import { uploadBatch } from './uploadBatch'

/**
 * One round: the oldest pending posts go up, unless they are backing off, and the feed comes down.
 * Rounds take turns. True if the handset then has all that the server has for it.
 */
export const syncOnce = () => (dispatch, getState, { device, syncInTurn }) => syncInTurn(async () => {
  if (!selectAccount(getState())) return false
  dispatch(readClock())

  if (selectQueueCounts(getState()).pending > 0 && selectWaitBeforeUpload(getState()) === 0) {
    // The server's time comes first, to learn whether the dates about to be sent can be trusted.
    const health = await askHealth(device, selectServerUrl(getState()))
    if (!dispatch(noteContact(health))) {
      dispatch(uploadSetBack({ at: device.clock.now(), reason: reasonToWait(health) }))
      return false
    }
    await dispatch(uploadBatch())
  }

  if (!selectAccount(getState()) || !await dispatch(pullChanges())) return false
  // Only now is the time sure enough to throw anything away by.
  await dispatch(forgetLapsedUsers())
  dispatch(pruneRecords())
  return true
})
