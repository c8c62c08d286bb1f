import { createSlice } from '@reduxjs/toolkit'

import { postsQueued } from '../records/recordsSlice'

// The secret is kept here and not in the keychain. It proves whose queue is being uploaded, so it must last exactly as
// long as the queue does. The sequence is in the same entry, so it can never start again under the same id.
export const handsetSlice = createSlice({
  name: 'handset',
  initialState: { id: null, secret: null, name: null, sequence: 0 },

  reducers: {
    handsetIdentified: (state, { payload }) => payload,
    handsetRenamed (state, { payload: name }) {
      state.name = name
    }
  },

  extraReducers: (builder) => builder.addCase(postsQueued, (state, { payload: posts }) => {
    state.sequence = posts.at(-1).sequence
  })
})

export const { handsetIdentified, handsetRenamed } = handsetSlice.actions

export const selectHandsetName = (state) => state.handset.name
