import { useTranslation } from 'react-i18next'

import { AditButton, AditEmptyState, AditScreen } from '../../ui'

/** Shown until the stored records have been read. */
export function StartScreen ({ hasFailed, onRetry }) {
  const { t } = useTranslation()
  if (!hasFailed) return <AditScreen><AditEmptyState busy title={t('common.start.opening')} /></AditScreen>

  return (
    <AditScreen footer={<AditButton main icon='refresh' label={t('common.retry')} onPress={onRetry} />}>
      <AditEmptyState
        icon='database-alert'
        color='red'
        title={t('common.start.unreadable')}
        detail={t('common.start.unreadableAdvice')}
      />
    </AditScreen>
  )
}
