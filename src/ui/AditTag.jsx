import { StyleSheet, View } from 'react-native'

import { colors } from '../styles'
import { initialsOf } from '../tools/initialsOf'
import { AditText } from './AditText'

const TONES = {
  plain: { fill: 'line', ink: 'text' },
  amber: { fill: 'amber', ink: 'ground' },
  white: { fill: 'text', ink: 'ground' },
  danger: { fill: 'redFill', ink: 'text' }
}

/** A person's initials, on the kind of tag that hangs on a portal's tag board. */
export function AditTag ({ name, tone = 'plain', size = 48 }) {
  const { fill, ink } = TONES[tone]
  return (
    <View aria-hidden style={[styles.tag, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <View style={styles.hole} />
      <AditText
        variant='heading'
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: 0.4 * size, lineHeight: 0.56 * size }}
      >
        {initialsOf(name)}
      </AditText>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  hole: { width: '13%', height: '13%', borderRadius: 999, backgroundColor: colors.ground }
})
