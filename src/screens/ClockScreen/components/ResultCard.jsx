import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../../../styles'
import { AditText } from '../../../ui'
import { Notes } from './Notes'

const TONES = {
  plain: { fill: 'raised', ink: 'text' },
  warning: { fill: 'amberWash', ink: 'amber' },
  danger: { fill: 'redFill', ink: 'text', noteInk: 'text' }
}

export function ResultCard ({ tone, title, notes, children }) {
  const { fill, ink, noteInk } = TONES[tone]
  return (
    <View testID='last-result' style={[styles.card, { backgroundColor: colors[fill] }]}>
      <View accessible role='alert' aria-live='polite'>
        <AditText variant='heading' color={ink}>{title}</AditText>
        <Notes notes={notes} color={noteInk} />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: SPACE, gap: SPACE, borderRadius: CORNER }
})
