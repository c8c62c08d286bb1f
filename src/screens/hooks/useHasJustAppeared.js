import { useEffect, useState } from 'react'

/** How long after the screen changes a tap may still be meant for what was there before. */
export const STRAY_TAP_MS = 900

/** True for a moment after mounting, for a button that must not take the second half of a double tap. */
export function useHasJustAppeared () {
  const [hasJustAppeared, setHasJustAppeared] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setHasJustAppeared(false), STRAY_TAP_MS)
    return () => clearTimeout(timer)
  }, [])

  return hasJustAppeared
}
