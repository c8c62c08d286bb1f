import pLimit from 'p-limit'

import { openStore, runStore } from '../../../src/store'
import { watchPosition } from '../../../src/store/location'
import { createCoreDevice } from '../../standIns/coreDevice'
import { signedInStore } from '../../support/signedInStore'
import { createLink } from './link'

// Ids must follow from the seed, and stretching a password takes longer than a whole shift.
const cryptoFrom = (chance) => ({
  getRandomValues: (bytes) => Object.assign(bytes, bytes.map(() => chance.between(0, 255))),
  subtle: { importKey: async (format, key) => key, deriveBits: async (algorithm, key) => key }
})

/** A device whose disk and network can be cut off for good, as they are from an app that is killed. */
function mortal (device) {
  let isAlive = true
  const never = () => new Promise(() => {})
  const whileAlive = (call) => (...args) => isAlive ? call(...args).then((result) => isAlive ? result : never()) : never()
  const { storage, network } = device

  return {
    ...device,
    storage: { ...storage, write: whileAlive(storage.write), remove: whileAlive(storage.remove) },
    network: { ...network, fetch: whileAlive(network.fetch) },
    kill () { isAlive = false }
  }
}

/** A phone that runs the app's real store and its timers, signed in as `user`. */
export async function startPhone ({ timeline, server, chance }, { name, user }) {
  const link = createLink(timeline, server)
  const { device, world } = createCoreDevice({ fetch: link.fetch, now: timeline.now })
  const inTurn = pLimit(1)
  let app

  async function launch (open) {
    const ownDevice = mortal({ ...device, name, crypto: cryptoFrom(chance) })
    const store = await open(ownDevice)
    app = { store, stops: [ownDevice.kill, runStore(store, ownDevice), store.dispatch(watchPosition())] }
  }

  const open = () => app ?? launch(openStore)

  async function kill () {
    // A download is written on the next timer, and the oracle takes a handset to hold all that has reached it.
    await timeline.wait(1)
    app?.stops.forEach((stop) => stop())
    app = null
  }

  /** Whoever picks the phone up opens the app, if it is closed. */
  const use = (work) => inTurn(async () => {
    await open()
    return work(app.store)
  })

  await launch((ownDevice) => signedInStore(ownDevice, { employeeNumber: user.number, password: server.mine.password }))

  return {
    id: app.store.getState().handset.id,
    name,
    link,
    world,
    use,
    open: () => inTurn(open),
    kill: () => inTurn(kill),
    select: (selector, ...args) => use((store) => selector(store.getState(), ...args)),

    /** Answers once the action is done, and with it any syncing that takes no time. */
    dispatch: (action) => timeline.waitFor(use((store) => store.dispatch(action)))
  }
}
