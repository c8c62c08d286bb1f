import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { useWarmGps } from '../../camera'
import { CameraStep } from './CameraStep'
import { CrewList } from './CrewList'
import { SightingPicker } from './SightingPicker'
import { TunnelPicker } from './TunnelPicker'

/** The camera and what opens from it. They are steps of one screen, so that the GPS stays warm through all of them. */
export function ClockSteps ({ tunnel }) {
  const [step, setStep] = useState('camera')
  // Never remembered: a wrong In only puts a name on the roll.
  const [direction, setDirection] = useState('in')
  const [result, setResult] = useState(null)
  const showCamera = () => setStep('camera')

  useWarmGps()
  usePreventRemove(step !== 'camera', showCamera)

  function showSighting (sightingResult) {
    setResult(sightingResult)
    showCamera()
  }

  if (step === 'tunnel') return <TunnelPicker currentId={tunnel.id} onPicked={showCamera} onBack={showCamera} />
  if (step === 'crew') return <CrewList direction={direction} onBack={showCamera} />
  if (step === 'sighting') {
    return <SightingPicker tunnel={tunnel} direction={direction} onResult={showSighting} onBack={showCamera} />
  }
  return (
    <CameraStep
      tunnel={tunnel}
      direction={direction}
      result={result?.tunnelId === tunnel.id ? result : null}
      onDirectionChange={setDirection}
      onResult={setResult}
      onOpen={setStep}
    />
  )
}
