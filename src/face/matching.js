import { cosineSimilarity, lengthOf, toUnitLength } from './vectors'

// Both limits are inclusive, and in floating point 0.85 - 0.80 falls just short of 0.05.
const ROUNDING = 1e-9
const MIN_SCORE = 0.8 - ROUNDING
const MIN_MARGIN = 0.05 - ROUNDING

/** Prepares templates for matching: one for each employee, all made by the current model. */
export function buildGallery (templates) {
  return templates.map(({ employeeId, vector }) => ({ employeeId, vector, length: lengthOf(vector) }))
}

// Between unit vectors, squared distance = 2 - 2 × score, and that sum only grows. So the comparison can stop once
// it is too large, which for most strangers is within the first twenty or so of the 128 values.
function canReachScore (template, unitVector, score) {
  const { vector, length } = template
  let room = 2 - 2 * score + ROUNDING
  for (let i = 0, end = unitVector.length; i < end && room >= 0; i++) {
    const gap = vector[i] / length - unitVector[i]
    room -= gap * gap
  }
  return room >= 0
}

// Everyone who scores at least `minScore`, best first.
function rankCandidates (gallery, vector, minScore) {
  const unitVector = toUnitLength(vector)
  return gallery
    .filter(template => canReachScore(template, unitVector, minScore))
    .map(template => ({ employeeId: template.employeeId, score: cosineSimilarity(template.vector, vector) }))
    .sort((a, b) => b.score - a.score)
}

/** `{ employeeId, score }` where the best score is at least 0.80 and leads the next by 0.05; otherwise null. */
export function matchFace (gallery, vector) {
  // Nobody below this score can win, or come near enough to a winner to matter.
  const [best, second] = rankCandidates(gallery, vector, MIN_SCORE - MIN_MARGIN)
  if (!best || best.score < MIN_SCORE) return null
  if (second && best.score - second.score < MIN_MARGIN) return null
  return best
}

/** `{ employeeId, score }` of someone other than `employeeId` who is enrolled with this face, or null. */
export function findOtherOwner (gallery, vector, employeeId) {
  return rankCandidates(gallery, vector, MIN_SCORE).find(candidate => candidate.employeeId !== employeeId) ?? null
}

export function isSamePerson (vector, otherVector) {
  return cosineSimilarity(vector, otherVector) >= MIN_SCORE
}
