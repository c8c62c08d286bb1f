import { postsRequeued, selectPosts } from '../../records'
import { retryRequested, serverMissed } from '../../runtime'
import { checkClock } from '../../time'
import { isFromServer } from '../callServer'
import { epochChanged } from '../syncSlice'

const followEpoch = (epoch) => (dispatch, getState) => {
  if (epoch === getState().sync.epoch) return

  // The database may have been restored from a backup. Sending again what it was sent before is harmless if not.
  const sent = selectPosts(getState(), 'sent')
  dispatch(postsRequeued(sent))
  dispatch(epochChanged(epoch))
  if (sent.length > 0) dispatch(retryRequested())
}

/** Learns what an answer tells of the connection, the clock and the database. True if it came from our server. */
export const noteContact = (answer) => (dispatch) => {
  if (!isFromServer(answer)) {
    dispatch(serverMissed())
    return false
  }

  dispatch(checkClock({ ...answer, serverTime: answer.body.serverTime }))
  if (answer.body.epoch) dispatch(followEpoch(answer.body.epoch))
  return true
}
