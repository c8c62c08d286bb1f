import { useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Camera } from 'react-native-vision-camera'

// Frames must be unmirrored and the front camera's preview mirrored. Android does that by itself. iOS has one
// setting for both, so there it is off and the view is flipped.
const MIRROR_MODE = Platform.select({ android: 'auto', ios: 'off' })

/**
 * A running camera that feeds `output`. It is stopped by unmounting it: on Android, a camera that is only paused
 * comes back black if another screen has opened one meanwhile.
 */
export function CameraPreview ({ facing, torch, output, onError }) {
  const camera = useRef(null)
  const [isStreaming, setIsStreaming] = useState(false)

  // The `torchMode` prop would report a missing torch, or one switched too early, as a failure of the camera.
  useEffect(() => {
    const controller = camera.current?.controller
    if (!isStreaming || !controller?.device.hasTorch) return
    controller.setTorchMode(torch ? 'on' : 'off').catch(error => console.warn('The torch did not switch', error))
  }, [isStreaming, torch])

  return (
    <View style={[styles.box, facing === 'front' && MIRROR_MODE === 'off' && styles.flipped]}>
      <Camera
        ref={camera}
        isActive
        device={facing}
        outputs={[output]}
        mirrorMode={MIRROR_MODE}
        orientationSource='interface'
        resizeMode='cover'
        // Android's default surface cannot be clipped, and ignores the animation between screens.
        implementationMode='compatible'
        onPreviewStarted={() => setIsStreaming(true)}
        onPreviewStopped={() => setIsStreaming(false)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  box: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  flipped: { transform: [{ scaleX: -1 }] }
})
