import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../styles'
import { AditIcon } from './AditIcon'
import { AditText } from './AditText'

const TONES = {
  info: { fill: 'raised', ink: 'text', icon: 'information' },
  done: { fill: 'raised', ink: 'text', icon: 'check-bold' },
  warning: { fill: 'amberWash', ink: 'amber', icon: 'alert' },
  danger: { fill: 'redFill', ink: 'text', icon: 'alert-octagon' }
}

/** A message that screen readers announce. `children`, such as a button, go under it. */
export function AditNotice ({ tone = 'info', icon = TONES[tone].icon, title, detail, style, children }) {
  const { fill, ink } = TONES[tone]
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <View accessible role='alert' aria-live='polite' style={styles.message}>
        <AditIcon name={icon} color={ink} size={24} />
        <View style={styles.words}>
          <AditText variant='strong' color={ink}>{title}</AditText>
          {Boolean(detail) && <AditText variant='detail'>{detail}</AditText>}
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { borderRadius: CORNER, padding: 1.5 * SPACE, gap: 1.5 * SPACE },
  message: { flexDirection: 'row', gap: 1.25 * SPACE },
  words: { flex: 1, gap: SPACE / 4 }
})
