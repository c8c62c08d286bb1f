import { useCallback, useEffect, useRef, useState } from 'react'

import { useDevice } from '../../hooks/useDevice'
import { STRAY_TAP_MS } from '../../hooks/useHasJustAppeared'

const MESSAGE_MS = 3000

/**
 * For a list that cannot always stay still. For a moment after `noteMove`, `allowsTap` answers false and tells the user:
 * that tap was aimed at whatever was there before.
 */
export function useStrayTapGuard () {
  const { haptics } = useDevice()
  const [isSettling, setIsSettling] = useState(false)
  const [hasRefusedTap, setHasRefusedTap] = useState(false)

  // In a ref, so that the rows are handed a function that never changes and so never renders them again.
  const settling = useRef(null)
  useEffect(() => () => clearTimeout(settling.current), [])

  useEffect(() => {
    if (!hasRefusedTap) return
    const timer = setTimeout(() => setHasRefusedTap(false), MESSAGE_MS)
    return () => clearTimeout(timer)
  }, [hasRefusedTap])

  const noteMove = useCallback(() => {
    clearTimeout(settling.current)
    setIsSettling(true)
    settling.current = setTimeout(() => {
      settling.current = null
      setIsSettling(false)
    }, STRAY_TAP_MS)
  }, [])

  const allowsTap = useCallback(() => {
    const isStray = settling.current !== null
    setHasRefusedTap(isStray)
    if (isStray) haptics.refused()
    return !isStray
  }, [haptics])

  return { isSettling, hasRefusedTap, noteMove, allowsTap }
}
