export const STORAGE_VERSION = 1

// Each function brings the stored state from the version before it to its own number.
export const migrations = {
  1: (state) => state
}
