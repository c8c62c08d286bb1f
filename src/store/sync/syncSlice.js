import { createSlice } from '@reduxjs/toolkit'

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    serverUrl: null,
    cursor: null,
    epoch: null,
    lastSyncAt: null,
    unreadableCount: 0,
    acknowledgedUnreadableCount: 0
  },

  reducers: {
    serverChosen (state, { payload: { serverUrl } }) {
      Object.assign(state, { serverUrl, cursor: null, epoch: null, lastSyncAt: null })
    },
    cursorMoved (state, { payload: cursor }) {
      state.cursor = cursor
    },
    epochChanged (state, { payload: epoch }) {
      state.epoch = epoch
    },
    caughtUp (state, { payload: serverTime }) {
      state.lastSyncAt = serverTime
    },
    unreadableEntriesCounted (state, { payload: count }) {
      // If what was lost came from the server, a fresh download brings it back.
      if (count > state.unreadableCount) state.cursor = null
      state.unreadableCount = count
      state.acknowledgedUnreadableCount = Math.min(state.acknowledgedUnreadableCount, count)
    },
    unreadableEntriesAcknowledged (state) {
      state.acknowledgedUnreadableCount = state.unreadableCount
    }
  }
})

export const {
  serverChosen, cursorMoved, epochChanged, caughtUp, unreadableEntriesCounted, unreadableEntriesAcknowledged
} = syncSlice.actions

export const selectServerUrl = (state) => state.sync.serverUrl
export const selectLastSyncAt = (state) => state.sync.lastSyncAt
export const selectNewUnreadableCount = ({ sync }) => sync.unreadableCount - sync.acknowledgedUnreadableCount
