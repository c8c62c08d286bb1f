import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTemplates } from '../../../store/faces'
import { selectEmployee } from '../../../store/roster'
import { AditEmptyState } from '../../../ui'

/** What saving would do. */
export function CaptureReview ({ employee, otherOwnerId }) {
  const { t } = useTranslation()
  const hasFace = useSelector((state) => selectTemplates(state).has(employee.id))
  const owner = useSelector((state) => selectEmployee(state, otherOwnerId))

  if (!otherOwnerId) {
    const detail = t(hasFace ? 'enrolment.replaces' : 'enrolment.first')
    return <AditEmptyState icon='face-recognition' color='amber' title={t('enrolment.ready')} detail={detail} />
  }

  const name = owner ? `${owner.fullName} (${owner.number})` : t('enrolment.someoneElse')
  return (
    <AditEmptyState
      icon='account-alert'
      color='red'
      title={t('enrolment.otherOwner', { name })}
      detail={t('enrolment.otherOwnerAdvice')}
    />
  )
}
