import { createSlice } from '@reduxjs/toolkit'

import { sessionEnded } from '../session/sessionSlice'

function retryAtOnce (state) {
  state.setback = null
  state.retryRequests++
  state.syncRequests++
}

/** What is true only while the app runs. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    isInForeground: true,
    // True once the feed has been read to its end, so "online" also means that the roll is whole. Null until it is asked.
    isOnline: null,
    // Why uploads are waiting: { count, at, reason, lastSequence }, where count is of failures in a row.
    setback: null,
    retryRequests: 0,
    syncRequests: 0,
    prunedAt: 0,
    // When each handset made the hand-over that was last scanned whole, by tunnel id and then handset id.
    scannedAt: {}
  },

  reducers: {
    connectionChanged (state, { payload: isConnected }) {
      if (isConnected) retryAtOnce(state)
      else state.isOnline = false
    },
    foregroundChanged (state, { payload: isInForeground }) {
      state.isInForeground = isInForeground
      if (isInForeground) retryAtOnce(state)
    },
    serverHeard (state) {
      if (state.isOnline === false && state.setback) retryAtOnce(state)
      state.isOnline = true
    },
    serverMissed (state) {
      state.isOnline = false
    },
    syncRequested (state) {
      state.syncRequests++
    },
    retryRequested: retryAtOnce,
    uploadSucceeded (state) {
      state.setback = null
    },
    uploadSetBack (state, { payload }) {
      state.setback = { ...payload, count: (state.setback?.count ?? 0) + 1 }
    },
    recordsPruned (state, { payload: now }) {
      state.prunedAt = now
    },
    handOverScanned (state, { payload: { tunnelId, handsetId, madeAt } }) {
      state.scannedAt[tunnelId] = { ...state.scannedAt[tunnelId], [handsetId]: madeAt }
    }
  },

  extraReducers: (builder) => builder.addCase(sessionEnded, (state) => {
    state.isOnline = null
  })
})

export const {
  connectionChanged, foregroundChanged, serverHeard, serverMissed, syncRequested, retryRequested,
  uploadSucceeded, uploadSetBack, recordsPruned, handOverScanned
} = runtimeSlice.actions

export const selectIsOnline = (state) => state.runtime.isOnline
export const selectIsInForeground = (state) => state.runtime.isInForeground
export const selectSetback = (state) => state.runtime.setback
