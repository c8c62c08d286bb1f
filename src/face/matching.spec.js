import fc from 'fast-check'

import { distinctVector, vectorScoring } from './__fixtures__/vectors'
import { buildGallery, findOtherOwner, matchFace } from './matching'

const live = distinctVector(0)

function galleryScoring (scores) {
  return buildGallery(Object.entries(scores)
    .map(([employeeId, score], variant) => ({ employeeId, vector: vectorScoring(score, live, variant) })))
}

function fullScan (templates, vector) {
  const cosine = other =>
    other.reduce((sum, value, i) => sum + value * vector[i], 0) / Math.hypot(...other) / Math.hypot(...vector)
  const [best, second] = templates
    .map(template => ({ employeeId: template.employeeId, score: cosine(template.vector) }))
    .sort((a, b) => b.score - a.score)
  if (best.score < 0.8) return { outcome: 'too low' }
  if (best.score - second.score < 0.05) return { outcome: 'too close' }
  return { outcome: 'match', employeeId: best.employeeId }
}

describe('matchFace', () => {
  it('names the person with the best score', () => {
    const gallery = galleryScoring({ ben: 0.5, ana: 0.9, cai: 0.78 })

    expect(matchFace(gallery, live)).toEqual({ employeeId: 'ana', score: expect.closeTo(0.9, 9) })
  })

  it('does not recognise a face whose only template scores 0.79', () => {
    expect(matchFace(galleryScoring({ ana: 0.79 }), live)).toBeNull()
  })

  it('does not choose between templates that score 0.86 and 0.83', () => {
    expect(matchFace(galleryScoring({ ana: 0.86, ben: 0.83 }), live)).toBeNull()
  })

  it('needs the margin even over someone who scores below 0.80', () => {
    expect(matchFace(galleryScoring({ ana: 0.805, ben: 0.76 }), live)).toBeNull()
  })

  it('accepts a score of exactly 0.80', () => {
    expect(matchFace(galleryScoring({ ana: 0.8 }), live).employeeId).toBe('ana')
  })

  it('accepts a margin of exactly 0.05', () => {
    expect(matchFace(galleryScoring({ ana: 0.85, ben: 0.8 }), live).employeeId).toBe('ana')
  })

  it('recognises nobody before anyone is enrolled', () => {
    expect(matchFace(buildGallery([]), live)).toBeNull()
  })

  it('never scores above 1, which rounding could do for a face that equals its template', () => {
    const vector = [1, 1, 1]

    expect(matchFace(buildGallery([{ employeeId: 'ana', vector }]), vector).score).toBe(1)
  })

  it.each([
    ['all zeros', live.map(() => 0)],
    ['not numbers', live.map(() => NaN)],
    ['cut short', live.slice(0, 64)]
  ])('passes over a template that is %s', (_, vector) => {
    const gallery = buildGallery([{ employeeId: 'damaged', vector }, { employeeId: 'ana', vector: live }])

    expect(matchFace(gallery, live).employeeId).toBe('ana')
  })

  it('recognises nobody when the model answers with zeros', () => {
    expect(matchFace(galleryScoring({ ana: 0.9 }), live.map(() => 0))).toBeNull()
  })

  it('decides as a full scan does, although it gives up early on most templates', () => {
    const vectors = fc.noBias(fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 128, maxLength: 128 }))
    // This much noise gives scores from about 0.65 to 0.9, on both sides of each limit.
    const noisePercents = fc.integer({ min: 50, max: 115 })
    const lookalikes = fc.array(fc.tuple(vectors, noisePercents), { minLength: 2, maxLength: 6 })
    const outcomes = new Set()

    fc.assert(fc.property(vectors, lookalikes, (vector, noises) => {
      const templates = noises.map(([noise, percent], index) => ({
        employeeId: `employee-${index}`,
        vector: vector.map((value, i) => value + noise[i] * percent / 100)
      }))
      const expected = fullScan(templates, vector)
      outcomes.add(expected.outcome)

      expect(matchFace(buildGallery(templates), vector)?.employeeId).toBe(expected.employeeId)
    }), { seed: 1, numRuns: 500 })

    expect(outcomes).toEqual(new Set(['match', 'too low', 'too close']))
  })
})

describe('findOtherOwner', () => {
  it('names someone else who is enrolled with the same face', () => {
    expect(findOtherOwner(galleryScoring({ ana: 0.95, ben: 0.85 }), live, 'ana').employeeId).toBe('ben')
  })

  it('names the closer of two others, even with no margin between them', () => {
    expect(findOtherOwner(galleryScoring({ ben: 0.9, cai: 0.91 }), live, 'ana').employeeId).toBe('cai')
  })

  it('lets a person enrol again over their own template', () => {
    expect(findOtherOwner(galleryScoring({ ana: 0.95, ben: 0.79 }), live, 'ana')).toBeNull()
  })
})
