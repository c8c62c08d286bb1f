export const byText = (a, b) => (a > b) - (a < b)

/**
 * One person's movements, oldest first. Dates decide, except where a clock is shown to be wrong: a movement is moved
 * ahead of a later one from its own handset, and ahead of an exit that lists it in `closes`.
 */
export function inOrder (movements) {
  if (movements.length < 2) return movements

  const placeOf = new Map(movements.map(({ id, time }) => [id, time]))
  const placeNoLaterThan = (id, time) => placeOf.set(id, Math.min(placeOf.get(id), time))

  for (const exit of movements.filter(({ direction }) => direction === 'out')) {
    for (const entryId of exit.closes) placeNoLaterThan(entryId, exit.time - 1)
  }

  const nextOnHandset = new Map()
  const newestFirst = [...movements].sort((a, b) => b.sequence - a.sequence || b.time - a.time || byText(b.id, a.id))
  for (const { id, handsetId } of newestFirst) {
    if (nextOnHandset.has(handsetId)) placeNoLaterThan(id, placeOf.get(nextOnHandset.get(handsetId)))
    if (handsetId) nextOnHandset.set(handsetId, id)
  }

  return newestFirst.reverse().sort((a, b) => placeOf.get(a.id) - placeOf.get(b.id))
}
