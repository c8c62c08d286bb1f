import Geolocation from 'react-native-geolocation-service'

const OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  // The default is to report nothing until the phone has moved 100 m.
  distanceFilter: 0,
  interval: 1000,
  // Many rugged handsets have no Google services.
  forceLocationManager: true
}

const RESTART_AFTER_MS = 2000

export const location = {
  watch (onFix) {
    let watchId, restartTimer

    function report ({ coords, timestamp, mocked = false }) {
      // iOS marks a position that means nothing with a negative accuracy.
      if (coords.accuracy < 0) return
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords
      onFix({ lat, lng, accuracyM, takenAt: Math.floor(timestamp), mocked })
    }

    // On Android, a watch that began with location switched off stays dead once it is switched on.
    function restartSoon () {
      stop()
      restartTimer = setTimeout(start, RESTART_AFTER_MS)
    }

    function start () {
      watchId = Geolocation.watchPosition(report, restartSoon, OPTIONS)
    }

    function stop () {
      clearTimeout(restartTimer)
      Geolocation.clearWatch(watchId)
      // The library gives a cleared id to the next watcher.
      watchId = undefined
    }

    start()
    return stop
  }
}
