import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACE } from '../../styles'
import { AditChoices, AditScreen } from '../../ui'
import { PermissionGate } from '../camera'
import { useKeepAwake } from '../hooks/useKeepAwake'
import { useTunnel } from '../roll'
import { ScanCodes } from './components/ScanCodes'
import { ShowCodes } from './components/ShowCodes'

const MODES = [{ value: 'show', icon: 'qrcode' }, { value: 'scan', icon: 'line-scan' }]

export function HandOverScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const tunnel = useTunnel(route.params.tunnelId)
  const [mode, setMode] = useState(tunnel.isOwn ? 'scan' : 'show')
  const options = MODES.map((option) => ({ ...option, label: t(`roll.handOver.${option.value}`) }))
  const title = t('roll.handOver.open')
  useKeepAwake()

  const screen = (
    <AditScreen
      title={title}
      subtitle={tunnel.name}
      onBack={() => navigation.goBack()}
      scrollProps={{ contentContainerStyle: styles.content }}
    >
      <AditChoices label={t('roll.handOver.mode')} options={options} value={mode} onChange={setMode} />
      {mode === 'show' ? <ShowCodes tunnelId={tunnel.id} /> : <ScanCodes tunnel={tunnel} />}
    </AditScreen>
  )

  // A handset with no camera can still show its codes.
  if (mode === 'show') return screen
  return <PermissionGate name='camera' title={title} onBack={() => setMode('show')}>{screen}</PermissionGate>
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE, gap: SPACE }
})
