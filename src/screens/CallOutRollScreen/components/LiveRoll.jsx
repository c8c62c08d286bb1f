import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { SPACE } from '../../../styles'
import { AditButton, AditIconButton, AditScreen, AditStripe } from '../../../ui'
import { useWarmGps } from '../../camera'
import { useKeepAwake } from '../../hooks/useKeepAwake'
import { CallOutTimer } from '../../roll'
import { ClearAction } from './ClearAction'
import { RollBoard } from './RollBoard'

/** The roll of a call-out that is running, or that keeps its tunnel closed. */
export function LiveRoll ({ callOut, tunnel, hasDialog, onOpen }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isTyping = useKeyboardState(({ isVisible }) => isVisible)
  const isRunning = callOut.state === 'open'
  useKeepAwake()
  useWarmGps()

  const mainAction = isRunning
    ? <ClearAction callOut={callOut} onPress={() => onOpen('clear')} />
    : <AditButton main tone='outline' label={t('roll.reopen.open')} onPress={() => onOpen('reopen')} />

  return (
    <AditScreen
      title={tunnel.name}
      onBack={() => navigation.goBack()}
      headerRight={
        <>
          <CallOutTimer callOut={callOut} style={styles.timer} />
          <AditIconButton icon='dots-vertical' label={t('roll.more')} onPress={() => onOpen('more')} />
        </>
      }
      scrolls={false}
      footer={tunnel.isOwn && !isTyping && mainAction}
    >
      {isRunning && <AditStripe />}
      {/* A clear starts it afresh, at the top, where the clear is told. */}
      <RollBoard key={callOut.state} callOut={callOut} isCovered={hasDialog || !isFocused} isTyping={isTyping} />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  timer: { marginRight: -SPACE }
})
