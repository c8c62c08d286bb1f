import { latestDeparture, LIMITS, LONGEST_STAY_HOURS } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { preferencesChanged } from '../../store/preferences'
import { draftVisit, selectGateSiteId, signVisitorIn } from '../../store/visits'
import { useCurrentMinute } from '../gate'
import { useDevice } from '../hooks/useDevice'
import { useForm } from '../hooks/useForm'
import { useMomentText } from '../hooks/useMomentText'

const BLANK = { employeeId: null, name: '', company: '', vehicle: '', hostId: null, departure: null, signatureSvg: null }

/** As useForm, with the `siteId` to sign in at, and whether the form `isBegun`. */
export function useSignInForm ({ onSignedIn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()
  const { haptics } = useDevice()
  const momentText = useMomentText()
  const now = useCurrentMinute()
  const siteId = useSelector(selectGateSiteId)

  function check (values) {
    const { fields, problems } = draftVisit(store.getState(), { ...values, siteId }, now)
    const limits = { kilobytes: LIMITS.signatureBytes / 1024, hours: LONGEST_STAY_HOURS, latest: momentText(latestDeparture(fields)) }
    return Object.fromEntries(Object.keys(problems).map((field) => [field, t(`visitors.problems.${problems[field]}`, limits)]))
  }

  async function onSubmit (values) {
    const visit = await dispatch(signVisitorIn({ ...values, siteId }))
    haptics.saved()
    onSignedIn(visit)
  }

  const form = useForm({ initialValues: { kind: 'external', ...BLANK }, check, onSubmit })
  return {
    ...form,
    now,
    siteId,
    chooseSite: (gateSiteId) => dispatch(preferencesChanged({ gateSiteId })),
    isBegun: Object.keys(BLANK).some((field) => form.values[field])
  }
}
