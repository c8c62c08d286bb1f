import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { colors, TOUCH_TARGET, typeScale } from '../styles'
import { AditIconButton } from './AditIconButton'

/** The box of a text field or a search. `button` is the { icon, label, onPress } of a button at its right. */
export function AditInputBox ({ label, button, ...props }) {
  return (
    <View>
      <TextInput
        mode='outlined'
        aria-label={label}
        keyboardAppearance='dark'
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        style={styles.input}
        contentStyle={button && styles.besideButton}
        {...props}
      />
      {button && <AditIconButton color='quiet' style={styles.button} {...button} />}
    </View>
  )
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.panel, fontSize: typeScale.body.fontSize },
  besideButton: { paddingRight: TOUCH_TARGET },
  button: { position: 'absolute', top: 0, right: 0 }
})
