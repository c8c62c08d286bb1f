import { personIdOf } from '@adit/rules'
import { useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStanding } from '../../../store/roll'
import { AditStatus } from '../../../ui'

export function AlreadyOnRoll ({ person }) {
  const { t } = useTranslation()
  const { tunnelId } = useRoute().params
  const list = useSelector((state) => selectStanding(state, tunnelId, personIdOf(person)).list)
  return list && <AditStatus icon='format-list-checks' color='amber' label={t('roll.add.alreadyOn')} />
}
