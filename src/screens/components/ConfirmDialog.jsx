import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditFailure, AditText } from '../../ui'
import { useAttempt } from '../hooks/useAttempt'

/** Asks before doing `onConfirm`. It closes when that succeeds, and shows why if it fails. */
export function ConfirmDialog ({ title, detail, tone, confirmLabel, declineLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation()
  const { run: confirm, isBusy, error } = useAttempt(async () => {
    await onConfirm()
    onClose()
  })

  const actions = (
    <>
      <AditButton label={declineLabel ?? t('common.cancel')} onPress={onClose} />
      <AditButton main tone={tone} label={confirmLabel} busy={isBusy} onPress={confirm} />
    </>
  )

  return (
    <AditDialog title={title} actions={actions} onDismiss={onClose}>
      <AditFailure error={error} />
      {children}
      {Boolean(detail) && <AditText color='quiet'>{detail}</AditText>}
    </AditDialog>
  )
}
