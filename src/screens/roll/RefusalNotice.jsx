import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectRefusal } from '../../store/roll'
import { AditNotice } from '../../ui'
import { useRefusalText } from '../hooks/useRefusalText'

export function RefusalNotice ({ callOut }) {
  const { t } = useTranslation()
  const refusal = useSelector((state) => selectRefusal(state, callOut), shallowEqual)
  const reason = useRefusalText(refusal?.error)
  if (!refusal) return null

  const detail = [reason, t('roll.refused.advice')].filter(Boolean).join(' ')
  return <AditNotice tone='danger' title={t(`roll.refused.${refusal.act}`)} detail={detail} />
}
