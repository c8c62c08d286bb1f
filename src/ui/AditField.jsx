import { StyleSheet, View } from 'react-native'

import { SPACE } from '../styles'
import { AditStatus } from './AditStatus'
import { AditText } from './AditText'

/** A form control with its label above it, and its error or hint below. */
export function AditField ({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AditText variant='label' color='quiet'>{label}</AditText>
      {children}
      {error
        ? <AditStatus role='alert' aria-live='polite' icon='alert-circle' color='red' label={error} />
        : Boolean(hint) && <AditText variant='detail' color='quiet'>{hint}</AditText>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 0.75 * SPACE }
})
