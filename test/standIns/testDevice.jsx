import { View } from 'react-native'

import { createCoreDevice } from './coreDevice'

// Each is an empty view that carries its props, so a test plays the hardware by firing the view's events.
const standIn = (testID) => (props) => <View testID={testID} {...props} />

/** A whole device, for tests that render screens. */
export function createTestDevice () {
  const { device, world } = createCoreDevice()
  Object.assign(world, {
    permissions: { camera: 'granted', location: 'granted' }, settingsOpened: 0, vibrations: [], wakeLocks: 0
  })
  const vibrate = (pattern) => () => { world.vibrations.push(pattern) }

  Object.assign(device, {
    permissions: {
      check: async (name) => world.permissions[name],
      request: async (name) => world.permissions[name],
      openSettings: async () => { world.settingsOpened++ }
    },
    haptics: { saved: vibrate('saved'), refused: vibrate('refused'), alarm: vibrate('alarm') },
    screen: {
      keepAwake () {
        world.wakeLocks++
        return () => { world.wakeLocks-- }
      }
    },
    FaceCamera: standIn('face-camera'),
    CodeScanner: standIn('code-scanner'),
    SignaturePad: standIn('signature-pad'),
    DateTimePicker: standIn('date-time-picker')
  })

  return { device, world }
}
