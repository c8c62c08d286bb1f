import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectSilentHandsets, selectUndergroundRows } from '../../../store/roll'
import { colors, CORNER } from '../../../styles'
import { AditText } from '../../../ui'
import { CameraFailure } from '../../camera'
import { useDevice } from '../../hooks/useDevice'
import { useIsOnShow } from '../../hooks/useIsOnShow'
import { NameList, SilentHandsets } from '../../roll'
import { useScan } from '../hooks/useScan'
import { ScanOutcome } from './ScanOutcome'

// What the scan says must show under the picture without scrolling.
const SHARE_OF_HEIGHT = 0.42

export function ScanCodes ({ tunnel }) {
  const { t } = useTranslation()
  const { CodeScanner } = useDevice()
  const isOnShow = useIsOnShow()
  const picture = [styles.picture, { height: SHARE_OF_HEIGHT * useWindowDimensions().height }]
  const { outcome, onCode } = useScan(tunnel.id)
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const silentHandsets = useSelector((state) => selectSilentHandsets(state, tunnel.id), shallowEqual)

  const rows = useSelector((state) => selectUndergroundRows(state, tunnel.id))
  const [idsAtFirst] = useState(() => new Set(rows.map(({ personId }) => personId)))
  const newRows = rows.filter(({ personId }) => !idsAtFirst.has(personId))

  return (
    <>
      {hasCameraFailed
        ? <CameraFailure onRetry={() => setHasCameraFailed(false)} />
        : <CodeScanner isActive={isOnShow} style={picture} onCode={onCode} onError={() => setHasCameraFailed(true)} />}
      <ScanOutcome outcome={outcome} tunnel={tunnel} />
      {(newRows.length > 0 || outcome?.isComplete) && (
        <AditText variant='heading' role='heading'>{t('roll.handOver.added', { count: newRows.length })}</AditText>
      )}
      <NameList rows={newRows} />
      <SilentHandsets handsets={silentHandsets} />
    </>
  )
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.panel, borderRadius: CORNER, overflow: 'hidden' }
})
