// The preview's controls, each with the label of every value that it can have.
// Plain data, which the end-to-end tests read too.

import { SITES } from '../demoMine/places.mjs'

const control = (label, ...options) => ({ label, options: new Map(options), initial: options[0][0] })

const PERMISSIONS = [['granted', 'Allowed'], ['unasked', 'Not asked'], ['denied', 'Refused'], ['blocked', 'Blocked']]

export const CHOICES = {
  flightMode: control('Flight mode', [false, 'Off'], [true, 'On']),
  site: control('Site', ...SITES.map(({ name }) => [name, name])),
  position: control('Position', ['portal', 'At the portal'], ['outside', '500 m outside'], ['noFix', 'No fix']),

  camera: control('Camera sees',
    ['nobody', 'Nobody'], ['portrait1', 'Portrait 1'], ['portrait2', 'Portrait 2'], ['both', 'Both'],
    ['webcam', 'Webcam'], ['photo', 'Photo']),
  placement: control('Face', ['centred', 'Centred'], ['offCentre', 'Off-centre']),
  light: control('Light', ['good', 'Good'], ['dark', 'Dark']),
  scanner: control('Scanner sees',
    ['otherTab', 'Another tab'], ['webcam', 'Webcam'], ['picture', 'Picture'], ['nothing', 'Nothing']),

  cameraPermission: control('Camera', ...PERMISSIONS),
  locationPermission: control('Location', ...PERMISSIONS, ['approximate', 'Approximate']),

  width: { ...control('Width', [320, '320'], [360, '360'], [412, '412']), initial: 360 },
  fontScale: control('Font size', [1, '100 %'], [2, '200 %']),
  foreground: control('Adit is', [true, 'On screen'], [false, 'In the background'])
}
