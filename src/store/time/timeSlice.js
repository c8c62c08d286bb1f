import { createSlice } from '@reduxjs/toolkit'

/** The last reading of the handset's own clock. It changes every second, so it is kept apart from what is stored. */
export const timeSlice = createSlice({
  name: 'time',
  initialState: { reading: 0 },
  reducers: {
    clockRead: (state, { payload: reading }) => ({ reading })
  }
})

export const { clockRead } = timeSlice.actions

/** The time in ms, corrected by the server's. A component that selects it renders every second. */
export const selectCurrentTime = (state) => state.time.reading + state.clock.offsetMs
