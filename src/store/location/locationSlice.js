import { MINUTE, SECOND, WORST_ACCURACY_M } from '@adit/rules'
import { createSlice } from '@reduxjs/toolkit'

const FIX_WAIT_MS = 15 * SECOND
const MOUTH_FIX_LASTS_MS = 10 * MINUTE

/** Times here are readings of the handset's own clock, as a fix's `takenAt` is. */
export const locationSlice = createSlice({
  name: 'location',
  initialState: { watchingSince: null, lastFix: null, lastAccurateFix: null },

  reducers: {
    watchStarted (state, { payload: reading }) {
      state.watchingSince = reading
    },
    watchStopped (state) {
      state.watchingSince = null
    },
    fixTaken (state, { payload: fix }) {
      state.lastFix = fix
      if (fix.accuracyM <= WORST_ACCURACY_M) state.lastAccurateFix = fix
    }
  }
})

export const { watchStarted, watchStopped, fixTaken } = locationSlice.actions

// The phone may hand back a cached fix of any age, so only the fix's own time counts.
const isNoOlderThan = (state, fix, ageMs) => Boolean(fix) && Math.abs(state.time.reading - fix.takenAt) <= ageMs

const hasFreshFix = (state) => isNoOlderThan(state, state.location.lastFix, FIX_WAIT_MS)

/** True for the first 15 s of a watch that has brought no fix. A punch waits that out. */
export function selectIsFindingFix (state) {
  const { watchingSince } = state.location
  return watchingSince !== null && !hasFreshFix(state) && Math.abs(state.time.reading - watchingSince) < FIX_WAIT_MS
}

/** The position fields of a punch made now: a fresh fix, else the last one from the tunnel mouth, else none. */
export function selectPosition (state) {
  const { lastFix, lastAccurateFix } = state.location
  const isFresh = hasFreshFix(state)

  // Fixes grow vague in the first metres of a tunnel, so the mouth is where the last good one was taken.
  const fix = isFresh ? lastFix : [lastAccurateFix, lastFix].find((each) => isNoOlderThan(state, each, MOUTH_FIX_LASTS_MS))
  if (!fix) return { lat: null, lng: null, accuracyM: null, usedMouthFix: false, mocked: false }
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, usedMouthFix: !isFresh, mocked: Boolean(fix.mocked) }
}
