import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { dismissRefusal } from '../../../store/leave'
import { wasNeverFiled } from '../../../store/records'
import { AditButton, AditFailure, AditNotice } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useRefusalText } from '../../hooks/useRefusalText'

function wordingFor (request) {
  if (wasNeverFiled(request)) return { tone: 'danger', title: 'leave.refusals.neverFiled', action: 'leave.remove' }
  if (request.syncError.code === 'tooLate') {
    return { tone: 'warning', title: 'leave.refusals.tooLate', action: 'common.dismiss' }
  }
  return { tone: 'danger', title: 'leave.refusals.other', action: 'common.dismiss' }
}

/** What the server refused of a request, and why. `labelOf` words an action for a screen reader. */
export function RefusalNotice ({ request, labelOf, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const reason = useRefusalText(request.syncError)
  const { run: dismiss, isBusy, error } = useAttempt(() => dispatch(dismissRefusal(request.id)))
  const { tone, title, action } = wordingFor(request)

  return (
    <AditNotice tone={tone} title={t(title)} detail={reason} style={style}>
      <AditFailure error={error} />
      <AditButton label={t(action)} aria-label={labelOf(t(action))} busy={isBusy} onPress={dismiss} />
    </AditNotice>
  )
}
