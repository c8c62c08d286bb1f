import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { cancelCallOut } from '../../../store/roll'
import { ConfirmDialog } from '../../components/ConfirmDialog'

export function CancelDialog ({ callOut, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <ConfirmDialog
      title={t('roll.cancel.title')}
      detail={t('roll.cancel.detail')}
      confirmLabel={t('roll.cancel.confirm')}
      declineLabel={t('roll.cancel.decline')}
      onConfirm={() => dispatch(cancelCallOut(callOut.id))}
      onClose={onClose}
    />
  )
}
