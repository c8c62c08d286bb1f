import { SECOND } from '@adit/rules'
import { useCallback, useEffect, useEffectEvent, useState } from 'react'

const HOLD_MS = 5 * SECOND

function hasNewEntry (heldRows, rows) {
  const heldIds = new Set(heldRows.map(({ recordId }) => recordId))
  return rows.some(({ recordId }) => !heldIds.has(recordId))
}

/**
 * The roll to lay the list out by. Whoever is marked out keeps their place until the list has been left alone for a
 * while, so the next name stays where the thumb is heading. A name that joins the roll never waits.
 */
export function useHeldRoll (roll) {
  const [heldRoll, setHeldRoll] = useState(roll)
  const [touches, setTouches] = useState(0)
  const isBehind = heldRoll !== roll
  const catchUp = () => setHeldRoll(roll)

  if (isBehind && ['inside', 'unaccounted'].some((list) => hasNewEntry(heldRoll[list], roll[list]))) catchUp()

  const onLeftAlone = useEffectEvent(catchUp)
  useEffect(() => {
    if (!isBehind) return
    const timer = setTimeout(() => onLeftAlone(), HOLD_MS)
    return () => clearTimeout(timer)
  }, [isBehind, heldRoll, touches])

  return { heldRoll, catchUp, holdOn: useCallback(() => setTouches((count) => count + 1), []) }
}
