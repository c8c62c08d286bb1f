import { postsDiscarded, saveRecords, selectPosts } from '../../records'

const cameSecond = ({ route, record, error }) =>
  route === 'call-outs' && record.state !== 'open' && ['conflict', 'tooLate'].includes(error?.code)

const endingOf = ({ record }) => `${record.tunnelId} ${record.clearedAt ?? record.cancelledAt} ${record.reopenedAt ?? ''}`

/**
 * With no signal, two handsets can each end the same call-out, and its record has room only for the ending that reaches
 * the server first. The other happened too, and if it is a clear it must close the tunnel and be open to contest. So it
 * is sent again as a call-out of its own.
 */
export const refileLateEndings = () => async (dispatch, getState) => {
  const late = selectPosts(getState(), 'failed').filter(cameSecond)
  if (late.length === 0) return

  // The app may have been killed after sending it again, and before dropping the refused post.
  const others = [...selectPosts(getState(), 'pending'), ...selectPosts(getState(), 'sent')]
  const refiled = new Set(others.filter(({ route }) => route === 'call-outs').map(endingOf))

  const latestCopies = new Map(late.filter((post) => !refiled.has(endingOf(post))).map(({ record }) => [record.id, record]))
  await dispatch(saveRecords(({ state, newId, change }) => {
    for (const { mergedInto, endedWith, contested, receivedAt, sequence, ...stated } of latestCopies.values()) {
      change('call-outs', stated, { id: newId(), handsetId: state.handset.id })
    }
  }))
  dispatch(postsDiscarded(late))
}
