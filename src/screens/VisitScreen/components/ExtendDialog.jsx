import { latestDeparture, LONGEST_STAY_HOURS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { draftExtension, extendStay, startOfExtension } from '../../../store/visits'
import { AditButton, AditDialog, AditFailure } from '../../../ui'
import { DepartureField, useCurrentMinute } from '../../gate'
import { useAttempt } from '../../hooks/useAttempt'
import { useDevice } from '../../hooks/useDevice'
import { useMomentText } from '../../hooks/useMomentText'

export function ExtendDialog ({ visit: currentVisit, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { haptics } = useDevice()
  const momentText = useMomentText()
  const now = useCurrentMinute()
  // As it was on opening, so the time that is shown and saved holds still if another gate extends the stay meanwhile.
  const [visit] = useState(currentVisit)
  const [departure, setDeparture] = useState(null)

  const from = startOfExtension(visit, now)
  const limits = { from: momentText(from), latest: momentText(latestDeparture(visit)), hours: LONGEST_STAY_HOURS }
  const { fields, problems: { expectedOutAt: problem } } = draftExtension(visit, departure, now)

  const { run: extend, isBusy, error } = useAttempt(async () => {
    await dispatch(extendStay({ visitId: visit.id, departure: { time: Date.parse(fields.expectedOutAt) } }))
    haptics.saved()
    onClose()
  })

  const actions = (
    <>
      <AditButton label={t('common.cancel')} onPress={onClose} />
      <AditButton main label={t('visitors.confirmExtension')} disabled={Boolean(problem)} busy={isBusy} onPress={extend} />
    </>
  )

  return (
    <AditDialog title={t('visitors.extend')} actions={actions} onDismiss={onClose}>
      <AditFailure error={error} />
      <DepartureField
        label={t('visitors.newDeparture')}
        hoursKey='visitors.extraHours'
        from={from}
        value={departure}
        error={departure && problem && t(`visitors.problems.${problem}`, limits)}
        hint={t('visitors.latestDeparture', limits)}
        onChange={setDeparture}
      />
    </AditDialog>
  )
}
