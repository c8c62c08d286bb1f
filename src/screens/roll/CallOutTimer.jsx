import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { formatStopwatch } from '../../i18n'
import { selectCurrentTime } from '../../store/time'
import { AditText } from '../../ui'

/** The only part of a roll that renders every second. It stops at the clear. */
export function CallOutTimer ({ callOut: { startedAt, clearedAt }, style }) {
  const { t } = useTranslation()
  const until = useSelector((state) => clearedAt ? Date.parse(clearedAt) : selectCurrentTime(state))

  return (
    <AditText
      variant='display'
      color={clearedAt ? 'quiet' : 'amber'}
      role='timer'
      accessibilityHint={t('roll.elapsed')}
      style={[styles.timer, style]}
    >
      {formatStopwatch(until - Date.parse(startedAt))}
    </AditText>
  )
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] }
})
