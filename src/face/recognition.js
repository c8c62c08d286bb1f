// From a stream of readings to one name. A screen shows `match` where there is one, and `hint` otherwise.
import { recognitionHint } from './hints'
import { matchFace } from './matching'

const MISSES_BEFORE_NOT_RECOGNISED = 5
// The detector loses a face for a frame now and then, which does not mean that the person has gone.
const EMPTY_FRAMES_BEFORE_GONE = 3
const OFFER_AGAIN_AFTER_MS = 4000

export function startRecognition () {
  return { hint: 'noFace', match: null, misses: 0, emptyFrames: 0, handled: null }
}

/** Lets go of the shown name, once the supervisor has confirmed or dismissed it. */
export function resetRecognition (state, now) {
  const handled = state.match ? { employeeId: state.match.employeeId, at: now } : state.handled
  return { ...startRecognition(), hint: state.match ? 'nextPerson' : 'noFace', handled }
}

export function advanceRecognition (state, { reading, gallery, now }) {
  if (state.match) return state

  const emptyFrames = reading.faceCount === 0 ? state.emptyFrames + 1 : 0
  const next = { ...(emptyFrames >= EMPTY_FRAMES_BEFORE_GONE ? startRecognition() : state), emptyFrames }
  const hint = recognitionHint(reading)
  if (hint) return { ...next, hint }

  const match = matchFace(gallery, reading.vector)
  if (!match) {
    const misses = state.misses + 1
    return { ...next, misses, hint: misses >= MISSES_BEFORE_NOT_RECOGNISED ? 'notRecognised' : 'holdStill' }
  }
  if (wasJustHandled(state.handled, match, now)) return { ...next, misses: 0, hint: 'nextPerson' }
  return { ...next, misses: 0, hint: null, match }
}

function wasJustHandled (handled, match, now) {
  // The handset's clock can be set back, which must not shut anyone out.
  return handled?.employeeId === match.employeeId && Math.abs(now - handled.at) < OFFER_AGAIN_AFTER_MS
}
