import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTemplates } from '../../../store/faces'
import { AditStatus } from '../../../ui'

export function FaceStatus ({ employee }) {
  const { t } = useTranslation()
  const hasFace = useSelector((state) => selectTemplates(state).has(employee.id))

  return hasFace
    ? <AditStatus icon='check-bold' label={t('enrolment.hasFace')} />
    : <AditStatus icon='face-recognition' color='amber' label={t('enrolment.hasNoFace')} />
}
