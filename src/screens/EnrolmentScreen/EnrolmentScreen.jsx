import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PermissionGate } from '../camera'
import { CaptureStep } from './components/CaptureStep'
import { ConsentStep } from './components/ConsentStep'
import { PickStep } from './components/PickStep'

/** Pick a person, record their consent, capture their face, and come back for the next. */
export function EnrolmentScreen ({ navigation }) {
  const { t } = useTranslation()
  const [{ employee, consentAt, lastSaved }, setProgress] = useState({})
  const leave = () => navigation.goBack()
  const showList = () => setProgress({})

  return (
    <PermissionGate name='camera' title={t('enrolment.title')} onBack={leave}>
      {!employee && (
        <PickStep lastSaved={lastSaved} onPick={(picked) => setProgress({ employee: picked })} onBack={leave} />
      )}
      {employee && !consentAt && (
        <ConsentStep employee={employee} onConsent={(at) => setProgress({ employee, consentAt: at })} onBack={showList} />
      )}
      {consentAt && (
        <CaptureStep
          employee={employee}
          consentAt={consentAt}
          onSaved={() => setProgress({ lastSaved: employee })}
          onBack={() => setProgress({ employee })}
        />
      )}
    </PermissionGate>
  )
}
