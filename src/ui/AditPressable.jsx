import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { colors, CORNER, SPACE, TOUCH_TARGET } from '../styles'

/** Anything that can be tapped: large enough for a glove, and showing each press. Its children stand in a row. */
export function AditPressable ({ role = 'button', style, contentStyle, children, ...props }) {
  return (
    <TouchableRipple
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      borderless
      style={[styles.pressable, style]}
      {...props}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  // Centred, not grown: on a phone, a child with flexGrow can stretch its button to all the height on offer.
  pressable: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: CORNER },
  content: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACE }
})
