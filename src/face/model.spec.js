// The whole pipeline with the real model. Only the detector is missing: the landmarks are model-labelled, by face-api.
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { FACE_VECTOR_LENGTH } from '@adit/rules'
import jpeg from 'jpeg-js'

import { loadFaceModel } from '../../test/support/faceModel'
import { androidFrame, colourIn, iosFrame, paintPicture } from './__fixtures__/cameraFrames'
import { faceInOval } from './__fixtures__/readings'
import {
  advanceEnrolment, advanceRecognition, buildGallery, matchFace, rgbaFrame, startEnrolment, startRecognition, yuvFrame
} from './index'
import { cosineSimilarity } from './vectors'

const FRAME = { width: 240, height: 320 }

function loadPortrait (file, labels) {
  const photo = jpeg.decode(readFileSync(path.join(__dirname, '../../dev/portraits', file)), { useTArray: true })
  return { photo, ...labels }
}

const eileen = loadPortrait('portrait-1.jpg', {
  box: { x: 66, y: 77, size: 108 }, eyes: [[99, 101], [141, 104]], mouth: [[97, 142], [140, 143]]
})
const grace = loadPortrait('portrait-2.jpg', {
  box: { x: 156, y: 137, size: 214 }, eyes: [[222, 189], [306, 184]], mouth: [[233, 279], [302, 276]]
})

/** What a camera sees of a portrait that is held up in the oval. */
function holdUp (portrait, { brightness = 1, isMirrored = false, ...pose } = {}) {
  const face = faceInOval({ frame: FRAME, ...pose })
  const scale = face.box.height / portrait.box.size
  const left = face.box.x - portrait.box.x * scale
  const top = face.box.y - portrait.box.y * scale
  const flip = x => (isMirrored ? FRAME.width - 1 - x : x)
  const toFrame = ([x, y]) => ({ x: flip(left + x * scale), y: top + y * scale })

  const picture = paintPicture(FRAME.width, FRAME.height, (x, y) =>
    colourIn(portrait.photo, Math.round((flip(x) - left) / scale), Math.round((y - top) / scale))
      .map(value => value * brightness))
  return { picture, face: { ...face, eyes: portrait.eyes.map(toFrame), mouth: portrait.mouth.map(toFrame) } }
}

let model
let templates

function read (portrait, conditions, makeFrame = rgbaFrame) {
  const { picture, face } = holdUp(portrait, conditions)
  return model.readFrame(makeFrame(picture), [face])
}

async function enrol (employeeId, portrait) {
  let state = startEnrolment()
  for (const [step, right] of [0, 0.01, 0.02, 0.01].entries()) {
    state = advanceEnrolment(state, { reading: await read(portrait, { right }), now: step * 1500 })
  }
  return { employeeId, vector: state.template }
}

function recognise (reading) {
  return advanceRecognition(startRecognition(), { reading, gallery: buildGallery(templates), now: 0 })
}

beforeAll(async () => {
  model = await loadFaceModel()
  templates = [await enrol('eileen', eileen), await enrol('grace', grace)]
})

describe('the bundled model', () => {
  it('makes templates of the length that the server accepts', () => {
    expect(templates[0].vector).toHaveLength(FACE_VECTOR_LENGTH)
  })

  it.each([['eileen', eileen], ['grace', grace]])('recognises %s further off, in poor light', async (id, portrait) => {
    const reading = await read(portrait, { fill: 0.5, right: 0.2, brightness: 0.5 })

    expect(recognise(reading).match.employeeId).toBe(id)
  })

  it('scores two people far apart, which it does not when its input is prepared wrongly', () => {
    expect(cosineSimilarity(templates[0].vector, templates[1].vector)).toBeLessThan(0.65)
  })

  it('does not recognise someone who is not enrolled', async () => {
    const withoutGrace = buildGallery(templates.filter(template => template.employeeId !== 'grace'))

    expect(matchFace(withoutGrace, (await read(grace)).vector)).toBeNull()
  })

  it('asks for light at 15 % brightness', async () => {
    expect(recognise(await read(eileen, { brightness: 0.15 }))).toMatchObject({ hint: 'tooDark', match: null })
  })
})

describe.each([
  ['the back camera on Android', androidFrame, false],
  ['a mirroring front camera on Android', androidFrame, true],
  ['the back camera on iOS', iosFrame, false],
  ['a mirroring front camera on iOS', iosFrame, true]
])('one centred face from %s', (_, cameraFrame, isMirrored) => {
  let reading

  beforeAll(async () => {
    reading = await read(grace, { isMirrored }, picture => yuvFrame(cameraFrame(picture, { rowPadding: 16 })))
  })

  it('gets the same hint', () => {
    expect(advanceEnrolment(startEnrolment(), { reading, now: 0 }).hint).toBe('holdStill')
  })

  it('gets the same match', () => {
    expect(recognise(reading).match.employeeId).toBe('grace')
  })
})
