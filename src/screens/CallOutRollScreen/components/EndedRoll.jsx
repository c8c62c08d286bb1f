import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut } from '../../../store/roll'
import { AditButton, AditEmptyState, AditNotice, AditScreen } from '../../../ui'
import { RefusalNotice, useActText } from '../../roll'

/** A call-out that was cancelled, or whose tunnel was reopened. It lists nobody, as its roll is no longer kept. */
export function EndedRoll ({ callOut, tunnel }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const current = useSelector((state) => selectOpenCallOut(state, tunnel.id) ?? selectClosingCallOut(state, tunnel.id))

  const { ending, icon, ...act } = callOut.cancelledAt
    ? { ending: 'cancelled', icon: 'cancel', at: callOut.cancelledAt, by: callOut.cancelledBy }
    : { ending: 'reopened', icon: 'tunnel-outline', at: callOut.reopenedAt, by: callOut.reopenedBy }
  const detail = useActText(`roll.over.${ending}Detail`, act)

  const mainAction = current
    ? { label: t('roll.over.openCurrent'), onPress: () => navigation.setParams({ callOutId: current.id }) }
    : { label: t('roll.over.done'), onPress: () => navigation.goBack() }

  return (
    <AditScreen title={tunnel.name} onBack={() => navigation.goBack()} footer={<AditButton main {...mainAction} />}>
      {current && <AditNotice tone='danger' title={t(`roll.over.another.${current.state}`)} />}
      <RefusalNotice callOut={callOut} />
      <AditEmptyState icon={icon} title={t(`roll.over.${ending}`)} detail={detail} />
    </AditScreen>
  )
}
