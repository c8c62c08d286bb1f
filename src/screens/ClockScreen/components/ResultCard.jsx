import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../../../styles'
import { AditText } from '../../../ui'
import { Notes } from './Notes'

const TONES = {
  empty: { fill: 'panel', ink: 'quiet', variant: 'detail' },
  plain: { fill: 'raised', ink: 'text' },
  warning: { fill: 'amberWash', ink: 'amber' },
  danger: { fill: 'redFill', ink: 'text', noteInk: 'text' }
}

export function ResultCard ({ tone, title, notes = [], children }) {
  const { fill, ink, noteInk, variant = 'heading' } = TONES[tone]
  return (
    <View testID='last-result' style={[styles.card, { backgroundColor: colors[fill] }]}>
      <View accessible role='alert' aria-live='polite'>
        <AditText variant={variant} color={ink}>{title}</AditText>
        <Notes notes={notes} color={noteInk} />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { minHeight: 8 * SPACE, justifyContent: 'center', padding: SPACE, gap: SPACE, borderRadius: CORNER }
})
