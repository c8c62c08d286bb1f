import { useEffect, useEffectEvent, useRef } from 'react'
import { View } from 'react-native'

import { film } from './film'

const CANVAS = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }
const MIRRORED_CANVAS = { ...CANVAS, transform: 'scaleX(-1)' }

/** Shows a scene while it is active, and reports what `read` finds in its pixels. */
export function Viewfinder ({ isActive, isMirrored, frame, openScene, read, onRead, onError, style }) {
  const canvas = useRef(null)
  const report = useEffectEvent(onRead)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    if (!isActive) return
    const shutter = new AbortController()
    const { signal } = shutter
    film(canvas.current, { openScene, read, signal, onRead: (found) => report(found) })
      .catch((error) => signal.aborted || reportError(error))
    return () => shutter.abort()
  }, [isActive, openScene, read])

  return (
    <View style={style}>
      {isActive && <canvas ref={canvas} {...frame} style={isMirrored ? MIRRORED_CANVAS : CANVAS} />}
    </View>
  )
}
