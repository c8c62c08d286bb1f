import { MINUTE } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatSpan } from '../../../i18n'
import { selectSetback } from '../../../store/runtime'
import { selectWaitBeforeUpload } from '../../../store/sync'
import { AditNotice } from '../../../ui'

export function SetbackNotice () {
  const { t } = useTranslation()
  const setback = useSelector(selectSetback)
  // In whole minutes, or a screen reader would announce the notice every second.
  const waitMs = useSelector((state) => Math.ceil(selectWaitBeforeUpload(state) / MINUTE) * MINUTE)
  if (!setback) return null

  const nextTry = waitMs > 0 ? t('sync.nextTry', { wait: formatSpan(waitMs) }) : t('sync.nextTrySoon')
  return <AditNotice tone='warning' title={t(`sync.setbacks.${setback.reason}`)} detail={nextTry} />
}
