import { useWindowDimensions } from 'react-native'

const NARROWEST_ROOMY_WIDTH = 260

/** True when large text leaves no room for decoration beside it, or for two columns. */
export function useIsCramped () {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < NARROWEST_ROOMY_WIDTH
}
