import { MINUTE, SECOND } from '@adit/rules'

export const backoffMs = (failureCount) => Math.min(30 * SECOND * 2 ** (failureCount - 1), 15 * MINUTE)

/** How long until uploads are tried again. A clock that was put back does not make it longer. */
export function selectWaitBeforeUpload ({ runtime: { setback }, time: { reading } }) {
  if (!setback || reading < setback.at) return 0
  return Math.max(0, setback.at + backoffMs(setback.count) - reading)
}
