import { LIMITS } from '@adit/rules'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AditButton, AditFailure, AditScreen, AditTextInput } from '../../ui'
import { UnsavedWorkGuard } from '../components/UnsavedWorkGuard'
import { useScrollToPart } from '../hooks/useScrollToPart'
import { useSubmitShowingErrors } from '../hooks/useSubmitShowingErrors'
import { DateFields } from './components/DateFields'
import { EmployeeField } from './components/EmployeeField'
import { RequestList } from './components/RequestList'
import { TypeField } from './components/TypeField'
import { useLeaveForm } from './useLeaveForm'

const PARTS = { type: 'type', startDate: 'dates', endDate: 'dates' }

export function LeaveScreen ({ navigation }) {
  const { t } = useTranslation()
  const { scroller, part, scrollTo } = useScrollToPart()
  const form = useLeaveForm()
  const { values, errors, change, filedId } = form
  const submit = useSubmitShowingErrors(form, (fields) => scrollTo(fields.map((field) => PARTS[field])))

  const showRequests = useEffectEvent(() => scrollTo(['requests']))
  useEffect(() => { if (filedId) showRequests() }, [filedId])

  const footer = (
    <>
      <AditFailure error={form.failure} />
      <AditButton main label={t('leave.file')} busy={form.isBusy} onPress={submit} />
    </>
  )

  return (
    <AditScreen
      title={t('leave.title')}
      onBack={() => navigation.goBack()}
      footer={footer}
      scrollProps={{ ref: scroller }}
    >
      <EmployeeField employeeId={values.employeeId} onChange={change} />
      <View {...part('type')}>
        <TypeField value={values.type} error={errors.type} onChange={(type) => change({ type })} />
      </View>
      <View {...part('dates')}>
        <DateFields dates={values} error={errors.startDate ?? errors.endDate} onChange={change} />
      </View>
      <AditTextInput
        label={t('leave.reason')}
        enterKeyHint='done'
        maxLength={LIMITS.reasonLength}
        {...form.field('reason')}
      />
      <View {...part('requests')}>
        <RequestList filedId={filedId} isFormBlank={!form.isBegun} />
      </View>
      <UnsavedWorkGuard hasUnsavedWork={form.isBegun} />
    </AditScreen>
  )
}
