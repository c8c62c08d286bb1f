// Each function returns the key of the first thing to put right, or null when the reading will do.
import { centreOfBox, distanceBetweenCentres } from './geometry'
import { ovalInFrame } from './oval'

// Shares of the oval's height.
const MAX_OFF_CENTRE = 0.12
const MIN_FILL = 0.6
const MAX_FILL = 0.85

const MAX_ANGLE_DEGREES = 10
const MIN_EYE_OPEN = 0.5

function sceneHint ({ isDark, faceCount, face }) {
  if (isDark) return 'tooDark'
  if (faceCount === 0) return 'noFace'
  if (faceCount > 1) return 'manyFaces'
  return face ? null : 'lookAtCamera'
}

// A view crops off the frame above and below the oval, and nobody may be named whom the supervisor cannot see.
function outOfViewHint ({ frame, face }) {
  const oval = ovalInFrame(frame)
  const { y } = centreOfBox(face.box)
  return y < oval.y || y > oval.y + oval.height ? 'centreFace' : null
}

function poseHint ({ frame, face }) {
  const oval = ovalInFrame(frame)
  if (distanceBetweenCentres(face.box, oval) > MAX_OFF_CENTRE * oval.height) return 'centreFace'
  if (face.box.height < MIN_FILL * oval.height) return 'moveCloser'
  if (face.box.height > MAX_FILL * oval.height) return 'moveBack'
  if (Math.abs(face.yaw) > MAX_ANGLE_DEGREES) return 'lookAtCamera'
  if (Math.abs(face.roll) > MAX_ANGLE_DEGREES) return 'levelHead'
  return face.eyesOpen.every(chance => chance >= MIN_EYE_OPEN) ? null : 'openEyes'
}

function unreadHint ({ vector }) {
  return vector ? null : 'lookAtCamera'
}

export function recognitionHint (reading) {
  return sceneHint(reading) ?? outOfViewHint(reading) ?? unreadHint(reading)
}

export function enrolmentHint (reading) {
  return sceneHint(reading) ?? poseHint(reading) ?? unreadHint(reading)
}
