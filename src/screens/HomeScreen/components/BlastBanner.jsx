import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut, selectUndergroundCount } from '../../../store/roll'
import { AditIcon, AditRow, AditStripe } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'

/** Leads straight to the tunnel's roll while a call-out runs there or keeps it closed. */
export function BlastBanner ({ tunnel }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const momentText = useMomentText()
  const callOut = useSelector((state) => selectOpenCallOut(state, tunnel.id) ?? selectClosingCallOut(state, tunnel.id))
  const count = useSelector((state) => callOut ? selectUndergroundCount(state, tunnel.id) : 0)
  if (!callOut) return null

  const isRunning = callOut.state === 'open'
  const color = isRunning ? 'amber' : 'red'

  return (
    <View>
      {isRunning && <AditStripe />}
      <AditRow
        left={<AditIcon name={isRunning ? 'bullhorn' : 'minus-circle'} color={color} size={32} />}
        title={t(isRunning ? 'home.callOutRunning' : 'home.tunnelClosed', { tunnel: tunnel.name })}
        titleColor={color}
        detail={isRunning ? t('home.stillOnRoll', { count }) : t('home.tunnelClosedDetail', { time: momentText(callOut.clearedAt) })}
        right={<AditIcon name='chevron-right' color='quiet' />}
        onPress={() => navigation.navigate('CallOutRoll', { callOutId: callOut.id })}
      />
    </View>
  )
}
