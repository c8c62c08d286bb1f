import { useTranslation } from 'react-i18next'

import { AditButton, AditEmptyState, AditScreen } from '../../ui'

export function CrashScreen ({ onReopen, onBack }) {
  const { t } = useTranslation()
  const footer = (
    <>
      <AditButton main={!onBack} icon='refresh' label={t('common.crash.reopen')} onPress={onReopen} />
      {onBack && <AditButton main icon='arrow-left' label={t('common.crash.goBack')} onPress={onBack} />}
    </>
  )

  return (
    <AditScreen footer={footer}>
      <AditEmptyState
        icon='alert-octagon'
        color='red'
        title={t('common.crash.title')}
        detail={t('common.crash.detail')}
      />
    </AditScreen>
  )
}
