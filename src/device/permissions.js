import { Platform } from 'react-native'
import {
  checkLocationAccuracy, checkMultiple, openSettings, PERMISSIONS, requestMultiple, RESULTS
} from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS

// Android ignores a request for precise location that does not offer approximate location too.
const SYSTEM_PERMISSIONS = Platform.select({
  android: { camera: [ANDROID.CAMERA], location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION] },
  ios: { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
})

async function statusOf (name, askSystem) {
  const results = await askSystem(SYSTEM_PERMISSIONS[name])
  const [wanted, approximate] = SYSTEM_PERMISSIONS[name].map(permission => results[permission])

  if (wanted === RESULTS.GRANTED) {
    const isReduced = Platform.OS === 'ios' && name === 'location' && await checkLocationAccuracy() === 'reduced'
    return isReduced ? 'approximate' : 'granted'
  }
  if (approximate === RESULTS.GRANTED) return 'approximate'
  return wanted === RESULTS.DENIED ? 'denied' : 'blocked'
}

export const permissions = {
  check: name => statusOf(name, checkMultiple),
  request: name => statusOf(name, requestMultiple),
  openSettings: () => openSettings('application')
}
