// A still picture's faces are found once. After that, their landmarks are moved along with the picture.

import { ovalInFrame } from '../../../src/face'
import { centreOfBox } from '../../../src/face/geometry'
import { loadImage } from './scenes'

// Shares of the oval's height.
const FACE_HEIGHT = 0.7
const OFF_CENTRE = 0.3
const SWAY = 0.015

const stills = new Map()

async function studyStill (url) {
  const [image, { findFaces }] = await Promise.all([loadImage(url), import('./findFaces')])
  const faces = await findFaces(image)
  const [largest] = faces.map((face) => face.box).sort((a, b) => b.height - a.height)
  return { image, faces, focus: largest ?? { x: 0, y: 0, width: image.width, height: image.height } }
}

function studyOnce (url) {
  if (!stills.has(url)) stills.set(url, studyStill(url))
  return stills.get(url)
}

/** Draws a still with its main face `height` tall and centred on `centre`. Answers with where its faces now are. */
function place (context, { image, faces, focus }, centre, height) {
  const scale = height / focus.height
  const from = centreOfBox(focus)
  const move = ({ x, y }) => ({ x: centre.x + (x - from.x) * scale, y: centre.y + (y - from.y) * scale })

  const corner = move({ x: 0, y: 0 })
  // A portrait has little room above the head, so its top row of pixels is drawn on up to the frame's edge.
  context.drawImage(image, 0, 0, image.width, 1, corner.x, 0, image.width * scale, Math.max(0, corner.y + 1))
  context.drawImage(image, corner.x, corner.y, image.width * scale, image.height * scale)

  return faces.map(({ box, eyes, mouth, ...pose }) => ({
    ...pose,
    box: { ...move(box), width: box.width * scale, height: box.height * scale },
    eyes: eyes.map(move),
    mouth: mouth.map(move)
  }))
}

/** A scene of one picture that fits the oval, or of several side by side. Each sways a little, as a person does. */
export async function openStills (frame, urls, isOffCentre) {
  const studied = await Promise.all(urls.map(studyOnce))
  const { height: ovalHeight } = ovalInFrame(frame)
  const columnWidth = frame.width / studied.length

  function drawColumn (context, still, column) {
    const seconds = performance.now() / 1000 + column
    const centre = {
      x: (column + 0.5) * columnWidth + ovalHeight * (SWAY * Math.sin(seconds) + (isOffCentre ? OFF_CENTRE : 0)),
      y: frame.height / 2 + ovalHeight * SWAY * Math.cos(0.7 * seconds)
    }

    context.save()
    context.beginPath()
    context.rect(column * columnWidth, 0, columnWidth, frame.height)
    context.clip()
    const faces = place(context, still, centre, ovalHeight * FACE_HEIGHT / Math.sqrt(studied.length))
    context.restore()
    return faces.filter(({ box }) => context.isPointInPath(centreOfBox(box).x, centreOfBox(box).y))
  }

  return { draw: (context) => studied.flatMap((still, column) => drawColumn(context, still, column)) }
}
