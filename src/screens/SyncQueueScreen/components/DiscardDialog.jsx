import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { discardPost } from '../../../store/sync'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { QueueRow } from './QueueRow'

export function DiscardDialog ({ post, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <ConfirmDialog
      title={t('sync.discardTitle')}
      detail={t('sync.discardDetail')}
      tone='danger'
      confirmLabel={t('sync.discardForGood')}
      declineLabel={t('sync.keep')}
      onConfirm={() => dispatch(discardPost(post))}
      onClose={onClose}
    >
      <QueueRow post={post} />
    </ConfirmDialog>
  )
}
