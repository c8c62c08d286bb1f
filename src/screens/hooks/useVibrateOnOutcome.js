import { useCallback } from 'react'

import { useDevice } from './useDevice'

/**
 * A function that waits for a save, tells a gloved hand how it went, and passes the outcome on. It vibrates as a
 * refusal when the save throws, or when `wentWell` is false of its answer.
 */
export function useVibrateOnOutcome () {
  const { haptics } = useDevice()

  return useCallback(async (saving, wentWell = () => true) => {
    const answer = await saving.catch((error) => {
      haptics.refused()
      throw error
    })

    if (wentWell(answer)) haptics.saved()
    else haptics.refused()
    return answer
  }, [haptics])
}
