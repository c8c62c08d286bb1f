import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

// The library's own component opens the dialog again, at the old value, whenever the screen behind it renders.
export function DateTimePicker ({ mode, value, title, confirmLabel, cancelLabel, onPick, onCancel }) {
  const answer = useEffectEvent(date => date ? onPick(date) : onCancel())

  const open = useEffectEvent(onClose => DateTimePickerAndroid.open({
    mode,
    value,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
    onValueChange: (_event, date) => onClose(date),
    onDismiss: () => onClose(null),
    onError: () => onClose(null)
  }))

  // Android's dialog shows no title, but a new title is a new question.
  useEffect(() => {
    let isOpen = true
    open(date => {
      if (!isOpen) return
      isOpen = false
      answer(date)
    })
    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(mode)
      isOpen = false
    }
  }, [mode, title])

  return null
}
