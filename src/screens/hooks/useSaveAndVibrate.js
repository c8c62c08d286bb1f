import { useDispatch } from 'react-redux'

import { useDevice } from './useDevice'

/**
 * A function that dispatches a save and tells a gloved hand how it went. It vibrates as a refusal when the save throws,
 * or when `wentWell` is false of its answer.
 */
export function useSaveAndVibrate () {
  const dispatch = useDispatch()
  const { haptics } = useDevice()

  return async (save, wentWell = () => true) => {
    const answer = await dispatch(save).catch((error) => {
      haptics.refused()
      throw error
    })
    if (wentWell(answer)) haptics.saved()
    else haptics.refused()
    return answer
  }
}
