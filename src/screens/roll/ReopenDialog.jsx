import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { reopenTunnel } from '../../store/roll'
import { ConfirmDialog } from '../components/ConfirmDialog'

export function ReopenDialog ({ tunnel, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <ConfirmDialog
      title={t('roll.reopen.title', { tunnel: tunnel.name })}
      detail={t('roll.reopen.detail')}
      confirmLabel={t('roll.reopen.confirm')}
      declineLabel={t('roll.reopen.decline')}
      onConfirm={() => dispatch(reopenTunnel(tunnel.id))}
      onClose={onClose}
    />
  )
}
