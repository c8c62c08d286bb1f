import { useEffect, useRef, useState } from 'react'
import { useStore } from 'react-redux'

import { advanceScan, NOTHING_SCANNED, readCode } from '../../../handOver'
import { takeHandOver } from '../../../store/roll'
import { selectTunnel } from '../../../store/roster'
import { readClock } from '../../../store/time'
import { Failure } from '../../../tools/Failure'
import { useDevice } from '../../hooks/useDevice'

/**
 * Takes a scanner's codes. `outcome` tells of the last: { error }, or
 * { handsetId, count, readCount, isStale, isComplete }.
 */
export function useScan (tunnelId) {
  const { dispatch, getState } = useStore()
  const { haptics } = useDevice()
  const [outcome, setOutcome] = useState(null)
  const scanned = useRef(NOTHING_SCANNED)
  const lastText = useRef(null)
  const isBusy = useRef(false)

  async function take (text) {
    const part = readCode(text)
    if (part.tunnelId !== tunnelId) {
      const other = selectTunnel(getState(), part.tunnelId)
      throw other ? new Failure('codeOfOtherTunnel', { tunnel: other.name }) : new Failure('codeOfOtherSite')
    }

    const scan = advanceScan(scanned.current, part, dispatch(readClock()))
    await dispatch(takeHandOver(part, { isComplete: scan.isComplete }))
    scanned.current = scan.scanned
    return { ...scan, handsetId: part.handsetId, count: part.count }
  }

  // The scanner reports a code on every frame that shows it, so one that is passed over or not saved comes again.
  async function onCode (text) {
    if (isBusy.current || text === lastText.current) return
    isBusy.current = true
    const result = await take(text).catch((error) => ({ error }))
    lastText.current = result.error?.kind === 'notSaved' ? null : text
    isBusy.current = false
    setOutcome(result)
  }

  const heardId = outcome?.isComplete && outcome.handsetId
  const fault = outcome?.error?.kind ?? outcome?.isStale
  useEffect(() => { if (heardId) haptics.saved() }, [haptics, heardId])
  useEffect(() => { if (fault) haptics.refused() }, [haptics, fault])

  return { outcome, onCode }
}
