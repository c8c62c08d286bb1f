import { latestDeparture, LONGEST_STAY_HOURS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { draftExtension, extendStay, startOfExtension } from '../../../store/visits'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DepartureField, useCurrentMinute } from '../../gate'
import { useMomentText } from '../../hooks/useMomentText'

export function ExtendDialog ({ visit: currentVisit, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const momentText = useMomentText()
  const now = useCurrentMinute()
  // As it was on opening, so the time that is shown and saved holds still if another gate extends the stay meanwhile.
  const [visit] = useState(currentVisit)
  const [departure, setDeparture] = useState(null)

  const from = startOfExtension(visit, now)
  const limits = { from: momentText(from), latest: momentText(latestDeparture(visit)), hours: LONGEST_STAY_HOURS }
  const { fields, problems: { expectedOutAt: problem } } = draftExtension(visit, departure, now)

  const extend = () =>
    dispatch(extendStay({ visitId: visit.id, departure: { time: Date.parse(fields.expectedOutAt) } }))

  return (
    <ConfirmDialog
      title={t('visitors.extend')}
      confirmLabel={t('visitors.confirmExtension')}
      isBlocked={Boolean(problem)}
      onConfirm={extend}
      onClose={onClose}
    >
      <DepartureField
        label={t('visitors.newDeparture')}
        hoursKey='visitors.extraHours'
        from={from}
        value={departure}
        error={departure && problem && t(`visitors.problems.${problem}`, limits)}
        hint={t('visitors.latestDeparture', limits)}
        onChange={setDeparture}
      />
    </ConfirmDialog>
  )
}
