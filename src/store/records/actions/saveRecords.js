import { toInstant } from '@adit/rules'

import { newUuid } from '../../../tools/random'
import { syncRequested } from '../../runtime'
import { selectAccount } from '../../session/sessionSlice'
import { readClock } from '../../time'
import { postsDiscarded, postsQueued } from '../recordsSlice'

function collectPosts (build, { state, at, newId }) {
  const posts = []
  const nextSequence = () => state.handset.sequence + posts.length + 1
  const isInDoubt = state.clock.ranBackwards

  function post (route, record) {
    posts.push({ route, record, sequence: nextSequence() })
    return record
  }

  const make = (route, fields) =>
    post(route, { id: newId(), ...fields, handsetId: state.handset.id, sequence: nextSequence(), timeInDoubt: isInDoubt })

  // A signature is large, and the server needs it only once.
  const change = (route, { syncState, syncError, signatureSvg, ...record }, fields) =>
    post(route, { ...record, ...fields, timeInDoubt: record.timeInDoubt || isInDoubt })

  return { posts, result: build({ state, at, account: selectAccount(state), newId, make, change }) }
}

/**
 * The one way to make or change records. `build` is given the state, the time and the account, and calls `make` and
 * `change`. What it returns is the answer, once all its records are on disk. If the write fails, none of them exists.
 *
 * Saves take turns, so what `build` checks in the state still holds when its records are stored.
 */
export const saveRecords = (build) => (dispatch, getState, { device, disk }) => disk.inTurn(async () => {
  const at = toInstant(dispatch(readClock()))
  const { posts, result } = collectPosts(build, { state: getState(), at, newId: () => newUuid(device.crypto) })
  if (posts.length === 0) return result

  dispatch(postsQueued(posts))
  try {
    await disk.flush()
  } catch (failure) {
    dispatch(postsDiscarded(posts))
    await disk.tryFlush()
    throw failure
  }

  dispatch(syncRequested())
  return result
})
