import { centreOfPoints } from './geometry'
import { sampleRgb } from './sampling'

export const FACE_INPUT_SIZE = 112

// Where the model expects the eyes and the corners of the mouth, each pair from left to right in the picture.
const MODEL_LANDMARKS = [
  { x: 38.2946, y: 51.6963 },
  { x: 73.5318, y: 51.5014 },
  { x: 41.5493, y: 92.3655 },
  { x: 70.7299, y: 92.2041 }
]

// Detectors disagree on whose left "left" is, and with the sides swapped nearly all strangers match.
function leftToRight (pair) {
  'worklet'
  return pair[0].x <= pair[1].x ? pair : [pair[1], pair[0]]
}

// Fits the turn, scale and shift that bring the landmarks closest to the model's (least squares), then inverts
// them to find where each pixel of the model's input lies in the frame.
function gridOverLandmarks (landmarks) {
  'worklet'
  const frameCentre = centreOfPoints(landmarks)
  const modelCentre = centreOfPoints(MODEL_LANDMARKS)
  let spread = 0
  let dot = 0
  let cross = 0
  for (let i = 0; i < landmarks.length; i++) {
    const from = { x: landmarks[i].x - frameCentre.x, y: landmarks[i].y - frameCentre.y }
    const to = { x: MODEL_LANDMARKS[i].x - modelCentre.x, y: MODEL_LANDMARKS[i].y - modelCentre.y }
    spread += from.x * from.x + from.y * from.y
    dot += from.x * to.x + from.y * to.y
    cross += from.x * to.y - from.y * to.x
  }

  const inverse = spread / (dot * dot + cross * cross)
  const across = { x: dot * inverse, y: -cross * inverse }
  const down = { x: -across.y, y: across.x }
  const origin = {
    x: frameCentre.x - modelCentre.x * across.x - modelCentre.y * down.x,
    y: frameCentre.y - modelCentre.x * across.y - modelCentre.y * down.y
  }
  return { size: FACE_INPUT_SIZE, origin, across, down }
}

/** Whether the face is in the frame and the right way up. The model answers any picture, even a senseless one. */
export function canAlign (frame, face) {
  'worklet'
  const isInFrame = point => point.x >= 0 && point.y >= 0 && point.x < frame.width && point.y < frame.height
  const eyes = centreOfPoints(face.eyes)
  const mouth = centreOfPoints(face.mouth)
  const isUpright = mouth.y - eyes.y > Math.abs(mouth.x - eyes.x)
  return isUpright && face.eyes.every(isInFrame) && face.mouth.every(isInFrame)
}

/** The model's input: the face straightened and scaled to 112 × 112, as RGB values from 0 to 255. */
export function alignFace (frame, face) {
  'worklet'
  const grid = gridOverLandmarks([...leftToRight(face.eyes), ...leftToRight(face.mouth)])
  return new Float32Array(sampleRgb(frame, grid))
}
