import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { signatureSvg } from '../../signatureSvg.mjs'

// The phone's pad drops points that are nearer than this, so a tap with a shaking finger is still a dot.
const LEAST_STEP = 5
const SURFACE = { ...StyleSheet.absoluteFillObject, touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }

function pointOf ({ clientX, clientY, currentTarget }) {
  const { left, top } = currentTarget.getBoundingClientRect()
  return { x: clientX - left, y: clientY - top }
}

export function SignaturePad ({ onChange, onDrawingChange, penColor, backgroundColor, style }) {
  const strokes = useRef([])
  const drawn = useRef('')
  const [markup, setMarkup] = useState('')

  const reportEmpty = useEffectEvent(() => onChange(null))
  useEffect(() => { reportEmpty() }, [])

  function addPoint (event) {
    const { clientWidth: width, clientHeight: height } = event.currentTarget
    strokes.current.at(-1).push(pointOf(event))
    drawn.current = signatureSvg({ width, height, strokes: strokes.current, penColor })
    setMarkup(drawn.current)
  }

  function handleStart (event) {
    event.currentTarget.setPointerCapture(event.pointerId)
    strokes.current.push([])
    addPoint(event)
    onDrawingChange(true)
  }

  function handleMove (event) {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return
    const [last, point] = [strokes.current.at(-1).at(-1), pointOf(event)]
    if (Math.hypot(point.x - last.x, point.y - last.y) > LEAST_STEP) addPoint(event)
  }

  function handleEnd () {
    onDrawingChange(false)
    onChange(strokes.current.some((points) => points.length > 1) ? drawn.current : null)
  }

  return (
    <View style={[style, { backgroundColor }]}>
      <div
        className='signature-pad'
        style={SURFACE}
        onPointerDown={handleStart}
        onPointerMove={handleMove}
        onLostPointerCapture={handleEnd}
        dangerouslySetInnerHTML={{ __html: markup }}
      />
    </View>
  )
}
