import { StyleSheet } from 'react-native'

import { AditIcon } from './AditIcon'
import { AditPressable } from './AditPressable'

export function AditIconButton ({ icon, label, color, ...props }) {
  return (
    <AditPressable aria-label={label} contentStyle={styles.content} {...props}>
      <AditIcon name={icon} color={color} />
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' }
})
