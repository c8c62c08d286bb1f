import { REMOVED, stateFromEntries } from './storageEntries'

const SET_ASIDE = 'setAside/'

/** Reads the stored state. An entry that cannot be read is kept under another key, where nothing overwrites it. */
export async function readStored ({ storage, clock }) {
  const entries = await storage.readAll()
  const { state, repairs } = stateFromEntries(entries)
  const keys = Object.keys(entries)

  const setAside = Object.keys(repairs).map((key) => [`${SET_ASIDE}${clock.now()}/${key}`, entries[key]])
  const deadKeys = keys.filter((key) => (repairs[key] ?? entries[key]) === REMOVED)
  try {
    if (setAside.length > 0) await storage.write({ ...Object.fromEntries(setAside), ...repairs })
    if (deadKeys.length > 0) await storage.remove(deadKeys)
  } catch {
    // A full disk must not keep the app shut. The entries stay where they are, and the next start tries again.
  }

  return { state, unreadableCount: setAside.length + keys.filter((key) => key.startsWith(SET_ASIDE)).length }
}
