import { DAY } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store/runtime'
import { selectSessionEndTime } from '../../../store/session'
import { selectCurrentTime } from '../../../store/time'
import { AditNotice } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'

function selectEndWithinADay (state) {
  const endTime = selectSessionEndTime(state)
  return endTime - selectCurrentTime(state) <= DAY ? endTime : null
}

export function SessionEndingNotice () {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const endTime = useSelector(selectEndWithinADay)
  const isOnline = useSelector(selectIsOnline)
  if (!endTime) return null

  return (
    <AditNotice
      tone='warning'
      icon='timer-sand'
      title={t('home.sessionEnding', { time: momentText(endTime) })}
      detail={t(isOnline ? 'home.sessionEndingOnline' : 'home.sessionEndingOffline')}
    />
  )
}
