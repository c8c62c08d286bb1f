import { StyleSheet } from 'react-native'

import { colors, SPACE } from '../styles'
import { AditField } from './AditField'
import { AditIcon } from './AditIcon'
import { AditPressable } from './AditPressable'
import { AditText } from './AditText'

/** A field that shows a value and opens something to change it. */
export function AditPickerField ({ label, value, placeholder, icon = 'chevron-down', error, hint, style, onPress }) {
  return (
    <AditField label={label} error={error} hint={hint} style={style}>
      <AditPressable
        aria-label={`${label}: ${value ?? placeholder}`}
        style={[styles.box, error && styles.wrong]}
        contentStyle={styles.content}
        onPress={onPress}
      >
        <AditText color={value ? 'text' : 'quiet'} style={styles.value}>{value ?? placeholder}</AditText>
        <AditIcon name={icon} color='quiet' size={24} />
      </AditPressable>
    </AditField>
  )
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.outline },
  wrong: { borderWidth: 2, borderColor: colors.red },
  content: { paddingHorizontal: 2 * SPACE, paddingVertical: SPACE / 2, gap: SPACE },
  value: { flex: 1 }
})
