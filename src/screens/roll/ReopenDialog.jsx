import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { reopenTunnel } from '../../store/roll'
import { AditText } from '../../ui'
import { BlastDialog } from './BlastDialog'

export function ReopenDialog ({ tunnel, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <BlastDialog
      title={t('roll.reopen.title', { tunnel: tunnel.name })}
      confirmLabel={t('roll.reopen.confirm')}
      declineLabel={t('roll.reopen.decline')}
      onConfirm={() => dispatch(reopenTunnel(tunnel.id))}
      onClose={onClose}
    >
      <AditText color='quiet'>{t('roll.reopen.detail')}</AditText>
    </BlastDialog>
  )
}
