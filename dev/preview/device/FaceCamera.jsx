import { useCallback } from 'react'

import { openFaceScene } from '../camera/faceScenes'
import { readFace } from '../camera/readFace'
import { Viewfinder } from '../camera/Viewfinder'
import { useControl } from '../controls'

const FRAME = { width: 480, height: 640 }

export function FaceCamera ({ isActive, facing, torch, onReading, onError, style }) {
  const subject = useControl('camera')
  const photo = useControl('photo')
  const isOffCentre = useControl('placement') === 'offCentre'
  // Only the back camera has a torch.
  const isDark = useControl('light') === 'dark' && !(torch && facing === 'back')

  const openScene = useCallback(
    () => openFaceScene(FRAME, { subject, photo, isOffCentre, isDark }),
    [subject, photo, isOffCentre, isDark]
  )

  return (
    <Viewfinder
      isActive={isActive}
      isMirrored={facing === 'front'}
      frame={FRAME}
      openScene={openScene}
      read={readFace}
      onRead={onReading}
      onError={onError}
      style={style}
    />
  )
}
