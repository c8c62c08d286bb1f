import { MOVEMENT_ROUTES, personIdOf } from '@adit/rules'

import { postsDiscarded, postsRequeued, selectPosts } from '../../records'
import { selectStanding } from '../../roll/standings'
import { retryRequested } from '../../runtime'
import { syncOnce } from './syncOnce'

export const requeueFailedPosts = () => (dispatch, getState) => {
  dispatch(postsRequeued(selectPosts(getState(), 'failed')))
  dispatch(retryRequested())
}

/** Sends everything again, refused posts too. Resolves when the server has been tried. */
export const retryNow = () => (dispatch) => {
  dispatch(requeueFailedPosts())
  return dispatch(syncOnce())
}

/** Only a refused post may be thrown away, and none about someone who is still on a roll. */
export const selectMayDiscard = (state, { route, record, state: postState }) =>
  postState === 'failed' &&
  !(MOVEMENT_ROUTES.includes(route) && selectStanding(state, record.tunnelId, personIdOf(record)).list)

export const discardPost = ({ sequence }) => (dispatch, getState, { disk }) => disk.inTurn(() => {
  const state = getState()
  const isToGo = (post) => post.sequence === sequence && selectMayDiscard(state, post)
  dispatch(postsDiscarded(selectPosts(state, 'failed').filter(isToGo)))
  return disk.flush()
})
