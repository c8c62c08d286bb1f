import { LIMITS } from '@adit/rules'

import { sealRecord, unsealRecord } from '../../faces/sealing'
import { postsAnswered, selectPosts, selectQueueCounts } from '../../records'
import { syncRequested, uploadSetBack, uploadSucceeded } from '../../runtime'
import { sendPosts } from './sendPosts'

// Small enough to cross a weak link within the upload's timeout.
const BATCH_CHARACTERS = 300_000

function selectNextBatch (state) {
  // A post waits until the clock that dated it has been compared with the server's, so it never arrives falsely trusted.
  const ready = selectPosts(state, 'pending').filter((post) => post.sequence <= state.clock.checkedAtSequence)

  const batch = []
  let characters = 0
  for (const post of ready.slice(0, LIMITS.batchItems)) {
    characters += JSON.stringify(post.record).length
    if (batch.length > 0 && characters > BATCH_CHARACTERS) break
    batch.push(post)
  }
  return batch
}

/** Uploads the oldest pending posts, and asks for another round if more are waiting. */
export const uploadBatch = () => async (dispatch, getState, extra) => {
  // In the disk's turn, so that no post is sent whose write may yet fail.
  const batch = await extra.disk.inTurn(() => selectNextBatch(getState()))
  const opened = await Promise.all(batch.map(async (post) => ({ post, record: await unsealRecord(extra, post.record) })))

  const sendable = opened.filter(({ record }) => record)
  const verdicts = await dispatch(sendPosts(sendable.map(({ post, record }) => ({ route: post.route, record }))))

  const answered = opened.filter(({ record }) => !record).map(({ post }) => ({ ...post, error: { code: 'keyLost' } }))
  for (const [index, { stored, error }] of verdicts.entries()) {
    const { post, record } = sendable[index]
    if (stored) answered.push({ ...post, stored: await sealRecord(extra, { ...record, ...stored }) })
    if (error) answered.push({ ...post, error })
  }
  dispatch(postsAnswered(answered))

  const reason = verdicts.find((verdict) => verdict.setback)?.setback
  dispatch(reason ? uploadSetBack({ at: extra.device.clock.now(), reason }) : uploadSucceeded())
  if (!reason && answered.length > 0 && selectQueueCounts(getState()).pending > 0) dispatch(syncRequested())
}
