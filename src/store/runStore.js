import { SECOND } from '@adit/rules'

import { connectionChanged, foregroundChanged } from './runtime'
import { endSessionIfExpired } from './session'
import { keepSyncing } from './sync'
import { readClock } from './time'

/** Keeps an open store in step with the clock, the connection and the server. Answers with a function that stops it. */
export function runStore (store, device) {
  const { dispatch } = store

  function tick () {
    dispatch(readClock())
    dispatch(endSessionIfExpired())
  }
  const ticker = setInterval(tick, SECOND)

  const stops = [
    () => clearInterval(ticker),
    device.network.watch((isConnected) => dispatch(connectionChanged(isConnected))),
    device.foreground.watch((isInForeground) => {
      tick()
      dispatch(foregroundChanged(isInForeground))
    }),
    keepSyncing(store)
  ]
  return () => stops.forEach((stop) => stop())
}
