import { createMigrate } from 'redux-persist'

export const STORAGE_VERSION = 1

// Each function brings the stored state from the version before it to its own number. It must copy what it changes,
// because only what differs from the state that it was given is written.
export const migrations = {
  1: (state) => state
}

export async function migrate (state) {
  // redux-persist would open it, and stamp it with this version.
  if (state._persist?.version > STORAGE_VERSION) throw new Error('A later release of Adit wrote this storage')
  return createMigrate(migrations)(state, STORAGE_VERSION)
}
