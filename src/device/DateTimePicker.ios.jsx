import SystemPicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { colors } from '../styles'
import { AditButton, AditDialog } from '../ui'

// iOS gives only the wheel or the calendar, with no dialog or buttons around it.
export function DateTimePicker ({ mode, value, title, confirmLabel, cancelLabel, onPick, onCancel }) {
  // Kept by title, because a new title is a new question.
  const [answers, setAnswers] = useState({})
  const shown = answers[title] ?? value

  const actions = (
    <>
      <AditButton label={cancelLabel} onPress={() => onCancel()} />
      <AditButton main label={confirmLabel} onPress={() => onPick(shown)} />
    </>
  )

  return (
    <AditDialog title={title} actions={actions} onDismiss={onCancel}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={shown}
        onValueChange={(_event, date) => setAnswers({ [title]: date })}
        themeVariant='dark'
        accentColor={colors.amber}
        style={styles.picker}
      />
    </AditDialog>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' }
})
