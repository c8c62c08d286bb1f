import jsQR from 'jsqr'
import { useCallback } from 'react'

import { openOtherTab } from '../camera/otherTab'
import { EMPTY_SCENE, openPicture, openWebcam } from '../camera/scenes'
import { Viewfinder } from '../camera/Viewfinder'
import { useControl } from '../controls'

const FRAME = { width: 900, height: 1200 }
const SCENES = { otherTab: openOtherTab, webcam: openWebcam, picture: openPicture, nothing: () => EMPTY_SCENE }

// A phone's scanner does not read light on dark either.
const readCode = ({ data, width, height }) => jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data

export function CodeScanner ({ onCode, ...viewfinder }) {
  const subject = useControl('scanner')
  const picture = useControl('picture')
  const openScene = useCallback(() => SCENES[subject](picture), [subject, picture])

  return <Viewfinder {...viewfinder} frame={FRAME} openScene={openScene} read={readCode} onRead={onCode} />
}
