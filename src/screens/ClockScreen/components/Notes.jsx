import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { AditStatus } from '../../../ui'

/** The `notes` that there are, side by side while they fit. `color` overrides their own. */
export function Notes ({ notes, color }) {
  return (
    <View style={styles.notes}>
      {notes.filter(Boolean).map((note) => (
        <View key={note.label} style={styles.note}>
          <AditStatus {...note} color={color ?? note.color} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1.5 * SPACE, rowGap: SPACE / 4 },
  note: { maxWidth: '100%' }
})
