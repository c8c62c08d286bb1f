import { useRef } from 'react'

import { SPACE } from '../../styles'

/**
 * For a screen that is longer than the phone. `scroller` is the ref of its scroll view, `part(name)` gives the props of
 * a View inside it, and `scrollTo(names)` brings the highest of those parts to the top.
 */
export function useScrollToPart () {
  const scroller = useRef(null)
  const parts = useRef({})

  const topOf = (view) => new Promise((resolve) => {
    view.measureLayout(scroller.current.getInnerViewRef(), (left, top) => resolve(top))
  })

  async function scrollTo (names) {
    const tops = await Promise.all(names.map((name) => parts.current[name]).filter(Boolean).map(topOf))
    if (tops.length > 0) scroller.current?.scrollTo({ y: Math.min(...tops) - 2 * SPACE })
  }

  // A view that only groups others has no native twin to measure, unless it is told not to collapse.
  const part = (name) => ({ collapsable: false, ref: (view) => { parts.current[name] = view } })

  return { scroller, part, scrollTo }
}
