import { SITES } from '../../demoMine/places.mjs'
import { controls } from '../controls'

const FIX_EVERY_MS = 1000
const ACCURACY_M = { granted: 8, approximate: 2000 }

export const location = {
  watch (onFix) {
    function report () {
      const place = SITES.find(({ name }) => name === controls.get('site'))[controls.get('position')]
      const accuracyM = ACCURACY_M[controls.get('locationPermission')]
      if (place && accuracyM) onFix({ ...place, accuracyM, takenAt: Date.now(), mocked: false })
    }

    const firstFix = setTimeout(report)
    const laterFixes = setInterval(report, FIX_EVERY_MS)
    const watches = ['site', 'position'].map((name) => controls.watch(name, report))
    return () => {
      clearTimeout(firstFix)
      clearInterval(laterFixes)
      for (const stop of watches) stop()
    }
  }
}
