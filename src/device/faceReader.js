import { loadTensorflowModel } from 'react-native-fast-tflite'
import { createFaceDetector } from 'react-native-vision-camera-face-detector'
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets'

import faceModelAsset from '../../assets/models/face128.tflite'
import { faceFromDetector, readFrame, yuvFrame } from '../face'

// Reading every frame would heat the phone and recognise nobody sooner.
const MIN_MS_BETWEEN_READINGS = 120
const CPU_ONLY = []

let loading = null

async function loadModels () {
  const model = await loadTensorflowModel(faceModelAsset, CPU_ONLY)
  return { model, detector: createFaceDetector({ runLandmarks: true, runClassifications: true }) }
}

function loadModelsOnce () {
  loading ??= loadModels().catch(error => {
    loading = null
    throw error
  })
  return loading
}

/** Resolves to the worklet that turns camera frames into readings. The pixels never leave the camera's thread. */
export async function createFaceReader (onReading, onError) {
  const { model, detector } = await loadModelsOnce()
  const lastReadAt = createSynchronizable(0)
  const onFailure = message => onError(new Error(message))

  return frame => {
    'worklet'
    try {
      const now = performance.now()
      if (now - lastReadAt.getBlocking() < MIN_MS_BETWEEN_READINGS) return
      lastReadAt.setBlocking(now)

      const faces = detector.detectFaces(frame).map(faceFromDetector)
      const runModel = input => new Float32Array(model.runSync([input.buffer])[0])
      scheduleOnRN(onReading, readFrame(yuvFrame(frame), faces, runModel))
    } catch (error) {
      scheduleOnRN(onFailure, error.message)
    } finally {
      // The camera has only a few buffers, and stalls unless each is handed back.
      frame.dispose()
    }
  }
}
