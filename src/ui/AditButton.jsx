import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { colors, MAIN_ACTION_HEIGHT, SPACE } from '../styles'
import { AditIcon } from './AditIcon'
import { AditPressable } from './AditPressable'
import { AditText } from './AditText'

const TONES = {
  amber: { fill: 'amber', edge: 'amber', ink: 'ground' },
  white: { fill: 'text', edge: 'text', ink: 'ground' },
  danger: { fill: 'redFill', edge: 'redFill', ink: 'text' },
  outline: { fill: 'ground', edge: 'outline', ink: 'text' },
  disabled: { fill: 'raised', edge: 'raised', ink: 'quiet' }
}

/**
 * `main` makes it the screen's one main action. It is not Paper's Button, which cuts its label to one line and so
 * loses words at large font sizes.
 */
export function AditButton ({ label, icon, main, tone = main ? 'amber' : 'outline', busy, disabled, style, ...props }) {
  const { fill, edge, ink } = TONES[disabled ? 'disabled' : tone]
  return (
    <AditPressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, main && styles.main, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
      contentStyle={styles.content}
      {...props}
    >
      {busy
        ? <ActivityIndicator color={colors[ink]} aria-hidden />
        : icon && <AditIcon name={icon} color={ink} size={main ? 30 : 24} />}
      <AditText variant={main ? 'title' : 'heading'} color={ink} style={styles.label}>{label}</AditText>
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  button: { borderWidth: 1 },
  main: { minHeight: MAIN_ACTION_HEIGHT },
  content: { justifyContent: 'center', gap: SPACE, paddingHorizontal: 1.5 * SPACE, paddingVertical: SPACE / 2 },
  label: { flexShrink: 1, textAlign: 'center' }
})
