import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { AditButton, AditEmptyState, AditFailure, AditScreen } from '../../ui'
import { useAttempt } from '../hooks/useAttempt'
import { useDevice } from '../hooks/useDevice'
import { usePermission } from './usePermission'

const ICONS = { camera: 'camera-off', location: 'map-marker-off', approximate: 'map-marker-question' }

/** Stands in for a whole screen, under its `title`, until the permission `name` is granted. */
export function PermissionGate ({ name, title, onBack, children }) {
  const { t } = useTranslation()
  const { permissions } = useDevice()
  const { status, request } = usePermission(name)
  const { run: openSettings, error } = useAttempt(() => permissions.openSettings())

  // Only once: on Android, asking sends the app to the background and back, which reads the status again.
  const hasAsked = useRef(false)
  useEffect(() => {
    if (hasAsked.current || (status !== 'denied' && status !== 'approximate')) return
    hasAsked.current = true
    request()
  })

  if (status === 'granted') return children
  if (!status) return <AditScreen title={title} onBack={onBack} />

  const lack = status === 'approximate' ? status : name
  return (
    <AditScreen
      title={title}
      onBack={onBack}
      footer={<AditButton main icon='cog' label={t('camera.openSettings')} onPress={openSettings} />}
    >
      <AditFailure error={error} />
      <AditEmptyState
        icon={ICONS[lack]}
        color='amber'
        title={t(`camera.lacks.${lack}.title`)}
        detail={t(`camera.lacks.${lack}.advice`)}
      />
    </AditScreen>
  )
}
