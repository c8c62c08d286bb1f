import { useTranslation } from 'react-i18next'

import { AditButton, AditNotice } from '../../ui'

export function CameraFailure ({ onRetry }) {
  const { t } = useTranslation()
  return (
    <AditNotice tone='warning' icon='camera-off' title={t('camera.failed')} detail={t('camera.failedAdvice')}>
      <AditButton icon='refresh' label={t('common.retry')} onPress={onRetry} />
    </AditNotice>
  )
}
