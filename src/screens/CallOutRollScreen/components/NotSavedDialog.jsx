import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditFailure } from '../../../ui'

export function NotSavedDialog ({ title, error, onClose }) {
  const { t } = useTranslation()
  return (
    <AditDialog
      title={title}
      onDismiss={onClose}
      actions={<AditButton main label={t('roll.backToRoll')} onPress={onClose} />}
    >
      <AditFailure error={error} />
    </AditDialog>
  )
}
