import { SECOND } from '@adit/rules'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, SPACE } from '../../../styles'
import { AditButton, AditFailure, AditIcon, AditText } from '../../../ui'
import { useDevice } from '../../hooks/useDevice'
import { useKeepAwake } from '../../hooks/useKeepAwake'
import { AcknowledgeButton } from './AcknowledgeButton'
import { AlarmNames } from './AlarmNames'

// One round of the alarm's vibration lasts about 5.5 s.
const VIBRATE_EVERY_MS = 6 * SECOND

const ignoreBackButton = () => {}

/** A native modal, which lies over every screen and dialog and takes Android's back button for itself. */
export function AlarmSheet ({ alarms, error, onAcknowledge, onSilence }) {
  const { t } = useTranslation()
  const { haptics } = useDevice()
  const { top, bottom } = useSafeAreaInsets()
  useKeepAwake()

  useEffect(() => {
    Keyboard.dismiss()
    haptics.alarm()
    const repeat = setInterval(() => haptics.alarm(), VIBRATE_EVERY_MS)
    return () => {
      clearInterval(repeat)
      // A new signal cuts short the round that is playing.
      haptics.saved()
    }
  }, [haptics])

  return (
    <Modal statusBarTranslucent navigationBarTranslucent backdropColor={colors.redFill} onRequestClose={ignoreBackButton}>
      <View style={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.body}>
          <AditFailure error={error} style={styles.failure} />
          <View accessible role='alert' aria-live='assertive' style={styles.heading}>
            <AditIcon name='alert-octagon' size={48} />
            <AditText variant='display' style={styles.title}>{t('roll.alarm.title')}</AditText>
          </View>
          <AditText variant='heading'>{t('roll.alarm.tell')}</AditText>
          {alarms.map((alarm) => <AlarmNames key={alarm.id} alarm={alarm} />)}
          <AditText variant='strong'>{t('roll.alarm.then')}</AditText>
        </ScrollView>
        <View style={styles.actions}>
          {error && <AditButton label={t('roll.alarm.silence')} onPress={onSilence} />}
          <AcknowledgeButton key={alarms.at(-1).id} onPress={onAcknowledge} />
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.redFill },
  body: { padding: 2 * SPACE, gap: 2 * SPACE },
  failure: { backgroundColor: colors.ground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE },
  title: { flex: 1 },
  actions: { paddingHorizontal: 2 * SPACE, paddingVertical: 1.5 * SPACE, gap: SPACE }
})
