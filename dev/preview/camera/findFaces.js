// face-api stands in for the phone's detector. Importing this file loads it.

import plainWasm from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm?url'
import simdWasm from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm?url'
import threadedWasm from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-threaded-simd.wasm?url'
import { detectAllFaces, nets, tf, TinyFaceDetectorOptions } from '@vladmandic/face-api'
import landmarkManifest from '@vladmandic/face-api/model/face_landmark_68_model-weights_manifest.json'
import landmarkWeights from '@vladmandic/face-api/model/face_landmark_68_model.bin?url'
import detectorManifest from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json'
import detectorWeights from '@vladmandic/face-api/model/tiny_face_detector_model.bin?url'

import { faceFromLandmarks } from './faceFromLandmarks'

const OPTIONS = new TinyFaceDetectorOptions({ inputSize: 320 })

async function loadWeights (net, [{ weights }], url) {
  const answer = await fetch(url)
  net.loadFromWeightMap(tf.io.decodeWeights(await answer.arrayBuffer(), weights))
}

tf.setWasmPaths({
  'tfjs-backend-wasm.wasm': plainWasm,
  'tfjs-backend-wasm-simd.wasm': simdWasm,
  'tfjs-backend-wasm-threaded-simd.wasm': threadedWasm
})
await tf.setBackend('wasm')
await loadWeights(nets.tinyFaceDetector, detectorManifest, detectorWeights)
await loadWeights(nets.faceLandmark68Net, landmarkManifest, landmarkWeights)

/** The faces in an image or ImageData. */
export async function findFaces (picture) {
  const tensor = tf.browser.fromPixels(picture)
  const found = await detectAllFaces(tensor, OPTIONS).withFaceLandmarks()
  tensor.dispose()
  return found.map(({ landmarks }) => faceFromLandmarks(landmarks.positions))
}
