import { controls } from '../controls'
import { handsetName } from '../handset'
import { CodeScanner } from './CodeScanner'
import { DateTimePicker } from './DateTimePicker'
import { FaceCamera } from './FaceCamera'
import { location } from './location'
import { network } from './network'
import { permissions } from './permissions'
import { haptics, screen } from './signals'
import { SignaturePad } from './SignaturePad'
import { createKeychain, createStorage } from './storage'

export function createBrowserDevice (name = handsetName()) {
  return {
    name,
    clock: { now: () => Date.now() },
    storage: createStorage(name),
    keychain: createKeychain(name),
    crypto: { getRandomValues: (array) => crypto.getRandomValues(array), subtle: crypto.subtle },
    network,
    location,
    permissions,
    haptics,
    screen,
    foreground: { watch: (listener) => controls.watch('foreground', listener) },
    FaceCamera,
    CodeScanner,
    SignaturePad,
    DateTimePicker
  }
}
