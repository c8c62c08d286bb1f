import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditText } from '../../ui'

/** Asks before the screen is left, by any back button or gesture, while it has unsaved work. */
export function UnsavedWorkGuard ({ hasUnsavedWork }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)
  usePreventRemove(hasUnsavedWork, ({ data }) => setHeldAction(data.action))

  if (!heldAction) return null
  const stay = () => setHeldAction(null)
  function leave () {
    setHeldAction(null)
    navigation.dispatch(heldAction)
  }

  return (
    <AditDialog
      title={t('common.unsaved.title')}
      onDismiss={stay}
      actions={
        <>
          <AditButton label={t('common.unsaved.leave')} onPress={leave} />
          <AditButton main label={t('common.unsaved.stay')} onPress={stay} />
        </>
      }
    >
      <AditText color='quiet'>{t('common.unsaved.detail')}</AditText>
    </AditDialog>
  )
}
