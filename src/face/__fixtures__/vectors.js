const LENGTH = 128

/** One of 128 faces that all score 0 against each other. */
export function distinctVector (index) {
  return Array.from({ length: LENGTH }, (_, i) => (i === index ? 1 : 0))
}

/** A face that scores exactly `score` against a distinct vector. Give each look-alike a `variant` of its own. */
export function vectorScoring (score, vector, variant = 0) {
  const other = distinctVector(LENGTH - 1 - variant)
  return vector.map((value, i) => value * score + other[i] * Math.sqrt(1 - score * score))
}
