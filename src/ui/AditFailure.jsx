import { useTranslation } from 'react-i18next'

import { Failure } from '../tools/Failure'
import { AditNotice } from './AditNotice'

/** Says what went wrong and what to do. With no `error` it shows nothing. */
export function AditFailure ({ error, ...props }) {
  const { t } = useTranslation()
  if (!error) return null

  const { kind, details } = error instanceof Failure ? error : new Failure('unexpected', { message: error.message })
  return (
    <AditNotice tone='danger' title={t(`failures.${kind}.title`, details)} detail={t(`failures.${kind}.advice`, details)} {...props} />
  )
}
