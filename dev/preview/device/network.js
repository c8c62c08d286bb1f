import { controls } from '../controls'

const { SERVER_ADDRESS, SERVER_PROXY_PATH } = import.meta.env
const DEV_SERVER_ORIGINS = [SERVER_ADDRESS, SERVER_ADDRESS.replace('localhost', '127.0.0.1')]

// The browser does not trust the dev server's certificate. The preview's own server does, and passes requests on.
function routeTo (url) {
  const { origin, pathname, search } = new URL(url)
  return DEV_SERVER_ORIGINS.includes(origin) ? SERVER_PROXY_PATH + pathname + search : url
}

const noSignal = () => new TypeError('Network request failed')

export const network = {
  async fetch (url, init = {}) {
    if (controls.get('flightMode')) throw noSignal()

    const radio = new AbortController()
    const stopWatching = controls.watch('flightMode', () => radio.abort(noSignal()))
    const signal = AbortSignal.any([radio.signal, init.signal].filter(Boolean))
    return fetch(routeTo(url), { ...init, signal, credentials: 'omit' }).finally(stopWatching)
  },

  watch (listener) {
    const firstReport = setTimeout(() => listener(!controls.get('flightMode')))
    const stopWatching = controls.watch('flightMode', (isOn) => listener(!isOn))
    return () => {
      clearTimeout(firstReport)
      stopWatching()
    }
  }
}
