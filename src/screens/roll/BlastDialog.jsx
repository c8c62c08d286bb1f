import { AditButton, AditDialog, AditFailure } from '../../ui'
import { useAttempt } from '../hooks/useAttempt'
import { useDevice } from '../hooks/useDevice'
import { useHasJustAppeared } from './useHasJustAppeared'

/**
 * Asks before a step that lives depend on. A double tap on the button that opened it does not confirm it, and once it is
 * confirmed it stays until the outcome is known.
 */
export function BlastDialog ({ title, tone, confirmLabel, declineLabel, isBlocked, onConfirm, onClose, children }) {
  const { haptics } = useDevice()
  const hasJustAppeared = useHasJustAppeared()
  const { run: confirm, isBusy, error } = useAttempt(async () => {
    await onConfirm()
    haptics.saved()
    onClose()
  })

  const actions = (
    <>
      <AditButton label={declineLabel} disabled={isBusy} onPress={onClose} />
      <AditButton main tone={tone} label={confirmLabel} busy={isBusy} disabled={isBlocked || hasJustAppeared} onPress={confirm} />
    </>
  )

  return (
    <AditDialog title={title} actions={actions} onDismiss={isBusy ? undefined : onClose}>
      <AditFailure error={error} />
      {children}
    </AditDialog>
  )
}
