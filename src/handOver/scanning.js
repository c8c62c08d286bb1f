import { isRecentlyHeard } from '@adit/rules'

/** The codes that have been read, as their indexes by showing. */
export const NOTHING_SCANNED = {}

/**
 * Adds a part to what has been `scanned`. Codes of different showings are counted apart, since they deal the entries out
 * differently. A scan is complete only on a fresh code, whose `count` shows that no page has been added since.
 */
export function advanceScan (scanned, { handsetId, shownSince, madeAt, index, count }, now) {
  const showing = `${handsetId} ${shownSince}`
  const indexes = [...new Set([...scanned[showing] ?? [], index])]
  const readCount = indexes.filter((each) => each < count).length
  const isStale = !isRecentlyHeard(madeAt, now)

  return { scanned: { ...scanned, [showing]: indexes }, readCount, isStale, isComplete: readCount === count && !isStale }
}
