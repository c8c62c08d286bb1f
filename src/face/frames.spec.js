import { androidFrame, iosFrame, paintPicture } from './__fixtures__/cameraFrames'
import { rgbaFrame, yuvFrame } from './frames'
import { sampleRgb } from './sampling'

const VIDEO_RANGE = 'yuv-420-8-bit-video'
const picture = paintPicture(60, 80, (x, y) => [20 + 3 * x, 30 + 2 * y, 220 - x - y])

const LAYOUTS = [
  ['Android, with U and V apart', androidFrame(picture, { chromaStride: 1 })],
  ['Android, with U and V apart and padded rows', androidFrame(picture, { chromaStride: 1, rowPadding: 34 })],
  ['Android, with U and V interleaved', androidFrame(picture, { chromaStride: 2 })],
  ['Android, with U and V interleaved and padded rows', androidFrame(picture, { chromaStride: 2, rowPadding: 4 })],
  ['Android, in video range', androidFrame(picture, { pixelFormat: VIDEO_RANGE })],
  ['iOS', iosFrame(picture)],
  ['iOS, with padded rows', iosFrame(picture, { rowPadding: 4 })],
  ['iOS, in video range', iosFrame(picture, { pixelFormat: VIDEO_RANGE })]
]

function colourAt (frame, x, y) {
  return Array.from(sampleRgb(frame, { size: 1, origin: { x, y }, across: { x: 1, y: 0 }, down: { x: 0, y: 1 } }))
}

function largestDifference (values, otherValues) {
  return Math.max(...Array.from(values, (value, i) => Math.abs(value - otherValues[i])))
}

describe('an RGBA frame', () => {
  it('gives the colour of a pixel', () => {
    expect(colourAt(rgbaFrame(picture), 10, 20)).toEqual([50, 70, 190])
  })

  it('blends the four pixels around a point between them', () => {
    const oneRedPixel = paintPicture(4, 4, (x, y) => [x === 2 && y === 2 ? 200 : 0, 0, 0])

    expect(colourAt(rgbaFrame(oneRedPixel), 1.5, 1.25)).toEqual([25, 0, 0])
  })

  it.each([[-5, 10], [10, -5], [65, 10], [10, 85]])('is black beyond its edge, at %d, %d', (x, y) => {
    expect(colourAt(rgbaFrame(picture), x, y)).toEqual([0, 0, 0])
  })
})

describe.each(LAYOUTS)('a camera frame from %s', (_, cameraFrame) => {
  it('shows the picture that it was made from, from corner to corner', () => {
    const grid = { size: 21, origin: { x: 0.5, y: 0.5 }, across: { x: 2.89, y: 0 }, down: { x: 0, y: 3.89 } }

    const sampled = sampleRgb(yuvFrame(cameraFrame), grid)

    expect(largestDifference(sampled, sampleRgb(rgbaFrame(picture), grid))).toBeLessThanOrEqual(3)
  })

  it('is black, not green, beyond its edge', () => {
    expect(colourAt(yuvFrame(cameraFrame), 62, 10)).toEqual([0, 0, 0])
  })
})

describe('a camera frame that would be misread', () => {
  it('is refused when it has ten bits a sample', () => {
    const cameraFrame = { ...iosFrame(picture), pixelFormat: 'yuv-420-10-bit-full' }

    expect(() => yuvFrame(cameraFrame)).toThrow('yuv-420-10-bit-full')
  })

  it('is refused when it is not upright', () => {
    const cameraFrame = { ...androidFrame(picture), orientation: 'left' }

    expect(() => yuvFrame(cameraFrame)).toThrow('not upright')
  })
})
