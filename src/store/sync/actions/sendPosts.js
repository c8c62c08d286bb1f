import { MINUTE } from '@adit/rules'

import { isRefusal, isSuccess } from '../callServer'
import { callAsUser } from './callAsUser'

const UPLOAD_TIMEOUT_MS = MINUTE

// A 401 is about the session, so the item waits for the next one.
const refusesItem = (answer) => isRefusal(answer) && answer.status !== 401

export function reasonToWait ({ status }) {
  if (status === 0 || status === 408) return 'noAnswer'
  return status >= 500 ? 'serverFault' : 'strangeAnswer'
}

/** { stored } if the server has the record, { error } if it refused, and { setback } if it is worth trying again. */
function verdictOn (record, answer) {
  if (isSuccess(answer) && answer.body?.id === record.id) return { stored: answer.body }
  if (!refusesItem(answer)) return { setback: reasonToWait(answer) }

  const { code, message } = answer.body ?? {}
  return { error: typeof message === 'string' ? { code, message } : { code: 'unexplained', status: answer.status } }
}

const sendOneByOne = (items) => async (dispatch) => {
  const verdicts = []
  for (const { route, record } of items) {
    const answer = await dispatch(callAsUser(`/${route}`, { body: record, timeoutMs: UPLOAD_TIMEOUT_MS }))
    verdicts.push(verdictOn(record, answer))
    if (verdicts.at(-1).setback) break
  }
  return verdicts
}

/** Sends items, each { route, record }, in order. Answers with a verdict for each that was sent. */
export const sendPosts = (items) => async (dispatch) => {
  if (items.length < 2) return dispatch(sendOneByOne(items))

  const answer = await dispatch(callAsUser('/batch', { body: { items }, timeoutMs: UPLOAD_TIMEOUT_MS }))
  // A batch may be refused whole, say by a proxy for its size, when none of its items would be.
  if (refusesItem(answer)) return dispatch(sendOneByOne(items))

  const results = isSuccess(answer) && answer.body?.results?.length === items.length ? answer.body.results : []
  return items.map(({ record }, index) =>
    results[index] ? verdictOn(record, results[index]) : { setback: reasonToWait(answer) })
}
