import { HOUR } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { departureAt, instantOfDeparture } from '../../store/visits'
import { AditButton, AditChoices, AditField } from '../../ui'
import { useDevice } from '../hooks/useDevice'
import { useMomentText } from '../hooks/useMomentText'
import { useCurrentMinute } from './useCurrentMinute'

const ONE_TAP_HOURS = [1, 2, 4, 8]

/** When a visitor will leave: some hours after `from`, worded by the string `hoursKey`, or at a time on the clock. */
export function DepartureField ({ label, hoursKey, from, value, error, hint, onChange }) {
  const { t } = useTranslation()
  const { DateTimePicker } = useDevice()
  const momentText = useMomentText()
  const now = useCurrentMinute()
  const [isPicking, setIsPicking] = useState(false)
  const instant = instantOfDeparture(value, from)

  function choose (departure) {
    Keyboard.dismiss()
    setIsPicking(false)
    onChange(departure)
  }

  return (
    <AditField label={label} error={error} hint={hint}>
      <AditChoices
        label={label}
        options={ONE_TAP_HOURS.map((hours) => ({ value: hours, label: t(hoursKey, { hours }) }))}
        value={value?.hours}
        onChange={(hours) => choose({ hours })}
      />
      <AditButton
        icon='clock-edit-outline'
        label={instant ? t('visitors.dueOut', { time: momentText(instant) }) : t('visitors.otherTime')}
        tone={value?.time ? 'white' : 'outline'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode='time'
          value={new Date(instant ?? from + HOUR)}
          title={label}
          confirmLabel={t('visitors.setTime')}
          cancelLabel={t('common.cancel')}
          onPick={(picked) => choose(departureAt(picked, now))}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </AditField>
  )
}
