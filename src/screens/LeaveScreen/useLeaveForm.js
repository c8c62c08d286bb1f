import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { draftLeave, fileLeave, selectLeaveRequests } from '../../store/leave'
import { selectAccount } from '../../store/session'
import { useForm } from '../hooks/useForm'
import { useVibrateOnOutcome } from '../hooks/useVibrateOnOutcome'
import { formatDays } from './days'

const BLANK = { type: null, startDate: null, endDate: null, reason: '' }

/** As useForm, with whether the form `isBegun`, and the id of the request that it filed last. */
export function useLeaveForm () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const { employeeId } = useSelector(selectAccount)
  const requests = useSelector(selectLeaveRequests)
  const [filedId, setFiledId] = useState(null)

  function check (values) {
    const { problems, clash } = draftLeave(values, requests)
    const details = clash && { context: clash.status, type: clash.type, dates: formatDays(clash) }
    const inWords = ([field, problem]) => [field, t(`leave.problems.${problem}`, details)]
    return Object.fromEntries(Object.entries(problems).map(inWords))
  }

  async function onSubmit (values) {
    const { id } = await vibrateOnOutcome(dispatch(fileLeave(values)))
    form.reset()
    setFiledId(id)
  }

  const form = useForm({ initialValues: { employeeId, ...BLANK }, check, onSubmit })
  return {
    ...form,
    // While the request is being written it is already in the list, and would be shown to overlap itself.
    errors: form.isBusy ? {} : form.errors,
    isBegun: Object.keys(BLANK).some((field) => form.values[field]),
    filedId
  }
}
