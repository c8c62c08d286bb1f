import { webcrypto } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { openStore, runStore } from '../../../src/store'
import { watchPosition } from '../../../src/store/location'
import { createCoreDevice } from '../../standIns/coreDevice'

const { subtle } = webcrypto

// Stretching a password takes longer than a whole shift.
const QUICK_CRYPTO = {
  getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
  subtle: {
    ...Object.fromEntries(['importKey', 'encrypt', 'decrypt'].map((method) => [method, subtle[method].bind(subtle)])),
    deriveBits: (algorithm, ...rest) => subtle.deriveBits({ ...algorithm, iterations: 1 }, ...rest)
  }
}

/**
 * A phone with the app's real store. Each function in `mishaps` stands in, once, for the next `write`, `upload` or `poll`.
 * The app's timers run only if it `syncsByItself`.
 */
export function createPhone ({ fetch, now, syncsByItself, writesBeforeEachRequest }) {
  const mishaps = { write: [], upload: [], poll: [] }

  function carry (url, request) {
    const waiting = request.headers.authorization ? mishaps[request.body ? 'upload' : 'poll'] : []
    return (waiting.shift() ?? fetch)(url, request)
  }
  const { device, world } = createCoreDevice({ fetch: carry, now })
  const { storage, keychain, network } = device
  const write = (entries) => (mishaps.write.shift() ?? storage.write)(entries, storage.write)

  let app = null

  async function launch () {
    const life = { isOver: false }
    // What a killed app had under way goes on running here, so it must reach nothing.
    const whileAlive = (call) => async (...args) => {
      if (life.isOver) throw new Error('The app was killed')
      return call(...args)
    }
    async function send (url, request) {
      if (writesBeforeEachRequest) await store.dispatch((dispatch, getState, { disk }) => disk.tryFlush())
      return whileAlive(network.fetch)(url, request)
    }
    const ownDevice = {
      ...device,
      crypto: QUICK_CRYPTO,
      storage: {
        ...storage,
        // A write takes a turn, in which answers arrive and timers fire.
        write: (entries) => nextTurn(entries).then(whileAlive(write)),
        remove: whileAlive(storage.remove)
      },
      keychain: { ...keychain, write: whileAlive(keychain.write) },
      network: { ...network, fetch: send }
    }

    const store = await openStore(ownDevice)
    const stops = [store.dispatch(watchPosition()), ...syncsByItself ? [runStore(store, ownDevice)] : []]
    return { life, store, stops }
  }

  return {
    world,
    mishaps,

    /** Opens the app if it is closed, and answers with its store. */
    open: async () => (app ??= await launch()).store,

    kill () {
      if (!app) return
      app.life.isOver = true
      app.stops.forEach((stop) => stop())
      app = null
    }
  }
}
