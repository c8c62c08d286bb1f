import { centreOfBox } from '../geometry'
import { ovalInFrame } from '../oval'

export const FRAME = { width: 480, height: 640 }

/** A face fit for enrolment unless told otherwise. `fill`, `right` and `down` are shares of the oval's height. */
export function faceInOval ({ fill = 0.7, right = 0, down = 0, frame = FRAME, ...pose } = {}) {
  const oval = ovalInFrame(frame)
  const centre = centreOfBox(oval)
  const size = fill * oval.height
  const at = (x, y) => ({ x: centre.x + right * oval.height + x * size, y: centre.y + down * oval.height + y * size })
  return {
    box: { ...at(-0.5, -0.5), width: size, height: size },
    eyes: [at(-0.18, -0.12), at(0.18, -0.12)],
    mouth: [at(-0.15, 0.27), at(0.15, 0.27)],
    yaw: 0,
    roll: 0,
    eyesOpen: [1, 1],
    ...pose
  }
}

export function readingOf (vector, pose) {
  return { frame: FRAME, faceCount: 1, face: faceInOval(pose), isDark: false, vector }
}

export const NOBODY = { frame: FRAME, faceCount: 0, face: null, isDark: false, vector: null }
export const TWO_FACES = { ...NOBODY, faceCount: 2 }
export const FACE_IN_THE_DARK = { ...readingOf(null), isDark: true }
