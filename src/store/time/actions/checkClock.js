import { SECOND } from '@adit/rules'

import { postsDoubted } from '../../records/recordsSlice'
import { selectQueue } from '../../records/selectors'
import { clockChecked } from '../clockSlice'
import { readClock } from './readClock'

const TOLERATED_DRIFT_MS = 30 * SECOND
const LONGEST_USEFUL_ROUND_TRIP_MS = 25 * SECOND

/**
 * Compares the handset's clock with the `serverTime` in an answer to a request sent at the reading `sentAt`.
 * If the clock has moved since the last comparison, the records made in between are marked as in doubt.
 */
export const checkClock = ({ serverTime, sentAt, answeredAt }) => (dispatch, getState) => {
  // The phone slept, or its clock was set, while the request was out.
  const roundTripMs = answeredAt - sentAt
  if (roundTripMs < 0 || roundTripMs > LONGEST_USEFUL_ROUND_TRIP_MS) return

  dispatch(readClock())
  const { clock, handset } = getState()
  const offsetMs = Math.round(Date.parse(serverTime) - (sentAt + roundTripMs / 2))

  if (clock.ranBackwards || Math.abs(offsetMs - clock.offsetMs) > TOLERATED_DRIFT_MS) {
    dispatch(postsDoubted(selectQueue(getState()).filter((post) => post.sequence > clock.checkedAtSequence)))
  }
  dispatch(clockChecked({ offsetMs, sequence: handset.sequence }))
}
