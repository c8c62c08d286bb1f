import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut, selectUndergroundCount } from '../../../store/roll'
import { colors } from '../../../styles'
import { AditIcon, AditRow, AditStatus, AditStripe, AditText } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'

const LOOKS = {
  running: { icon: 'bullhorn', fill: 'panel', ink: 'amber', detailInk: 'quiet' },
  closed: { icon: 'minus-circle', fill: 'panel', ink: 'red', detailInk: 'quiet' },
  occupied: { icon: 'alert-octagon', fill: 'redFill', ink: 'text', detailInk: 'text' }
}

function stageOf (callOut, count) {
  if (callOut.state === 'open') return 'running'
  return count > 0 ? 'occupied' : 'closed'
}

/** Leads straight to the tunnel's roll while a call-out runs there or keeps it closed. */
export function BlastBanner ({ tunnel }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const momentText = useMomentText()
  const callOut = useSelector((state) => selectOpenCallOut(state, tunnel.id) ?? selectClosingCallOut(state, tunnel.id))
  const count = useSelector((state) => callOut ? selectUndergroundCount(state, tunnel.id) : 0)
  if (!callOut) return null

  const stage = stageOf(callOut, count)
  const { icon, fill, ink, detailInk } = LOOKS[stage]
  const facts = { tunnel: tunnel.name, count, time: callOut.clearedAt && momentText(callOut.clearedAt) }

  return (
    <View>
      {stage === 'running' && <AditStripe />}
      <AditRow
        left={<AditIcon name={icon} color={ink} size={32} />}
        title={t(`home.blast.${stage}`, facts)}
        titleColor={ink}
        right={<AditIcon name='chevron-right' color={detailInk} />}
        style={{ backgroundColor: colors[fill] }}
        onPress={() => navigation.navigate('CallOutRoll', { callOutId: callOut.id })}
      >
        <AditText variant='detail' color={detailInk}>{t(`home.blast.${stage}Detail`, facts)}</AditText>
        {callOut.contested && <AditStatus icon='alert-octagon' color={ink} label={t('home.blast.contested')} />}
      </AditRow>
    </View>
  )
}
