import { useEffect } from 'react'

import { useDevice } from '../hooks/useDevice'

export function useKeepAwake () {
  const { screen } = useDevice()
  useEffect(() => screen.keepAwake(), [screen])
}
