import { centreOfPoints } from '../../../src/face/geometry'

// Places among the 68 landmarks. An eye's six go round it from its corner.
const EYES = [[36, 42], [42, 48]]
const MOUTH_CORNERS = [48, 54]
const NOSE_TIP = 30

// How far the tip of a nose stands out, as a share of the distance between the eyes.
const NOSE_DEPTH = 0.55
const OPEN_EYE_HEIGHT_PER_WIDTH = 0.3
// The landmarks stop at the brows, and a face goes on for this share of their height.
const FOREHEAD = 0.25

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)
const degrees = (radians) => radians * 180 / Math.PI

function boxAround (points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)]
  const [left, chin] = [Math.min(...xs), Math.max(...ys)]
  const height = (chin - Math.min(...ys)) * (1 + FOREHEAD)
  return { x: left, y: chin - height, width: Math.max(...xs) - left, height }
}

function chanceOpen (eye) {
  const height = (distance(eye[1], eye[5]) + distance(eye[2], eye[4])) / 2
  return Math.min(1, height / distance(eye[0], eye[3]) / OPEN_EYE_HEIGHT_PER_WIDTH)
}

/** A face as src/face takes it. The phone's detector measures angles and eyes; here they are rough estimates. */
export function faceFromLandmarks (points) {
  const outlines = EYES.map((range) => points.slice(...range))
  const eyes = outlines.map(centreOfPoints)
  const roll = Math.atan2(eyes[1].y - eyes[0].y, eyes[1].x - eyes[0].x)

  const [nose, bridge] = [points[NOSE_TIP], centreOfPoints(eyes)]
  const noseAside = (nose.x - bridge.x) * Math.cos(roll) + (nose.y - bridge.y) * Math.sin(roll)

  return {
    box: boxAround(points),
    eyes,
    mouth: MOUTH_CORNERS.map((place) => ({ x: points[place].x, y: points[place].y })),
    yaw: degrees(Math.atan2(noseAside, NOSE_DEPTH * distance(...eyes))),
    roll: degrees(roll),
    eyesOpen: outlines.map(chanceOpen)
  }
}
