function dotProduct (a, b) {
  let sum = 0
  for (let i = 0, end = a.length; i < end; i++) sum += a[i] * b[i]
  return sum
}

export function lengthOf (vector) {
  return Math.sqrt(dotProduct(vector, vector))
}

export function toUnitLength (vector) {
  const length = lengthOf(vector)
  return Array.from(vector, value => value / length)
}

export function cosineSimilarity (a, b) {
  // Rounding can take a face's score against itself just past 1.
  return Math.min(1, dotProduct(a, b) / (lengthOf(a) * lengthOf(b)))
}

/** The mean of several captures, at unit length. */
export function averageTemplate (vectors) {
  return toUnitLength(vectors[0].map((_, i) => vectors.reduce((sum, vector) => sum + vector[i], 0)))
}
