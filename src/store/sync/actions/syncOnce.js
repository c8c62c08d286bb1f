import { selectQueueCounts } from '../../records'
import { refileLateEndings } from '../../roll/actions/refileLateEndings'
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

const tryUpload = () => async (dispatch, getState, { device }) => {
  const { runtime, handset } = getState()

  // The server's time comes first, to learn whether the dates about to be sent can be trusted.
  const health = await askHealth(device, selectServerUrl(getState()))
  const isReached = dispatch(noteContact(health))
  const reason = isReached ? await dispatch(uploadBatch()) : reasonToWait(health)

  // A retry that was asked for while this try hung is still to be made at once.
  const isRetryDue = getState().runtime.retryRequests !== runtime.retryRequests
  if (reason && !isRetryDue) dispatch(uploadSetBack({ at: device.clock.now(), reason, lastSequence: handset.sequence }))
  return isReached
}

/**
 * One round: the oldest pending posts go up, unless they are backing off, and the feed comes down.
 * Rounds take turns. True if the handset then has all that the server has for it.
 */
export const syncOnce = () => (dispatch, getState, { syncInTurn }) => syncInTurn(async () => {
  if (!selectAccount(getState())) return false
  dispatch(readClock())

  const isUploadDue = selectQueueCounts(getState()).pending > 0 && selectWaitBeforeUpload(getState()) === 0
  if (isUploadDue && !await dispatch(tryUpload())) return false

  if (!selectAccount(getState()) || !await dispatch(pullChanges())) return false
  // With a full disk this waits for a later round, and the refused post stays in the queue.
  await dispatch(refileLateEndings()).catch((error) => { if (error.kind !== 'notSaved') throw error })
  // Only now is the time sure enough to throw anything away by.
  await dispatch(forgetLapsedUsers())
  dispatch(pruneRecords())
  return true
})
