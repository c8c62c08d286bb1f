import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectAccountName, selectEmployee, selectSite } from '../../../store/roster'
import { AditField, AditText } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'

const selectNamesIn = (state, visit) => ({
  site: selectSite(state, visit.siteId)?.name,
  host: selectEmployee(state, visit.hostId)?.fullName,
  employeeNumber: selectEmployee(state, visit.employeeId)?.number,
  signedInBy: selectAccountName(state, visit.signedInBy),
  extendedBy: selectAccountName(state, visit.extendedBy),
  signedOutBy: selectAccountName(state, visit.signedOutBy)
})

export function VisitFacts ({ visit }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const names = useSelector((state) => selectNamesIn(state, visit), shallowEqual)
  const actText = (moment, name, byKey = 'visitors.by') =>
    moment && joinDetails(momentText(moment), name && t(byKey, { name }))

  const facts = {
    host: names.host,
    vehicle: visit.vehicle,
    employeeNumber: names.employeeNumber,
    signedIn: actText(visit.inAt, names.signedInBy),
    departure: actText(visit.expectedOutAt, names.extendedBy, 'visitors.extendedBy'),
    signedOut: actText(visit.outAt, names.signedOutBy),
    site: names.site
  }

  return Object.keys(facts).filter((fact) => facts[fact]).map((fact) => (
    <AditField key={fact} label={t(`visitors.${fact}`)}>
      <AditText>{facts[fact]}</AditText>
    </AditField>
  ))
}
