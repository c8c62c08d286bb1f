import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { SPACE } from '../styles'
import { AditIcon } from './AditIcon'
import { AditText } from './AditText'

/** Fills a space that has nothing to show, or nothing yet (`busy`). `children` are what to do about it. */
export function AditEmptyState ({ icon, color = 'quiet', busy, title, detail, children }) {
  return (
    <View style={styles.space}>
      <View style={styles.message}>
        {busy ? <ActivityIndicator size='large' aria-label={title} /> : <AditIcon name={icon} color={color} size={56} />}
        <AditText variant='title' style={styles.centred}>{title}</AditText>
        {Boolean(detail) && <AditText color='quiet' style={styles.centred}>{detail}</AditText>}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, justifyContent: 'center', gap: 2 * SPACE, paddingVertical: 4 * SPACE, paddingHorizontal: SPACE },
  message: { alignItems: 'center', gap: SPACE },
  centred: { textAlign: 'center' }
})
