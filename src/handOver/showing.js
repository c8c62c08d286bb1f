// A showing is a hand-over on one handset's screen, with its entries dealt out over `pages`, one for each code.
// A page never gains an entry, so a code that was scanned a while ago holds all that the same code holds now.

import { LONGEST_CODE, MOST_ENTRIES_IN_A_CODE, writeCode } from './code'

// A code is written anew each time that it is drawn, with a time and numbers that may pack less well.
const SPARE_LENGTH = 24

function pagesOf (handOver, entries) {
  const codeOf = (page) => writeCode({ ...handOver, shownSince: handOver.madeAt, index: 0, count: 1, entries: page })
  const fits = (page) => codeOf(page).length <= LONGEST_CODE - SPARE_LENGTH

  // The latest entries go first: they are the likeliest to be on no other handset.
  const left = [...entries].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
  const pages = []
  while (left.length > 0) {
    let size = Math.min(left.length, MOST_ENTRIES_IN_A_CODE)
    while (size > 1 && !fits(left.slice(0, size))) size--
    pages.push(left.splice(0, size))
  }
  return pages
}

/** With nobody underground there is still one code, by which the handset can be heard. */
export function startShowing ({ entries, ...handOver }) {
  const pages = entries.length > 0 ? pagesOf(handOver, entries) : [[]]
  return { ...handOver, shownSince: handOver.madeAt, pages, index: 0 }
}

/** Turns to the next code, and follows the hand-over as it is now. Closed entries go, and new ones get new pages. */
export function advanceShowing (showing, { entries, ...handOver }) {
  const openIds = new Set(entries.map(({ id }) => id))
  const kept = showing.pages.map((page) => page.filter(({ id }) => openIds.has(id)))
  const keptIds = new Set(kept.flat().map(({ id }) => id))
  const pages = [...kept, ...pagesOf(handOver, entries.filter(({ id }) => !keptIds.has(id)))]

  return { ...showing, madeAt: handOver.madeAt, pages, index: (showing.index + 1) % pages.length }
}

export const codeOnShow = ({ pages, ...showing }) =>
  writeCode({ ...showing, count: pages.length, entries: pages[showing.index] })
