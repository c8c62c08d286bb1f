// From a stream of readings to one template. `status` goes from 'capturing' to 'done' or 'refused', and stays there.
import { distanceBetweenCentres } from './geometry'
import { enrolmentHint } from './hints'
import { isSamePerson } from './matching'
import { averageTemplate, cosineSimilarity } from './vectors'

export const CAPTURES_PER_TEMPLATE = 3

// Three frames in a row are nearly one picture, and make a poor template. So a capture waits the short gap, and then
// up to the long gap for the face to look a little different.
const SHORT_GAP_MS = 600
const LONG_GAP_MS = 1500
const SAME_PICTURE_SCORE = 0.98

// A face that moves by more than this share of its height from one frame to the next is likely to be blurred.
const MAX_MOVEMENT = 0.08

export function startEnrolment () {
  return { status: 'capturing', hint: 'noFace', captures: [], template: null, capturedAt: null, lastBox: null }
}

export function advanceEnrolment (state, { reading, now }) {
  if (state.status !== 'capturing') return state

  const hint = enrolmentHint(reading)
  if (hint) return { ...state, hint, lastBox: null }

  const { face, vector } = reading
  const next = { ...state, hint: 'holdStill', lastBox: face.box }
  return isStill(face.box, state.lastBox) && isCaptureDue(state, vector, now) ? capture(next, vector, now) : next
}

function isStill (box, lastBox) {
  return lastBox !== null && distanceBetweenCentres(box, lastBox) <= MAX_MOVEMENT * box.height
}

function isCaptureDue ({ captures, capturedAt }, vector, now) {
  if (captures.length === 0) return true
  const isNewPicture = captures.every(earlier => cosineSimilarity(earlier, vector) < SAME_PICTURE_SCORE)
  return Math.abs(now - capturedAt) >= (isNewPicture ? SHORT_GAP_MS : LONG_GAP_MS)
}

function capture (state, vector, now) {
  // Starting again unasked could enrol the second person under the first one's name.
  if (!state.captures.every(earlier => isSamePerson(earlier, vector))) {
    return { ...startEnrolment(), status: 'refused', hint: 'notSamePerson' }
  }

  const captures = [...state.captures, vector]
  if (captures.length < CAPTURES_PER_TEMPLATE) return { ...state, captures, capturedAt: now }
  return { ...state, status: 'done', hint: null, captures, capturedAt: now, template: averageTemplate(captures) }
}
