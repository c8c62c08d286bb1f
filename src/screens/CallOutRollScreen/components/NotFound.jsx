import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AditButton, AditNotice } from '../../../ui'

export function NotFound ({ tunnelId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <AditNotice icon='account-search' title={t('roll.notFound')} detail={t('roll.notFoundDetail')}>
      <AditButton
        icon='account-plus'
        label={t('roll.add.open')}
        onPress={() => navigation.navigate('AddToRoll', { tunnelId })}
      />
    </AditNotice>
  )
}
