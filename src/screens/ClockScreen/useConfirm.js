import { useDispatch, useStore } from 'react-redux'

import { selectIsFindingFix } from '../../store/location'
import { confirmPunch } from '../../store/punches'
import { useAttempt } from '../hooks/useAttempt'
import { useVibrateOnOutcome } from '../hooks/useVibrateOnOutcome'

// The search also ends when the GPS is switched off, so leaving Clock meanwhile loses no punch.
const endOfSearchForFix = (store) => new Promise((resolve) => {
  const stop = store.subscribe(() => {
    if (selectIsFindingFix(store.getState())) return
    stop()
    resolve()
  })
})

/** What Confirm does. `onResult` is given { tunnelId } with the `outcome`, or with the `error` and its `employeeId`. */
export function useConfirm ({ match, release, tunnelId, direction, onResult }) {
  const store = useStore()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()

  return useAttempt(async () => {
    const { employeeId, score } = match
    if (selectIsFindingFix(store.getState())) await endOfSearchForFix(store)

    try {
      const punching = confirmPunch({ employeeId, tunnelId, direction, matchScore: score })
      onResult({ tunnelId, outcome: await vibrateOnOutcome(dispatch(punching), ({ isRoutine }) => isRoutine) })
      release()
    } catch (error) {
      onResult({ tunnelId, employeeId, error })
    }
  })
}
