import { useTranslation } from 'react-i18next'

import { AditNotice } from '../../ui'

/** For a cleared tunnel that has `count` people on its roll. */
export function OccupiedNotice ({ count }) {
  const { t } = useTranslation()
  if (count === 0) return null

  return (
    <AditNotice tone='danger' title={t('roll.closed.occupied', { count })} detail={t('roll.closed.occupiedAdvice')} />
  )
}
