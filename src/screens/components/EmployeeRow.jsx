import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectCrew, selectSite } from '../../store/roster'
import { AditRow, AditTag } from '../../ui'

/** An employee, with enough beside the name to tell namesakes apart. It takes AditRow's props. */
export function EmployeeRow ({ employee, ...props }) {
  const { t } = useTranslation()
  const place = useSelector((state) => selectCrew(state, employee.crewId) ?? selectSite(state, employee.homeSiteId))
  const detail = joinDetails(
    employee.number,
    place?.name,
    employee.isContractor && t('common.roster.contractor'),
    !employee.active && t('common.roster.inactive')
  )

  return <AditRow left={<AditTag name={employee.fullName} />} title={employee.fullName} detail={detail} {...props} />
}
