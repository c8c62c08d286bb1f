import { StyleSheet, View } from 'react-native'

import { SPACE } from '../styles'

export function AditListGap () {
  return <View style={styles.gap} />
}

const styles = StyleSheet.create({
  gap: { height: SPACE }
})
