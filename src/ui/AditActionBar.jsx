import { StyleSheet, View } from 'react-native'

import { colors, SPACE } from '../styles'

/** The foot of a screen or a dialog, which holds its buttons while the rest scrolls. */
export function AditActionBar (props) {
  return <View style={styles.bar} {...props} />
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: 2 * SPACE,
    paddingVertical: 1.5 * SPACE,
    gap: SPACE,
    backgroundColor: colors.ground,
    borderTopWidth: 1,
    borderTopColor: colors.line
  }
})
