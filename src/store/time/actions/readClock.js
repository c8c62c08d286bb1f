import { clockRanBackwards, isStepBack } from '../clockSlice'
import { clockRead, selectCurrentTime } from '../timeSlice'

/** Reads the handset's clock into the state, and answers with the corrected time. */
export const readClock = () => (dispatch, getState, { device }) => {
  const reading = device.clock.now()
  if (isStepBack(getState(), reading)) dispatch(clockRanBackwards(reading))
  dispatch(clockRead(reading))
  return selectCurrentTime(getState())
}
