import { openVector } from '../../faces/sealing'
import { selectRecords } from '../../records'
import { cursorMoved } from '../../sync/syncSlice'

/** A session that goes on without a new pack may hold templates sealed with a key that the keychain failed to keep. */
export const refetchLockedTemplates = () => async (dispatch, getState, extra) => {
  const templates = selectRecords(getState(), 'face-templates')
  const sample = templates.find(({ receivedAt, sealedVector }) => receivedAt && sealedVector)
  if (sample && !await openVector(extra, sample.sealedVector)) dispatch(cursorMoved(null))
}
