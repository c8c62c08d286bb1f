import { useCallback, useEffect, useRef, useState } from 'react'

import { advanceRecognition, resetRecognition, startRecognition } from '../../face'
import { useDevice } from '../hooks/useDevice'
import { useIsOnShow } from '../hooks/useIsOnShow'
import { useGallery } from './useGallery'

// The next person may already be in view, and the second half of a double tap must not confirm them unread.
const PAUSE_BETWEEN_NAMES_MS = 600

/**
 * Turns a FaceViewfinder's readings into a `hint`, or a `match` of { employeeId, score }. A match stays until `release`
 * is called or the screen goes off show.
 */
export function useRecognition () {
  const { clock } = useDevice()
  const isOnShow = useIsOnShow()
  const gallery = useGallery()
  const [hint, setHint] = useState('noFace')
  const [match, setMatch] = useState(null)

  // It changes with every frame, and the screen need only render when the hint or the match does.
  const recognition = useRef(startRecognition())
  const releasedAt = useRef(0)

  const moveTo = useCallback((next) => {
    recognition.current = next
    setHint(next.hint)
    setMatch(next.match)
  }, [])

  useEffect(() => {
    if (!isOnShow) moveTo(startRecognition())
  }, [isOnShow, moveTo])

  return {
    hint: gallery ? hint : 'openingFaces',
    match,
    hasNoFaces: gallery?.length === 0,

    onReading (reading) {
      const now = clock.now()
      if (!gallery || Math.abs(now - releasedAt.current) < PAUSE_BETWEEN_NAMES_MS) return
      moveTo(advanceRecognition(recognition.current, { reading, gallery, now }))
    },

    release () {
      releasedAt.current = clock.now()
      moveTo(resetRecognition(recognition.current, releasedAt.current))
    }
  }
}
