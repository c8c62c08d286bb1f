import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { Failure } from '../tools/Failure'
import { AditNotice } from './AditNotice'

// It often stands above the main action, where at a large font size it would push the form off the screen.
const LARGEST_SHARE_OF_SCREEN = 0.3

/** Says what went wrong and what to do. With no `error` it shows nothing. */
export function AditFailure ({ error, ...props }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  if (!error) return null

  const { kind, details } = error instanceof Failure ? error : new Failure('unexpected', { message: error.message })
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      style={[styles.frame, { maxHeight: LARGEST_SHARE_OF_SCREEN * height }]}
    >
      <AditNotice
        tone='danger'
        title={t(`failures.${kind}.title`, details)}
        detail={t(`failures.${kind}.advice`, details)}
        {...props}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 }
})
