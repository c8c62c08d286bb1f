import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CAPTURES_PER_TEMPLATE } from '../../../face'
import { colors, SPACE } from '../../../styles'
import { AditText } from '../../../ui'

export function CaptureProgress ({ count }) {
  const { t } = useTranslation()
  return (
    <View accessible aria-live='polite' style={styles.progress}>
      {Array.from({ length: CAPTURES_PER_TEMPLATE }, (_, index) => (
        <View key={index} style={[styles.bar, index < count && styles.captured]} />
      ))}
      <AditText variant='label' style={styles.words}>
        {t('enrolment.captured', { done: count, total: CAPTURES_PER_TEMPLATE })}
      </AditText>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE / 2 },
  bar: { flex: 1, height: 1.5 * SPACE, backgroundColor: colors.line },
  captured: { backgroundColor: colors.amber },
  words: { paddingLeft: SPACE }
})
