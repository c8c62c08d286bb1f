import { useEffect, useEffectEvent, useState } from 'react'
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera'

import { CameraPreview } from './CameraPreview'
import { createFaceReader } from './faceReader'

const FRAME_OPTIONS = {
  // Android's preview is 4:3. Frames of another shape would put the oval that is judged beside the one that is drawn.
  targetResolution: CommonResolutions.VGA_4_3,
  pixelFormat: 'yuv',
  // The detector's points are upright on Android and follow the buffer on iOS. On an upright buffer they agree.
  enablePhysicalBufferRotation: true,
  // Frames that arrive during a reading are meant to be dropped, and need no warning.
  onFrameDropped: () => {}
}

export function FacePreview ({ facing, torch, onReading, onError }) {
  const [onFrame, setOnFrame] = useState()
  const reportReading = useEffectEvent(onReading)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    // The camera's thread can still be at work on a frame after the camera has closed.
    let isOpen = true
    const whileOpen = report => value => isOpen && report(value)

    createFaceReader(whileOpen(reportReading), whileOpen(reportError))
      .then(faceReader => setOnFrame(() => faceReader), whileOpen(reportError))
    return () => { isOpen = false }
  }, [])

  const output = useFrameOutput({ ...FRAME_OPTIONS, onFrame })

  return <CameraPreview facing={facing} torch={torch} output={output} onError={onError} />
}
