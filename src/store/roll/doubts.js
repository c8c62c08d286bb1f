// Why a roll on this handset may differ from the server's.

import { actsIn, SECOND } from '@adit/rules'

import { selectQueue } from '../records'
import { selectIsOnline } from '../runtime'
import { selectLastSyncAt } from '../sync/syncSlice'
import { selectCurrentTime } from '../time'
import { selectCallOuts, selectIsBlastUnderWay } from './callOuts'

// A few rounds of sync during a blast, and little more than one otherwise.
const STALE_DURING_BLAST_MS = 10 * SECOND
const STALE_MS = 45 * SECOND

/** Offline, or on a link so poor that its requests hang, which counts as online until they time out. */
export function selectMayRollBeStale (state) {
  const ageOf = (instant) => Math.abs(selectCurrentTime(state) - Date.parse(instant))
  const hasBeenSyncingQuickly = selectIsBlastUnderWay(state) &&
    ageOf(selectCallOuts(state)[0].startedAt) > STALE_DURING_BLAST_MS
  const isFresh = ageOf(selectLastSyncAt(state)) <= (hasBeenSyncingQuickly ? STALE_DURING_BLAST_MS : STALE_MS)

  return !selectIsOnline(state) || !isFresh
}

/** The latest act on a call-out that the server refused, as { act, error }, unless it has since been done again. */
export function selectRefusal (state, callOut) {
  const post = selectQueue(state).findLast(({ state, record }) => state === 'failed' && callOut.ids.includes(record.id))
  if (!post) return undefined

  const { name, at } = actsIn('call-outs', post.record).at(-1)
  const isDoneAgain = post.record[at] && callOut[at] && callOut[at] !== post.record[at]
  return isDoneAgain ? undefined : { act: name, error: post.error }
}
