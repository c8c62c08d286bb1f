import { useTranslation } from 'react-i18next'

import { AditFailure } from '../../../ui'
import { usePersonName } from '../../hooks/usePersonName'

export function SaveFailure ({ employeeId, error }) {
  const { t } = useTranslation()
  const name = usePersonName({ employeeId })
  return <AditFailure error={error} title={t('clock.result.notSaved', { name })} />
}
