import { isOverdue, LONGEST_SHIFT_MS } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { formatSpan, joinDetails } from '../../i18n'
import { selectAccountName } from '../../store/roster'
import { selectCurrentTime } from '../../store/time'
import { colors } from '../../styles'
import { AditRow, AditStatus, AditTag, AditText } from '../../ui'
import { useMomentText } from '../hooks/useMomentText'

/**
 * One of selectNamedRows: who, why they are there, since when, and who recorded it. As on a tag board, someone who is out
 * has no tag. It takes AditRow's props.
 */
export function RollPersonRow ({ row, style, children, ...props }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const isOut = row.list === 'confirmedOut'
  const isUnaccounted = row.list === 'unaccounted'
  const recorder = useSelector((state) => selectAccountName(state, row.recordedBy))
  const isLate = useSelector((state) => !isOut && isOverdue(row, selectCurrentTime(state)))

  const who = joinDetails(row.visitId && t('roll.visitor'), row.number, row.group)
  const time = momentText(row.since)
  const when = recorder ? t('roll.timeAndRecorder', { time, name: recorder }) : time
  const why = t([`roll.reasons.${row.reason}`, 'roll.reasons.seenGoingIn'], { when })
  const overdue = isLate && t('roll.overdue', { span: formatSpan(LONGEST_SHIFT_MS) })

  return (
    <AditRow
      left={!isOut && <AditTag name={row.name ?? '?'} tone={row.list === 'inside' ? 'amber' : 'danger'} />}
      title={row.name ?? t('common.unknownPerson')}
      detail={who}
      accessibilityHint={joinDetails(who, why, overdue)}
      style={[isUnaccounted && styles.unaccounted, style]}
      {...props}
    >
      <AditText variant='detail' color={isUnaccounted ? 'red' : 'quiet'}>{why}</AditText>
      {isLate && <AditStatus icon='clock-alert' color='red' label={overdue} />}
      {children}
    </AditRow>
  )
}

const styles = StyleSheet.create({
  unaccounted: { borderWidth: 1, borderColor: colors.red }
})
