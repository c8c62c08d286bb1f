import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AditButton, AditNotice } from '../../../ui'

export function NoFacesNotice () {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <AditNotice icon='face-recognition' title={t('clock.noFaces')} detail={t('clock.noFacesAdvice')}>
      <AditButton icon='account-plus' label={t('clock.enrol')} onPress={() => navigation.navigate('Enrolment')} />
    </AditNotice>
  )
}
