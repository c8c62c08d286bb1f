import { StyleSheet, View } from 'react-native'

import { SPACE } from '../styles'
import { AditButton } from './AditButton'

/** One of a few `options`, each { value, label, icon }, side by side while they fit. */
export function AditChoices ({ label, options, value, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <AditButton
            key={option.value}
            role='radio'
            aria-checked={isChosen}
            label={option.label}
            icon={option.icon}
            tone={isChosen ? 'white' : 'outline'}
            style={styles.choice}
            onPress={() => onChange(option.value)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE },
  choice: { flexGrow: 1, maxWidth: '100%' }
})
