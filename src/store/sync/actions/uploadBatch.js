import { LIMITS } from '@adit/rules'

import { sealRecord, unsealRecord } from '../../faces/sealing'
import { postsAnswered, selectPosts, selectQueueCounts } from '../../records'
import { selectSetback, syncRequested, uploadSucceeded } from '../../runtime'
import { selectCurrentTime } from '../../time'
import { sendPosts } from './sendPosts'

// Small enough to cross a weak link within the upload's timeout.
const BATCH_CHARACTERS = 300_000

/** A link may be weaker still, so each try that gets no answer makes the next batch smaller. */
function selectBatchCharacters (state) {
  const setback = selectSetback(state)
  return setback?.reason === 'noAnswer' ? BATCH_CHARACTERS / 4 ** setback.count : BATCH_CHARACTERS
}

function selectNextBatch (state) {
  // A post waits until the clock that dated it has been compared with the server's, so it never arrives falsely trusted.
  const ready = selectPosts(state, 'pending').filter((post) => post.sequence <= state.clock.checkedAtSequence)

  const batch = []
  let characters = 0
  for (const post of ready.slice(0, LIMITS.batchItems)) {
    characters += JSON.stringify(post.record).length
    if (batch.length > 0 && characters > selectBatchCharacters(state)) break
    batch.push(post)
  }
  return batch
}

/** Sending a post again renews its time only if the server had lost the record. */
const selectSentAt = (state, post, stored) =>
  Math.max(post.sentAt ?? selectCurrentTime(state), Date.parse(stored.receivedAt) || 0)

/** Uploads the oldest pending posts. Answers with the reason to wait, or else asks for a round for the rest. */
export const uploadBatch = () => async (dispatch, getState, extra) => {
  // In the disk's turn, so that no post is sent whose write may yet fail.
  const batch = await extra.disk.inTurn(() => selectNextBatch(getState()))
  const opened = await Promise.all(batch.map(async (post) => ({ post, record: await unsealRecord(extra, post.record) })))

  const sendable = opened.filter(({ record }) => record)
  const verdicts = await dispatch(sendPosts(sendable.map(({ post, record }) => ({ route: post.route, record }))))

  const answered = opened.filter(({ record }) => !record).map(({ post }) => ({ ...post, error: { code: 'keyLost' } }))
  for (const [index, { stored, error }] of verdicts.entries()) {
    const { post, record } = sendable[index]
    if (error) answered.push({ ...post, error })
    if (!stored) continue
    const sentAt = selectSentAt(getState(), post, stored)
    answered.push({ ...post, sentAt, stored: await sealRecord(extra, { ...record, ...stored }) })
  }
  dispatch(postsAnswered(answered))

  const reason = verdicts.find((verdict) => verdict.setback)?.setback
  if (!reason || answered.length > 0) dispatch(uploadSucceeded())
  if (!reason && answered.length > 0 && selectQueueCounts(getState()).pending > 0) dispatch(syncRequested())
  return reason
}
