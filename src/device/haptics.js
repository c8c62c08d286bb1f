import { Platform, Vibration } from 'react-native'

// Android takes turns of pause and buzz, in ms. Every buzz on iOS lasts 400 ms, so there the numbers are the times
// between buzzes, and the signals differ in how many they have.
const PATTERNS = Platform.select({
  android: {
    saved: [0, 120],
    refused: [0, 250, 120, 250, 120, 250],
    alarm: [0, 900, 250, 900, 250, 900, 250, 900, 250, 900]
  },
  ios: {
    saved: [0],
    refused: [0, 550, 550],
    alarm: [0, 700, 700, 700, 700, 700, 700, 700]
  }
})

function vibrate (pattern) {
  // iOS would drop a pattern that begins while another is playing.
  Vibration.cancel()
  Vibration.vibrate(pattern)
}

export const haptics = {
  saved: () => vibrate(PATTERNS.saved),
  refused: () => vibrate(PATTERNS.refused),
  alarm: () => vibrate(PATTERNS.alarm)
}
