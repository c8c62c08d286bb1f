import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut, selectUndergroundCount, startCallOut } from '../../../store/roll'
import { colors, CORNER, SPACE } from '../../../styles'
import { AditButton, AditFailure, AditStripe, AditText } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useHasJustAppeared } from '../../hooks/useHasJustAppeared'
import { CallOutTimer, ClearFacts, OccupiedNotice, RefusalNotice, ReopenDialog, useTunnel } from '../../roll'
import { TunnelHeading } from './TunnelHeading'

export function TunnelCard ({ tunnelId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const hasJustAppeared = useHasJustAppeared()
  const tunnel = useTunnel(tunnelId)
  const running = useSelector((state) => selectOpenCallOut(state, tunnelId))
  const closing = useSelector((state) => selectClosingCallOut(state, tunnelId))
  const count = useSelector((state) => selectUndergroundCount(state, tunnelId))
  const [isReopening, setIsReopening] = useState(false)

  const callOut = running ?? closing
  const openRoll = ({ id }) => navigation.navigate('CallOutRoll', { callOutId: id })
  const { run: start, isBusy, error } = useAttempt(async () => openRoll(await dispatch(startCallOut(tunnelId))))

  // Each card has the same buttons, so a screen reader hears the tunnel's name with them.
  const labelled = (key) => ({ label: t(key), 'aria-label': `${t(key)}: ${tunnel.name}` })

  return (
    <View style={styles.card}>
      {running && <AditStripe />}
      <TunnelHeading tunnel={tunnel} onPress={() => navigation.navigate('Underground', { tunnelId })} />
      <View style={styles.body}>
        {running && (
          <View style={styles.running}>
            <AditText variant='heading' color='amber'>{t('roll.tunnels.running')}</AditText>
            <CallOutTimer callOut={running} />
          </View>
        )}
        {closing && <OccupiedNotice count={count} />}
        {closing && <ClearFacts callOut={closing} />}
        {callOut && <RefusalNotice callOut={callOut} />}
        <AditFailure error={error} />

        {callOut && (
          <AditButton main={Boolean(running)} {...labelled('roll.tunnels.openRoll')} onPress={() => openRoll(callOut)} />
        )}
        {tunnel.isOwn && !callOut && (
          <AditButton
            main
            icon='bullhorn'
            {...labelled('roll.tunnels.start')}
            busy={isBusy}
            onPress={hasJustAppeared ? undefined : start}
          />
        )}
        {tunnel.isOwn && closing && <AditButton {...labelled('roll.reopen.open')} onPress={() => setIsReopening(true)} />}
        <AditButton
          icon='qrcode'
          {...labelled('roll.handOver.open')}
          onPress={() => navigation.navigate('HandOver', { tunnelId })}
        />
      </View>
      {isReopening && <ReopenDialog tunnel={tunnel} onClose={() => setIsReopening(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.panel, borderRadius: CORNER, overflow: 'hidden' },
  body: { paddingHorizontal: 1.5 * SPACE, paddingBottom: 1.5 * SPACE, gap: SPACE },
  running: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE
  }
})
