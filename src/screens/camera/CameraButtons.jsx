import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { preferencesChanged } from '../../store/preferences'
import { colors, SPACE } from '../../styles'
import { AditIconButton } from '../../ui'

/** The viewfinder's two bottom corners. */
export function CameraButtons ({ facing, isTorchOn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const otherFacing = facing === 'back' ? 'front' : 'back'

  return (
    <>
      <AditIconButton
        icon='camera-flip'
        label={t(`camera.use.${otherFacing}`)}
        style={[styles.button, styles.left]}
        onPress={() => dispatch(preferencesChanged({ cameraFacing: otherFacing, isTorchOn: false }))}
      />
      {facing === 'back' && (
        <AditIconButton
          role='switch'
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'ground' : 'text'}
          label={t('camera.torch')}
          style={[styles.button, styles.right, isTorchOn && styles.lit]}
          onPress={() => dispatch(preferencesChanged({ isTorchOn: !isTorchOn }))}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: SPACE / 2, backgroundColor: colors.raised },
  left: { left: SPACE / 2 },
  right: { right: SPACE / 2 },
  lit: { backgroundColor: colors.text }
})
