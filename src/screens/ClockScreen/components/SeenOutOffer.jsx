import { useTranslation } from 'react-i18next'

import { recordSighting } from '../../../store/roll'
import { AditButton, AditFailure } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useSaveAndVibrate } from '../../hooks/useSaveAndVibrate'

export function SeenOutOffer ({ employeeId, tunnelId, onResult }) {
  const { t } = useTranslation()
  const saveAndVibrate = useSaveAndVibrate()
  const { run, isBusy, error } = useAttempt(async () => {
    const seenOut = recordSighting({ tunnelId, person: { employeeId }, direction: 'out', reason: 'outRefused' })
    onResult({ tunnelId, sighting: await saveAndVibrate(seenOut) })
  })

  return (
    <>
      <AditFailure error={error} />
      <AditButton tone='white' icon='eye' label={t('clock.sighting.save.out')} busy={isBusy} onPress={run} />
    </>
  )
}
