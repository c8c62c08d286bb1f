import { paintPicture } from './__fixtures__/cameraFrames'
import { faceInOval } from './__fixtures__/readings'
import { rgbaFrame } from './frames'
import { readFrame } from './reading'

const SIZE = { width: 120, height: 160 }
const DAYLIGHT = [200, 160, 140]
const GLOOM = [30, 24, 21]

const face = faceInOval({ frame: SIZE })
const runModel = () => Float32Array.of(1, 0)

function scene ({ faceColour, background }) {
  const isOnFace = (x, y) => Math.hypot(x - SIZE.width / 2, y - SIZE.height / 2) < face.box.height / 2
  return rgbaFrame(paintPicture(SIZE.width, SIZE.height, (x, y) => (isOnFace(x, y) ? faceColour : background)))
}

const litFrame = scene({ faceColour: DAYLIGHT, background: DAYLIGHT })

describe('readFrame', () => {
  it('reads one face into plain data that holds no pixels', () => {
    expect(readFrame(litFrame, [face], runModel)).toStrictEqual({
      frame: SIZE, faceCount: 1, face, isDark: false, vector: [1, 0]
    })
  })

  it('keeps a vector unchanged when the model reuses its buffer', () => {
    const output = Float32Array.of(1, 0)
    const reading = readFrame(litFrame, [face], () => output)

    output.set([0, 1])

    expect(reading.vector).toEqual([1, 0])
  })

  it('makes no vector when nobody is there', () => {
    expect(readFrame(litFrame, [], runModel)).toMatchObject({ faceCount: 0, face: null, isDark: false, vector: null })
  })

  it('does not choose between two faces', () => {
    expect(readFrame(litFrame, [face, face], runModel)).toMatchObject({ faceCount: 2, face: null, vector: null })
  })

  it('counts a second face even when it is turned too far to read', () => {
    expect(readFrame(litFrame, [face, null], runModel)).toMatchObject({ faceCount: 2, vector: null })
  })

  it('makes no vector from a face that cannot be aligned', () => {
    const upsideDown = { ...face, eyes: face.mouth, mouth: face.eyes }

    expect(readFrame(litFrame, [upsideDown], runModel).vector).toBeNull()
  })
})

describe('light', () => {
  it('makes no vector from a face in the dark', () => {
    const frame = scene({ faceColour: GLOOM, background: GLOOM })

    expect(readFrame(frame, [face], runModel)).toMatchObject({ isDark: true, vector: null })
  })

  it('reports darkness in which no face was found', () => {
    expect(readFrame(scene({ faceColour: GLOOM, background: GLOOM }), [], runModel).isDark).toBe(true)
  })

  it('calls a face dark when only the sky behind it is bright', () => {
    expect(readFrame(scene({ faceColour: GLOOM, background: [255, 255, 255] }), [face], runModel).isDark).toBe(true)
  })

  it('accepts a face lit by a torch in a black tunnel', () => {
    expect(readFrame(scene({ faceColour: DAYLIGHT, background: [0, 0, 0] }), [face], runModel).isDark).toBe(false)
  })

  it('does not take dark skin for darkness', () => {
    expect(readFrame(scene({ faceColour: [52, 34, 28], background: DAYLIGHT }), [face], runModel).isDark).toBe(false)
  })
})
