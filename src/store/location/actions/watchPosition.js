import { readClock } from '../../time'
import { fixTaken, watchStarted, watchStopped } from '../locationSlice'

/** Turns the GPS on. Answers with a function that turns it off. */
export const watchPosition = () => (dispatch, getState, { device }) => {
  dispatch(readClock())
  dispatch(watchStarted(getState().time.reading))
  const stop = device.location.watch((fix) => dispatch(fixTaken({ fix, now: device.clock.now() })))

  return () => {
    stop()
    dispatch(watchStopped())
  }
}
