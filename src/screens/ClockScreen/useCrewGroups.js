import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCrewProgress } from '../../store/punches'

/** The crew's progress as [{ name, word, members }], with those who are in first. Empty with no crew. */
export function useCrewGroups (direction) {
  const { t } = useTranslation()
  const groups = Object.entries(useSelector(selectCrewProgress))
    .map(([name, members]) => ({ name, members, word: t(`clock.crew.groups.${name}`, { context: direction }) }))

  return groups.some(({ members }) => members.length > 0) ? groups : []
}

export const headlineOf = ({ members, word }) => `${members.length} ${word}`
