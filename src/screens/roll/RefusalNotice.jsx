import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectRefusal } from '../../store/roll/doubts'
import { AditNotice } from '../../ui'

export function RefusalNotice ({ callOut }) {
  const { t } = useTranslation()
  const refusal = useSelector((state) => selectRefusal(state, callOut), shallowEqual)
  if (!refusal) return null

  const detail = [refusal.error?.message, t('roll.refused.advice')].filter(Boolean).join(' ')
  return <AditNotice tone='danger' title={t(`roll.refused.${refusal.act}`)} detail={detail} />
}
