import { MINUTE, SECOND } from '@adit/rules'
import { createSlice } from '@reduxjs/toolkit'

import { clockRead } from './timeSlice'

// A phone that sets its own time nudges the clock back by less than this.
const HARMLESS_STEP_BACK_MS = 2 * SECOND

/** How far the handset's clock can be trusted. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: {
    offsetMs: 0,
    // The posts up to this one were made before the clock was last compared with the server's.
    checkedAtSequence: 0,
    ranBackwards: false,
    // Kept across restarts, to notice a clock that was put back while the app was closed.
    notedReading: 0
  },

  reducers: {
    clockRanBackwards (state, { payload: reading }) {
      state.ranBackwards = true
      state.notedReading = reading
    },
    clockChecked (state, { payload: { offsetMs, sequence } }) {
      Object.assign(state, { offsetMs, checkedAtSequence: sequence, ranBackwards: false })
    }
  },

  extraReducers: (builder) => builder.addCase(clockRead, (state, { payload: reading }) => {
    if (reading - state.notedReading >= MINUTE / 2) state.notedReading = reading
  })
})

export const { clockRanBackwards, clockChecked } = clockSlice.actions

export const isStepBack = (state, reading) =>
  reading < Math.max(state.time.reading, state.clock.notedReading) - HARMLESS_STEP_BACK_MS
