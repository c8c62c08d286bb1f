import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectNewUnreadableCount, unreadableEntriesAcknowledged } from '../../../store/sync'
import { AditButton, AditNotice } from '../../../ui'

export function UnreadableNotice () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const count = useSelector(selectNewUnreadableCount)
  if (count === 0) return null

  return (
    <AditNotice tone='danger' title={t('sync.unreadable', { count })} detail={t('sync.unreadableDetail')}>
      <AditButton label={t('common.dismiss')} onPress={() => dispatch(unreadableEntriesAcknowledged())} />
    </AditNotice>
  )
}
