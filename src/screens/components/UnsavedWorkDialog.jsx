import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditText } from '../../ui'

export function UnsavedWorkDialog ({ detail, onLeave, onStay }) {
  const { t } = useTranslation()

  const actions = (
    <>
      <AditButton label={t('common.unsaved.leave')} onPress={onLeave} />
      <AditButton main label={t('common.unsaved.stay')} onPress={onStay} />
    </>
  )

  return (
    <AditDialog title={t('common.unsaved.title')} actions={actions} onDismiss={onStay}>
      <AditText color='quiet'>{detail ?? t('common.unsaved.detail')}</AditText>
    </AditDialog>
  )
}
