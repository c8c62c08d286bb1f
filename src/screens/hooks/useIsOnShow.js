import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsInForeground } from '../../store/runtime'

/** True while the screen is on top and the app is in the foreground. The camera and the GPS run only then. */
export function useIsOnShow () {
  const isFocused = useIsFocused()
  return useSelector(selectIsInForeground) && isFocused
}
