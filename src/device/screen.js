import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

// The library has one switch, and a screen that is leaving lets go only after the next has taken hold.
const holds = new Set()

export const screen = {
  keepAwake () {
    function release () {
      holds.delete(release)
      if (holds.size === 0) deactivateKeepAwake()
    }

    holds.add(release)
    activateKeepAwake()
    return release
  }
}
