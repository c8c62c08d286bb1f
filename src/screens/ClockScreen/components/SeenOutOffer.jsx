import { useTranslation } from 'react-i18next'

import { AditButton, AditFailure } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useRecordSighting } from '../useRecordSighting'

export function SeenOutOffer ({ employeeId, tunnelId, onResult }) {
  const { t } = useTranslation()
  const recordSighting = useRecordSighting(onResult)
  const { run, isBusy, error } = useAttempt(() =>
    recordSighting({ tunnelId, person: { employeeId }, direction: 'out', reason: 'outRefused' }))

  return (
    <>
      <AditFailure error={error} />
      <AditButton tone='white' icon='eye' label={t('clock.sighting.save.out')} busy={isBusy} onPress={run} />
    </>
  )
}
