import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditFailure, AditText } from '../../ui'
import { useAttempt } from '../hooks/useAttempt'
import { useHasJustAppeared } from '../hooks/useHasJustAppeared'
import { useVibrateOnOutcome } from '../hooks/useVibrateOnOutcome'

/**
 * Asks before the save that `onConfirm` makes. A double tap on the button that opened it does not confirm it. Once it
 * is confirmed, it stays until the save succeeds, or shows why it failed.
 */
export function ConfirmDialog ({
  title, detail, tone, confirmLabel, declineLabel, isBlocked, onConfirm, onClose, children
}) {
  const { t } = useTranslation()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const isLocked = useHasJustAppeared() || isBlocked

  const { run: confirm, isBusy, error } = useAttempt(async () => {
    await vibrateOnOutcome(onConfirm())
    onClose()
  })

  const actions = (
    <>
      <AditButton label={declineLabel ?? t('common.cancel')} disabled={isBusy} onPress={onClose} />
      <AditButton main tone={tone} label={confirmLabel} busy={isBusy} disabled={isLocked} onPress={confirm} />
    </>
  )

  return (
    <AditDialog title={title} actions={actions} onDismiss={isBusy ? undefined : onClose}>
      <AditFailure error={error} />
      {children}
      {Boolean(detail) && <AditText color='quiet'>{detail}</AditText>}
    </AditDialog>
  )
}
