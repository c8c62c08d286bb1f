import { isOverstayed, MINUTE } from '@adit/rules'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatSpan } from '../../i18n'
import { selectCurrentTime } from '../../store/time'
import { AditStatus } from '../../ui'
import { useMomentText } from '../hooks/useMomentText'

function selectMinutesOver (state, visit) {
  const now = selectCurrentTime(state)
  return isOverstayed(visit, now) ? differenceInMinutes(now, visit.expectedOutAt) : null
}

export function StayStatus ({ visit }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const minutesOver = useSelector((state) => selectMinutesOver(state, visit))

  if (visit.outAt) {
    return <AditStatus icon='logout' label={t('visitors.signedOutAt', { time: momentText(visit.outAt) })} />
  }
  if (minutesOver === null) {
    return (
      <AditStatus
        icon='clock-outline'
        color='text'
        label={t('visitors.dueOut', { time: momentText(visit.expectedOutAt) })}
      />
    )
  }

  const label =
    t(minutesOver > 0 ? 'visitors.overstayedBy' : 'visitors.justOverstayed', { span: formatSpan(minutesOver * MINUTE) })
  return <AditStatus icon='clock-alert' color='red' label={label} />
}
