import fc from 'fast-check'

import { paintPicture } from './__fixtures__/cameraFrames'
import { alignFace, canAlign, FACE_INPUT_SIZE } from './alignment'
import { rgbaFrame } from './frames'

// Red is x and green is y, so each pixel of the model's input tells where in the frame it came from.
const frame = rgbaFrame(paintPicture(256, 256, (x, y) => [x, y, 255]))

function faceAt (place) {
  return {
    eyes: [place(38.2946, 51.6963), place(73.5318, 51.5014)],
    mouth: [place(41.5493, 92.3655), place(70.7299, 92.2041)]
  }
}

function placement ({ degrees = 0, scale = 1, centreX = 128, centreY = 128 }) {
  const cos = scale * Math.cos(degrees * Math.PI / 180)
  const sin = scale * Math.sin(degrees * Math.PI / 180)
  return (x, y) => ({ x: centreX + (x - 56) * cos - (y - 56) * sin, y: centreY + (x - 56) * sin + (y - 56) * cos })
}

function colourOf (input, x, y) {
  const start = (y * FACE_INPUT_SIZE + x) * 3
  return Array.from(input.slice(start, start + 3))
}

describe('alignFace', () => {
  it('gives 112 × 112 × 3 floats, because the phone ignores an input of any other size', () => {
    const input = alignFace(frame, faceAt(placement({})))

    expect(input).toBeInstanceOf(Float32Array)
    expect(input.buffer.byteLength).toBe(112 * 112 * 3 * 4)
  })

  it('gives red, green and blue from 0 to 255, because on a scale of 0 to 1 all strangers match', () => {
    const input = alignFace(frame, faceAt(placement({ centreX: 100, centreY: 150 })))

    expect(colourOf(input, 56, 56)).toEqual([100, 150, 255])
  })

  it('undoes any tilt, size and position of the face', () => {
    const poses = fc.record({
      degrees: fc.integer({ min: -40, max: 40 }),
      scale: fc.double({ min: 0.5, max: 1.3, noNaN: true }),
      centreX: fc.integer({ min: 110, max: 145 }),
      centreY: fc.integer({ min: 110, max: 145 })
    })

    fc.assert(fc.property(poses, fc.nat(111), fc.nat(111), (pose, x, y) => {
      const place = placement(pose)

      const [sourceX, sourceY] = colourOf(alignFace(frame, faceAt(place)), x, y)

      expect(Math.hypot(sourceX - place(x, y).x, sourceY - place(x, y).y)).toBeLessThan(0.75)
    }), { seed: 1 })
  })

  it('gives the same input whichever eye and corner the detector calls left', () => {
    const face = faceAt(placement({ degrees: 8 }))
    const swapped = { eyes: [face.eyes[1], face.eyes[0]], mouth: [face.mouth[1], face.mouth[0]] }

    expect(alignFace(frame, swapped)).toEqual(alignFace(frame, face))
  })
})

describe('canAlign', () => {
  it('accepts a tilted head', () => {
    expect(canAlign(frame, faceAt(placement({ degrees: 30 })))).toBe(true)
  })

  it.each([
    ['is upside down', { degrees: 180 }],
    ['lies on its side', { degrees: 90 }],
    ['has an eye outside the frame', { centreX: 5 }],
    ['has all its landmarks on one spot', { scale: 0 }],
    ['has landmarks that are not numbers', { scale: NaN }]
  ])('refuses a face that %s', (_, pose) => {
    expect(canAlign(frame, faceAt(placement(pose)))).toBe(false)
  })
})
