import { clocksCrews } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSelfAndCrew } from '../../../store/leave'
import { selectEmployee } from '../../../store/roster'
import { selectAccount } from '../../../store/session'
import { AditPickerField } from '../../../ui'
import { useEmployeePicker } from '../../hooks/useEmployeePicker'

/** Whom the leave is for. It is left out for the roles that file only their own. */
export function EmployeeField ({ employeeId, onChange }) {
  const { t } = useTranslation()
  const pickEmployee = useEmployeePicker(onChange)
  const account = useSelector(selectAccount)
  const hasCrew = useSelector(selectSelfAndCrew).length > 1
  const name = useSelector((state) => selectEmployee(state, employeeId)?.fullName)
  if (!hasCrew && !clocksCrews(account)) return null

  return (
    <AditPickerField
      label={t('leave.employee')}
      value={employeeId === account.employeeId ? t('leave.yourself', { name }) : name}
      placeholder={t('leave.choose')}
      icon='account-search'
      hint={!hasCrew && t('leave.noCrew')}
      onPress={() => pickEmployee('leave', 'employeeId')}
    />
  )
}
