import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export function createChance (seed) {
  const generator = mersenne(seed)
  const between = (least, most) => uniformInt(generator, least, most)

  return {
    between,
    of: (rate) => uniformFloat64(generator) < rate,
    pick: (choices) => choices[between(0, choices.length - 1)],

    /** A length of time that is as likely to be seconds as minutes, or minutes as hours. */
    span: (shortest, longest) => Math.round(shortest * (longest / shortest) ** uniformFloat64(generator))
  }
}
