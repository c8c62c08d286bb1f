import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSelfAndCrew } from '../../store/leave'
import { selectPossibleHosts, selectPossibleVisitors } from '../../store/visits'
import { AditScreen } from '../../ui'
import { RosterPicker } from '../components/RosterPicker'

// Nobody scrolls through the whole company, so there the keyboard opens at once.
const PURPOSES = {
  visitor: { title: 'visitors.pickVisitor', selectEmployees: selectPossibleVisitors, autoFocus: true },
  host: { title: 'visitors.pickHost', selectEmployees: selectPossibleHosts, autoFocus: true },
  leave: { title: 'leave.pickEmployee', selectEmployees: selectSelfAndCrew, autoFocus: false }
}

/** A form opens it through useEmployeePicker. */
export function PickEmployeeScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { purpose, field, returnTo } = route.params
  const { title, selectEmployees, autoFocus } = PURPOSES[purpose]
  const employees = useSelector(selectEmployees)
  const pick = ({ id }) => navigation.popTo(returnTo, { picked: { [field]: id } })

  return (
    <AditScreen title={t(title)} onBack={() => navigation.goBack()} scrolls={false}>
      <RosterPicker employees={employees} autoFocus={autoFocus} onPick={pick} />
    </AditScreen>
  )
}
