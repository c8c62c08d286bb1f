import { PORTRAITS } from '../camera/portraits'
import { controls, useControl } from '../controls'
import { Choice } from './Choice'
import { EraseButton } from './EraseButton'
import { PictureChooser } from './PictureChooser'
import { Signals } from './Signals'

const SETTINGS_VISIT_MS = 200

// On a phone a permission is changed in Settings, and the app finds out when it comes back.
function visitSettings () {
  controls.set('foreground', false)
  setTimeout(() => controls.set('foreground', true), SETTINGS_VISIT_MS)
}

export function ControlPanel () {
  const camera = useControl('camera')
  const scanner = useControl('scanner')

  return (
    <div>
      <section>
        <h2>Signal and place</h2>
        <Choice name='flightMode' />
        <Choice name='site' />
        <Choice name='position' />
      </section>
      <section>
        <h2>Camera</h2>
        <Choice name='camera'>
          {PORTRAITS[camera]?.map(({ credit }) => <p key={credit} className='note'>{credit}</p>)}
          {camera === 'photo' && <PictureChooser name='photo' />}
        </Choice>
        <Choice name='placement' />
        <Choice name='light' />
        <Choice name='scanner'>{scanner === 'picture' && <PictureChooser name='picture' />}</Choice>
      </section>
      <section>
        <h2>Permissions</h2>
        <Choice name='cameraPermission' onChosen={visitSettings} />
        <Choice name='locationPermission' onChosen={visitSettings} />
      </section>
      <section>
        <h2>Phone</h2>
        <Choice name='width' />
        <Choice name='fontScale' />
        <Choice name='foreground' />
      </section>
      <section>
        <Signals />
      </section>
      <section>
        <EraseButton />
      </section>
    </div>
  )
}
