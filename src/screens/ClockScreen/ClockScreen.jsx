import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectClockTunnel } from '../../store/punches'
import { PermissionGate } from '../camera'
import { ClockSteps } from './components/ClockSteps'
import { TunnelPicker } from './components/TunnelPicker'

export function ClockScreen ({ navigation }) {
  const { t } = useTranslation()
  const tunnel = useSelector(selectClockTunnel)
  const leave = () => navigation.goBack()

  if (!tunnel) return <TunnelPicker onBack={leave} />
  return (
    <PermissionGate name='camera' title={t('clock.title')} onBack={leave}>
      <PermissionGate name='location' title={t('clock.title')} onBack={leave}>
        <ClockSteps tunnel={tunnel} />
      </PermissionGate>
    </PermissionGate>
  )
}
