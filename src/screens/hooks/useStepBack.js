import { usePreventRemove } from '@react-navigation/native'

/** For a step inside a screen: while it is mounted, any back button or gesture calls `onBack` and the screen stays. */
export function useStepBack (onBack) {
  usePreventRemove(true, () => onBack())
}
