import { webcrypto } from 'node:crypto'

function createBroadcast () {
  const listeners = new Set()
  return {
    listen (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    },
    send: (value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0
  }
}

/** The part of a device that the store uses, in memory and with no React Native. `world` is how a test acts on it. */
export function createCoreDevice ({ fetch = (...request) => globalThis.fetch(...request), now = () => Date.now() } = {}) {
  const connection = createBroadcast()
  const foreground = createBroadcast()
  const fixes = createBroadcast()

  const world = {
    entries: {},
    keychainText: null,
    clockErrorMs: 0,
    isInFlightMode: false,
    setFlightMode (isOn) {
      world.isInFlightMode = isOn
      connection.send(!isOn)
    },
    setInForeground: foreground.send,
    sendFix: (position) => fixes.send({ takenAt: device.clock.now(), mocked: false, ...position }),
    isGpsOn: fixes.hasListeners
  }

  const device = {
    name: 'Test phone',
    clock: { now: () => now() + world.clockErrorMs },
    crypto: webcrypto,
    storage: {
      readAll: async () => ({ ...world.entries }),
      write: async (entries) => { Object.assign(world.entries, entries) },
      remove: async (keys) => keys.forEach((key) => delete world.entries[key])
    },
    keychain: {
      read: async () => world.keychainText,
      write: async (text) => { world.keychainText = text }
    },
    network: {
      fetch: (url, init) =>
        world.isInFlightMode ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init),
      watch (listener) {
        listener(!world.isInFlightMode)
        return connection.listen(listener)
      }
    },
    foreground: { watch: foreground.listen },
    location: { watch: fixes.listen }
  }

  return { device, world }
}
