import { changedEntries, REMOVED } from './storageEntries'

/**
 * The engine that redux-persist writes to. It is handed the whole state, and writes only what differs from the last
 * write that succeeded, all or nothing.
 */
export function createStorageEngine (storage, { onDisk, startingState }) {
  let written = { state: onDisk, number: 0 }
  let latest = written
  let writing = null
  // A write that reports an error may have gone through all the same. These entries would undo it.
  let undoing = {}

  async function write (next) {
    const changed = { ...undoing, ...changedEntries(written.state, next.state) }
    const keys = Object.keys(changed)
    try {
      if (keys.length > 0) await storage.write(changed)
    } catch (error) {
      Object.assign(undoing, changedEntries(next.state, written.state))
      throw error
    }
    written = next
    undoing = {}

    // Already gone as far as any reader is concerned, so a failure here loses nothing.
    const removedKeys = keys.filter((key) => changed[key] === REMOVED)
    if (removedKeys.length > 0) await storage.remove(removedKeys).catch(() => {})
  }

  /** A failure fails everyone who is waiting. Otherwise the next in line would write a save that is being taken back. */
  async function catchUp () {
    const { number } = latest
    while (written.number < number) await (writing ??= write(latest).finally(() => { writing = null }))
  }

  return {
    getItem: async () => startingState,

    async setItem (key, state) {
      // redux-persist reuses the object that it hands over.
      latest = { state: { ...state }, number: latest.number + 1 }
      // It would only log a failure. Whoever needs to know calls catchUp, and the next write carries the same changes.
      await catchUp().catch(() => {})
    },

    catchUp
  }
}
