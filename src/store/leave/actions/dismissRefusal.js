import { selectPosts } from '../../records'
import { discardPost } from '../../sync'

/** Takes what the server refused of a request out of the queue. A request that was never filed goes with it. */
export const dismissRefusal = (requestId) => async (dispatch, getState) => {
  const refused = selectPosts(getState(), 'failed').filter(({ record }) => record.id === requestId)
  for (const post of refused) await dispatch(discardPost(post))
}
