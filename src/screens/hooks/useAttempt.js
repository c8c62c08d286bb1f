import { useRef, useState } from 'react'

/**
 * Runs what a button does. `run` ignores taps while the last is still under way, and what it throws becomes `error`,
 * for an AditFailure to show.
 */
export function useAttempt (action) {
  const isUnderWay = useRef(false)
  const [{ isBusy, error }, setOutcome] = useState({ isBusy: false, error: null })

  async function run (...args) {
    if (isUnderWay.current) return
    isUnderWay.current = true
    setOutcome({ isBusy: true, error: null })
    try {
      await action(...args)
      setOutcome({ isBusy: false, error: null })
    } catch (error) {
      setOutcome({ isBusy: false, error })
    }
    isUnderWay.current = false
  }

  return { run, isBusy, error }
}
