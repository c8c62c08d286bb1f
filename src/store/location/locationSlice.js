import { createSlice } from '@reduxjs/toolkit'

import { ageOf, chooseFix, FIX_WAIT_MS, isAccurate } from './chooseFix'

/** Times here are readings of the handset's own clock, as a fix's `takenAt` is. */
export const locationSlice = createSlice({
  name: 'location',
  initialState: { watchingSince: null, lastFix: null, lastAccurateFix: null },

  reducers: {
    watchStarted (state, { payload: now }) {
      state.watchingSince = now
    },
    watchStopped (state) {
      state.watchingSince = null
    },
    fixTaken (state, { payload: { fix, now } }) {
      const replaces = (held) => ageOf(fix, now) <= ageOf(held, now)
      if (replaces(state.lastFix)) state.lastFix = fix
      if (isAccurate(fix) && replaces(state.lastAccurateFix)) state.lastAccurateFix = fix
    }
  }
})

export const { watchStarted, watchStopped, fixTaken } = locationSlice.actions

/** True for the first 15 s of a watch, until it brings an accurate fix. A receiver's first fixes are often vague. */
export function selectIsFindingFix ({ location: { watchingSince, lastAccurateFix }, time: { reading: now } }) {
  return watchingSince !== null && Math.abs(now - watchingSince) < FIX_WAIT_MS && ageOf(lastAccurateFix, now) > FIX_WAIT_MS
}

/** The position fields of a punch made now at `site`. */
export function selectPosition (state, site) {
  const { fix, isMouthFix } = chooseFix(state.location, { site, now: state.time.reading })
  if (!fix) return { lat: null, lng: null, accuracyM: null, usedMouthFix: false, mocked: false }
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, usedMouthFix: isMouthFix, mocked: Boolean(fix.mocked) }
}
