import { createSlice } from '@reduxjs/toolkit'

/** What the handset remembers between visits to a screen. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { tunnelId: null, gateSiteId: null, cameraFacing: 'back', isTorchOn: false },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const { preferencesChanged } = preferencesSlice.actions

export const selectPreferences = (state) => state.preferences
