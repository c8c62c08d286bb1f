import pLimit from 'p-limit'

import { changedEntries, REMOVED } from './storageEntries'

/**
 * The engine that redux-persist writes to. It is handed the whole state, and writes only what differs from the last
 * write that succeeded, all or nothing.
 */
export function createStorageEngine (storage, { onDisk, startingState }) {
  const inTurn = pLimit(1)
  let written = onDisk
  let lastWrite = Promise.resolve()

  async function write (state) {
    const changed = changedEntries(written, state)
    const keys = Object.keys(changed)
    if (keys.length > 0) await storage.write(changed)
    written = state

    // Already gone as far as any reader is concerned, so a failure here loses nothing.
    const removedKeys = keys.filter((key) => changed[key] === REMOVED)
    if (removedKeys.length > 0) await storage.remove(removedKeys).catch(() => {})
  }

  return {
    getItem: async () => startingState,

    async setItem (key, state) {
      // redux-persist reuses the object that it hands over.
      lastWrite = inTurn(write, { ...state })
      // It would only log a failure. Whoever needs to know asks lastWrite, and the next write carries the same changes.
      await lastWrite.catch(() => {})
    },

    lastWrite: () => lastWrite
  }
}
