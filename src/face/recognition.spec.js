import { FACE_IN_THE_DARK, NOBODY, readingOf, TWO_FACES } from './__fixtures__/readings'
import { distinctVector } from './__fixtures__/vectors'
import { buildGallery } from './matching'
import { advanceRecognition, resetRecognition, startRecognition } from './recognition'

const ana = readingOf(distinctVector(0))
const ben = readingOf(distinctVector(1))
const stranger = readingOf(distinctVector(2))
const gallery = buildGallery([{ employeeId: 'ana', vector: ana.vector }, { employeeId: 'ben', vector: ben.vector }])

const times = (count, reading) => Array(count).fill(reading)

function show (readings, { from = startRecognition(), now = 0 } = {}) {
  return readings.reduce((state, reading) => advanceRecognition(state, { reading, gallery, now }), from)
}

describe('recognition', () => {
  it('names an enrolled person on their first frame', () => {
    expect(show([ana])).toMatchObject({ hint: null, match: { employeeId: 'ana', score: 1 } })
  })

  it('does not make a queue pose as carefully as enrolment does', () => {
    const casual = readingOf(ana.vector, { right: 0.3, fill: 0.4, yaw: 20, eyesOpen: [0, 0] })

    expect(show([casual]).match.employeeId).toBe('ana')
  })

  it.each([
    ['an empty frame', 'noFace', NOBODY],
    ['a face in the dark', 'tooDark', FACE_IN_THE_DARK],
    ['darkness that hides the face', 'tooDark', { ...NOBODY, isDark: true }],
    ['two faces', 'manyFaces', TWO_FACES],
    ['a face in profile', 'lookAtCamera', { ...NOBODY, faceCount: 1 }],
    ['a face that could not be aligned', 'lookAtCamera', readingOf(null)],
    ['a face in the part of the frame that the view crops off', 'centreFace', readingOf(ana.vector, { down: 0.6 })]
  ])('answers %s with the hint %s and no match', (_, hint, reading) => {
    expect(show(times(10, reading))).toMatchObject({ hint, match: null })
  })

  it('keeps a shown name whoever steps in front of the camera', () => {
    expect(show([ana, ben, TWO_FACES, ...times(10, NOBODY), ben]).match.employeeId).toBe('ana')
  })
})

describe('a face that matches nobody', () => {
  it('is given a few frames', () => {
    expect(show(times(4, stranger))).toMatchObject({ hint: 'holdStill', match: null })
  })

  it('is not recognised after five', () => {
    expect(show(times(5, stranger))).toMatchObject({ hint: 'notRecognised', match: null })
  })

  it('gets that answer even if the detector loses it now and then', () => {
    expect(show([stranger, stranger, NOBODY, stranger, stranger, NOBODY, stranger]).hint).toBe('notRecognised')
  })

  it('is still named if a later frame matches, as when a mask comes off', () => {
    expect(show([...times(8, stranger), ana]).match.employeeId).toBe('ana')
  })

  it('does not count against the next person', () => {
    expect(show([...times(5, stranger), ...times(3, NOBODY), stranger]).hint).toBe('holdStill')
  })
})

describe('after a name is confirmed or dismissed', () => {
  const handledAt = 100_000
  const from = resetRecognition(show([ana]), handledAt)

  it('does not offer the same person again at once', () => {
    expect(show(times(10, ana), { from, now: handledAt + 3000 })).toMatchObject({ hint: 'nextPerson', match: null })
  })

  it('offers the next person at once', () => {
    expect(show([ben], { from, now: handledAt }).match.employeeId).toBe('ben')
  })

  it('offers the same person again after four seconds', () => {
    expect(show([ana], { from, now: handledAt + 4000 }).match.employeeId).toBe('ana')
  })

  it('offers the same person again once they have left and come back', () => {
    expect(show([...times(3, NOBODY), ana], { from, now: handledAt }).match.employeeId).toBe('ana')
  })

  it('does not take one lost frame for leaving', () => {
    expect(show([ana, NOBODY, ana], { from, now: handledAt }).match).toBeNull()
  })

  it('still holds the person back after a double tap', () => {
    expect(show([ana], { from: resetRecognition(from, handledAt), now: handledAt }).match).toBeNull()
  })

  it('does not shut the person out when the clock is set back', () => {
    expect(show([ana], { from, now: handledAt - 60_000 }).match.employeeId).toBe('ana')
  })
})
