import { useTranslation } from 'react-i18next'

import { AditStatus } from '../../ui'

export const SYNC_STATE_LOOKS = {
  pending: { icon: 'cloud-upload-outline', color: 'amber' },
  failed: { icon: 'cloud-alert', color: 'red' },
  synced: { icon: 'cloud-check-outline', color: 'quiet' }
}

/** Whether a record has reached the server. */
export function SyncStateStatus ({ syncState = 'synced' }) {
  const { t } = useTranslation()
  return <AditStatus {...SYNC_STATE_LOOKS[syncState]} label={t(`common.syncStates.${syncState}`)} />
}
