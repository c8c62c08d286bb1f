import { selectClosingCallOut, selectOpenCallOut } from '../../roll/callOuts'
import { selectOpenEntryIds } from '../../roll/standings'
import { selectCurrentTime } from '../../time'
import { clockPerson } from './clockPerson'

function selectIsRoutine (state, punch) {
  if (punch?.geoStatus !== 'accepted' || punch.mocked || punch.withoutOpenIn) return false
  const { direction, tunnelId, employeeId } = punch
  return direction === 'in'
    ? !selectOpenCallOut(state, tunnelId) && !selectClosingCallOut(state, tunnelId)
    : selectOpenEntryIds(state, tunnelId, employeeId).length === 0
}

/**
 * Clocks a person and answers with what came of it: the `punch`, or null for "Already clocked"; the `openEntryIds` that
 * had them on the roll before; and `isRoutine`, which is false when the supervisor should look at the screen.
 */
export const confirmPunch = ({ employeeId, tunnelId, direction, matchScore }) => async (dispatch, getState) => {
  const openEntryIds = selectOpenEntryIds(getState(), tunnelId, employeeId)
  const punch = await dispatch(clockPerson({ employeeId, tunnelId, direction, matchScore }))

  const state = getState()
  const isRoutine = selectIsRoutine(state, punch)
  return { employeeId, tunnelId, direction, time: selectCurrentTime(state), punch, openEntryIds, isRoutine }
}
