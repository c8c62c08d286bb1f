import { centreOfBox } from './geometry'
import { sampleRgb } from './sampling'

// The model fails on half of all faces at 15 % of normal light, where even white is below this level.
const LIT_LEVEL = 40
const MIN_LIT_SHARE = 0.1
// The edges of a face's box hold background, which at a tunnel mouth can be bright sky.
const MIDDLE_SHARE = 0.6
const GRID_SIZE = 12

function gridOverMiddle (box) {
  'worklet'
  const centre = centreOfBox(box)
  const width = box.width * MIDDLE_SHARE
  const height = box.height * MIDDLE_SHARE
  return {
    size: GRID_SIZE,
    origin: { x: centre.x - width / 2, y: centre.y - height / 2 },
    across: { x: width / (GRID_SIZE - 1), y: 0 },
    down: { x: 0, y: height / (GRID_SIZE - 1) }
  }
}

/** Judges by the brightest tenth of the box. An average would take dark skin in good light for darkness. */
export function isTooDark (frame, box) {
  'worklet'
  const pixels = sampleRgb(frame, gridOverMiddle(box))
  let litCount = 0
  for (let i = 0; i < pixels.length; i += 3) {
    if (Math.max(pixels[i], pixels[i + 1], pixels[i + 2]) >= LIT_LEVEL) litCount++
  }
  return litCount < MIN_LIT_SHARE * GRID_SIZE * GRID_SIZE
}
