import { StyleSheet, View } from 'react-native'

import { SPACE } from '../styles'
import { AditIcon } from './AditIcon'
import { AditText } from './AditText'

/** A state, as a word and an icon as well as a colour. */
export function AditStatus ({ icon, label, color = 'quiet', ...props }) {
  return (
    <View accessible style={styles.status} {...props}>
      <AditIcon name={icon} color={color} size={20} />
      <AditText variant='label' color={color} style={styles.label}>{label}</AditText>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 0.75 * SPACE },
  label: { flexShrink: 1 }
})
