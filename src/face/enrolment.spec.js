import { FACE_IN_THE_DARK, NOBODY, readingOf, TWO_FACES } from './__fixtures__/readings'
import { distinctVector, vectorScoring } from './__fixtures__/vectors'
import { advanceEnrolment, startEnrolment } from './enrolment'

const anaVector = distinctVector(0)
const ana = readingOf(anaVector)
const ben = readingOf(distinctVector(1))
const anaPosed = pose => readingOf(anaVector, pose)
const anaVaried = variant => readingOf(vectorScoring(0.96, anaVector, variant))

/** Plays readings, each under its time in ms. */
function play (timeline) {
  return Object.entries(timeline)
    .reduce((state, [ms, reading]) => advanceEnrolment(state, { reading, now: Number(ms) }), startEnrolment())
}

const hold = reading => play({ 0: reading, 100: reading })

describe('positioning', () => {
  it.each([
    ['an empty frame', 'noFace', NOBODY],
    ['two faces', 'manyFaces', TWO_FACES],
    ['a face in the dark', 'tooDark', FACE_IN_THE_DARK],
    ['a face left of centre', 'centreFace', anaPosed({ right: -0.15 })],
    ['a face below centre', 'centreFace', anaPosed({ down: 0.15 })],
    ['a face that fills 59 % of the oval', 'moveCloser', anaPosed({ fill: 0.59 })],
    ['a face that fills 86 % of the oval', 'moveBack', anaPosed({ fill: 0.86 })],
    ['a yaw of 11°', 'lookAtCamera', anaPosed({ yaw: 11 })],
    ['a yaw of -11°', 'lookAtCamera', anaPosed({ yaw: -11 })],
    ['a roll of 11°', 'levelHead', anaPosed({ roll: 11 })],
    ['a roll of -11°', 'levelHead', anaPosed({ roll: -11 })],
    ['one closed eye', 'openEyes', anaPosed({ eyesOpen: [0.9, 0.2] })],
    ['a face that could not be aligned', 'lookAtCamera', readingOf(null)]
  ])('answers %s with the hint %s and no capture', (_, hint, reading) => {
    expect(hold(reading)).toMatchObject({ hint, captures: [] })
  })

  it.each([
    { fill: 0.6 }, { fill: 0.85 }, { yaw: 10, roll: -10 }, { yaw: -10, roll: 10 }, { right: 0.05, down: -0.05 }
  ])('captures a face at %j', pose => {
    expect(hold(anaPosed(pose)).captures).toEqual([anaVector])
  })

  it('asks a moving face to hold still, and does not capture it', () => {
    const state = play({ 0: anaPosed({ right: -0.05 }), 100: anaPosed({ right: 0.05 }) })

    expect(state).toMatchObject({ hint: 'holdStill', captures: [] })
  })

  it('keeps its captures while the person corrects their position', () => {
    expect(play({ 0: ana, 100: ana, 200: anaPosed({ right: 0.3 }) }).captures).toHaveLength(1)
  })
})

describe('spacing', () => {
  it('never captures frames in a row', () => {
    expect(play({ 0: ana, 100: ana, 200: anaVaried(0), 300: anaVaried(1) }).captures).toHaveLength(1)
  })

  it('captures again soon when the face looks a little different', () => {
    expect(play({ 0: ana, 100: ana, 700: anaVaried(0) }).captures).toHaveLength(2)
  })

  it('waits longer while the face looks just the same', () => {
    expect(play({ 0: ana, 100: ana, 700: ana, 1500: ana }).captures).toHaveLength(1)
  })

  it('still enrols someone who holds perfectly still', () => {
    expect(play({ 0: ana, 100: ana, 1600: ana, 3100: ana }).status).toBe('done')
  })
})

describe('the template', () => {
  const threeCaptures = { 0: ana, 100: anaVaried(0), 700: anaVaried(1), 1300: anaVaried(2) }

  it('does not exist before the third capture', () => {
    expect(play({ 0: ana, 100: ana, 1600: ana })).toMatchObject({ status: 'capturing', template: null })
  })

  it('gives each of the three captures equal weight', () => {
    const { template } = play(threeCaptures)

    expect(template.slice(-3).map(value => value / template[0])).toEqual(Array(3).fill(expect.closeTo(0.28 / 2.88, 6)))
  })

  it('has unit length', () => {
    expect(Math.hypot(...play(threeCaptures).template)).toBeCloseTo(1, 9)
  })

  it('does not change once it is made', () => {
    expect(play({ ...threeCaptures, 5000: ben, 5100: ben })).toEqual(play(threeCaptures))
  })
})

describe('a second person stepping in', () => {
  it('has the captures refused and thrown away', () => {
    expect(play({ 0: ana, 100: ana, 1600: ana, 3100: ben }))
      .toMatchObject({ status: 'refused', hint: 'notSamePerson', captures: [], template: null })
  })

  it('is not then enrolled in place of the first', () => {
    expect(play({ 0: ana, 100: ana, 2000: ben, 4000: ben, 6000: ben, 8000: ben, 10000: ben }).status).toBe('refused')
  })
})
