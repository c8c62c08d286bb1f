import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectQueueCounts } from '../../store/records'
import { selectIsOnline } from '../../store/runtime'
import { selectLastSyncAt } from '../../store/sync'
import { AditIcon, AditRow, AditStatus } from '../../ui'
import { useMomentText } from '../hooks/useMomentText'

const LINKS = new Map([
  [true, { word: 'sync.online', icon: 'cloud-check-outline', color: 'text' }],
  [false, { word: 'sync.offline', icon: 'cloud-off-outline', color: 'amber' }],
  [null, { word: 'sync.connecting', icon: 'cloud-sync-outline', color: 'quiet' }]
])

export function SyncBanner ({ onPress }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const { word, icon, color } = LINKS.get(useSelector(selectIsOnline))
  const { pending, failed } = useSelector(selectQueueCounts)
  const lastSyncAt = useSelector(selectLastSyncAt)

  return (
    <AditRow
      left={<AditIcon name={icon} color={color} size={32} />}
      title={joinDetails(t(word), t('sync.pending', { count: pending }))}
      titleColor={color}
      detail={lastSyncAt ? t('sync.lastSync', { time: momentText(lastSyncAt) }) : t('sync.neverSynced')}
      right={onPress && <AditIcon name='chevron-right' color='quiet' />}
      onPress={onPress}
    >
      {failed > 0 && <AditStatus icon='cloud-alert' color='red' label={t('sync.failed', { count: failed })} />}
    </AditRow>
  )
}
