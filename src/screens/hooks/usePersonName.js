import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPerson } from '../../store/roll'

/** The name of an { employeeId } or a { visitId }. */
export function usePersonName (person) {
  const { t } = useTranslation()
  return useSelector((state) => selectPerson(state, person).name) ?? t('common.unknownPerson')
}
