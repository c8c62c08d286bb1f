import { format } from 'date-fns/format'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectCurrentTime } from '../../../store/time'
import { SPACE } from '../../../styles'
import { AditPickerField, AditStatus, AditText, useIsCramped } from '../../../ui'
import { useDevice } from '../../hooks/useDevice'
import { countDays, dayOf, formatDays, noonOf } from '../days'

const FIELDS = ['startDate', 'endDate']

/** `dates` is { startDate, endDate }. Their `error` is about the pair, so it runs under both. */
export function DateFields ({ dates, error, onChange }) {
  const { t } = useTranslation()
  const { DateTimePicker } = useDevice()
  const isCramped = useIsCramped()
  const today = useSelector((state) => dayOf(selectCurrentTime(state)))
  const [openField, setOpenField] = useState(null)
  const count = dates.startDate && dates.endDate ? countDays(dates) : 0
  const summary = count > 0 && joinDetails(formatDays(dates), t('leave.days', { count }))

  function pick (date) {
    setOpenField(null)
    onChange({ [openField]: dayOf(date) })
  }

  return (
    <View style={styles.fields}>
      <View style={[styles.pair, !isCramped && styles.sideBySide]}>
        {FIELDS.map((field) => (
          <AditPickerField
            key={field}
            label={t(`leave.${field}`)}
            value={dates[field] && format(noonOf(dates[field]), 'd MMM')}
            placeholder={t('leave.choose')}
            icon='calendar'
            style={!isCramped && styles.half}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      {error
        ? <AditStatus role='alert' aria-live='polite' icon='alert-circle' color='red' label={error} />
        : summary && <AditText variant='detail' color='quiet'>{summary}</AditText>}
      {openField && (
        <DateTimePicker
          mode='date'
          value={noonOf(dates[openField] ?? dates.startDate ?? today)}
          title={t(`leave.${openField}`)}
          confirmLabel={t('leave.setDate')}
          cancelLabel={t('common.cancel')}
          onPick={pick}
          onCancel={() => setOpenField(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 0.75 * SPACE },
  pair: { rowGap: 2 * SPACE, columnGap: SPACE },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 }
})
