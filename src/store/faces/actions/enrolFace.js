import { FACE_MODEL_ID } from '@adit/rules'

import { saveRecords } from '../../records'
import { sealRecord } from '../sealing'
import { selectTemplates } from '../selectors'

export const enrolFace = ({ employeeId, vector, consentAt }) => async (dispatch, getState, extra) => {
  const sealed = await sealRecord(extra, { employeeId, vector, consentAt })

  return dispatch(saveRecords(({ state, at, account, make }) => make('face-templates', {
    ...sealed,
    modelId: FACE_MODEL_ID,
    version: (selectTemplates(state).get(employeeId)?.version ?? 0) + 1,
    enrolledAt: at,
    enrolledBy: account.id
  })))
}
