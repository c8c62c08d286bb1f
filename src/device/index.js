import { CodeScanner } from './CodeScanner'
import { crypto } from './crypto'
import { DateTimePicker } from './DateTimePicker'
import { FaceCamera } from './FaceCamera'
import { foreground } from './foreground'
import { haptics } from './haptics'
import { keychain } from './keychain'
import { location } from './location'
import { name } from './name'
import { network } from './network'
import { permissions } from './permissions'
import { screen } from './screen'
import { SignaturePad } from './SignaturePad'
import { storage } from './storage'

export function createPhoneDevice () {
  return {
    name,
    clock: { now: Date.now },
    storage,
    keychain,
    crypto,
    network,
    foreground,
    location,
    permissions,
    haptics,
    screen,
    FaceCamera,
    CodeScanner,
    SignaturePad,
    DateTimePicker
  }
}
