import { useEffect, useLayoutEffect, useRef, useState } from 'react'

const isSameOrder = (lines, others) =>
  lines.length === others.length && lines.every(({ key }, index) => key === others[index].key)

/** Where the line at `topIndex`, or the next of its list, has gone. If they have all left, it is the top. */
function followLine (topIndex, oldLines, lines) {
  const indexes = new Map(lines.map(({ key }, index) => [key, index]))
  const kept = oldLines.slice(topIndex).find(({ key, list }) => list === oldLines[topIndex].list && indexes.has(key))
  return indexes.get(kept?.key) ?? 0
}

/**
 * Keeps the user's place among `lines`, and calls `onMove` when they change places for any reason but a new `query`.
 * `listProps` are for the list, and `showList` scrolls to a heading.
 */
export function useListPlace ({ lines, query, onMove }) {
  const list = useRef(null)
  const topIndex = useRef(0)
  const last = useRef({ lines, query })
  const [wantedList, showList] = useState(null)

  useLayoutEffect(() => {
    const old = last.current
    last.current = { lines, query }
    const scrollToTop = () => list.current.scrollToOffset({ offset: 0, animated: false })

    if (query !== old.query) {
      scrollToTop()
    } else if (!isSameOrder(lines, old.lines)) {
      onMove()
      const index = followLine(topIndex.current, old.lines, lines)
      if (index === topIndex.current || topIndex.current === 0) return
      if (index === 0) scrollToTop()
      else list.current.scrollToIndex({ index, animated: false })
    }
  }, [lines, query, onMove])

  useEffect(() => {
    const index = lines.findIndex(({ key }) => key === wantedList)
    if (index >= 0) list.current.scrollToIndex({ index, animated: false })
    showList(null)
  }, [wantedList, lines])

  const onScroll = () => { topIndex.current = Math.max(0, list.current.getFirstVisibleIndex()) }
  return { listProps: { ref: list, onScroll }, showList }
}
