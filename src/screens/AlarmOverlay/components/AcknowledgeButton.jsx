import { useTranslation } from 'react-i18next'

import { AditButton } from '../../../ui'
import { useHasJustAppeared } from '../../hooks/useHasJustAppeared'

/** It appears where every screen has its main action, so it lets a tap that was already on its way go by. */
export function AcknowledgeButton ({ onPress }) {
  const { t } = useTranslation()
  const hasJustAppeared = useHasJustAppeared()
  return <AditButton main tone='white' label={t('roll.alarm.acknowledge')} disabled={hasJustAppeared} onPress={onPress} />
}
