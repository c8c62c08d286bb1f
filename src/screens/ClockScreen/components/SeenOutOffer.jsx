import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { recordSighting } from '../../../store/roll'
import { AditButton, AditFailure } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useVibrateOnOutcome } from '../../hooks/useVibrateOnOutcome'

export function SeenOutOffer ({ employeeId, tunnelId, onResult }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const { run, isBusy, error } = useAttempt(async () => {
    const seenOut = recordSighting({ tunnelId, person: { employeeId }, direction: 'out', reason: 'outRefused' })
    onResult({ tunnelId, sighting: await vibrateOnOutcome(dispatch(seenOut)) })
  })

  return (
    <>
      <AditFailure error={error} />
      <AditButton tone='white' icon='eye' label={t('clock.sighting.save.out')} busy={isBusy} onPress={run} />
    </>
  )
}
