import { latestDeparture, LIMITS, LONGEST_STAY_HOURS } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { preferencesChanged } from '../../store/preferences'
import { draftVisit, selectGateSiteId, signVisitorIn } from '../../store/visits'
import { useCurrentMinute } from '../gate'
import { useForm } from '../hooks/useForm'
import { useMomentText } from '../hooks/useMomentText'
import { useVibrateOnOutcome } from '../hooks/useVibrateOnOutcome'

const BLANK = { employeeId: null, name: '', company: '', vehicle: '', hostId: null, departure: null, signatureSvg: null }

/** As useForm, with the `siteId` to sign in at, and whether the form `isBegun`. */
export function useSignInForm ({ onSignedIn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const momentText = useMomentText()
  const now = useCurrentMinute()
  const siteId = useSelector(selectGateSiteId)

  function check (values) {
    const { fields, problems } = draftVisit(store.getState(), { ...values, siteId }, now)
    const limits = {
      kilobytes: LIMITS.signatureBytes / 1024,
      hours: LONGEST_STAY_HOURS,
      latest: momentText(latestDeparture(fields))
    }
    const inWords = ([field, problem]) => [field, t(`visitors.problems.${problem}`, limits)]
    return Object.fromEntries(Object.entries(problems).map(inWords))
  }

  async function onSubmit (values) {
    const visit = await vibrateOnOutcome(dispatch(signVisitorIn({ ...values, siteId })))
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
