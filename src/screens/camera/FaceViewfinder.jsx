import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectPreferences } from '../../store/preferences'
import { colors, CORNER, SPACE, TOUCH_TARGET } from '../../styles'
import { AditText } from '../../ui'
import { useDevice } from '../hooks/useDevice'
import { useIsOnShow } from '../hooks/useIsOnShow'
import { CameraButtons } from './CameraButtons'
import { CameraFailure } from './CameraFailure'
import { FaceOval } from './FaceOval'

// A wider picture would crop the top and bottom off the oval.
const WIDEST_PICTURE = 1.25

/**
 * The face camera, with the oval and the words for `hint`. It grows to fill its parent, and runs only while its screen
 * is on show. `ovalColor` is a name among the colours.
 */
export function FaceViewfinder ({ hint, ovalColor = 'text', onReading, style }) {
  const { t } = useTranslation()
  const { FaceCamera } = useDevice()
  const isOnShow = useIsOnShow()
  const { cameraFacing, isTorchOn = false } = useSelector(selectPreferences)
  const [view, setView] = useState(null)
  const [frame, setFrame] = useState()
  const [failedFacing, setFailedFacing] = useState(null)

  // A call or another app may have had the camera for a while, so coming back tries it again.
  if (failedFacing && (!isOnShow || failedFacing !== cameraFacing)) setFailedFacing(null)

  function measure ({ nativeEvent: { layout: { width, height } } }) {
    setView({ width: Math.min(width, WIDEST_PICTURE * height), height })
  }

  function takeReading (reading) {
    if (!shallowEqual(frame, reading.frame)) setFrame(reading.frame)
    onReading(reading)
  }

  if (failedFacing) {
    return (
      <View style={[styles.box, styles.failed, style]} onLayout={measure}>
        <CameraFailure onRetry={() => setFailedFacing(null)} />
        <CameraButtons facing={cameraFacing} isTorchOn={isTorchOn} />
      </View>
    )
  }

  const isRefusal = hint === 'notRecognised'
  return (
    <View style={[styles.box, style]} onLayout={measure}>
      <View style={styles.backdrop}>
        <View style={[styles.picture, view && { maxWidth: view.width }]}>
          <FaceCamera
            isActive={isOnShow}
            facing={cameraFacing}
            torch={isTorchOn}
            style={StyleSheet.absoluteFill}
            onReading={takeReading}
            onError={() => setFailedFacing(cameraFacing)}
          />
          {view && <FaceOval view={view} frame={frame} color={isRefusal ? 'red' : ovalColor} />}
        </View>
      </View>
      {Boolean(hint) && (
        <View accessible aria-live='polite'>
          <AditText
            variant='heading'
            // Any larger, and it would wrap and hide the face.
            maxFontSizeMultiplier={1.35}
            style={[styles.hint, isRefusal && styles.refusal]}
          >
            {t(`camera.hints.${hint}`)}
          </AditText>
        </View>
      )}
      <CameraButtons facing={cameraFacing} isTorchOn={isTorchOn} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 18 * SPACE, backgroundColor: colors.panel, borderRadius: CORNER, overflow: 'hidden' },
  failed: { paddingBottom: TOUCH_TARGET + SPACE },
  backdrop: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center' },
  picture: { width: '100%', height: '100%' },
  hint: { paddingHorizontal: SPACE, paddingVertical: SPACE / 2, textAlign: 'center', backgroundColor: colors.scrim },
  refusal: { backgroundColor: colors.redFill }
})
