import { MINUTE, SECOND } from '@adit/rules'

import { selectIsBlastUnderWay } from '../roll/callOuts'

const backoffMs = (failureCount) => Math.min(30 * SECOND * 2 ** (failureCount - 1), 15 * MINUTE)

/** How long until uploads are tried again. A clock that was put back does not make it longer. */
export function selectWaitBeforeUpload (state) {
  const { runtime: { setback }, time: { reading }, handset } = state
  if (!setback || reading < setback.at) return 0

  // With a blast at stake, a new record does not wait for its first try.
  if (handset.sequence > setback.lastSequence && selectIsBlastUnderWay(state)) return 0
  return Math.max(0, setback.at + backoffMs(setback.count) - reading)
}
