import { DAY } from '@adit/rules'
import { createSlice } from '@reduxjs/toolkit'

import { serverChosen } from '../sync/syncSlice'

const OFFLINE_SESSION_MS = 7 * DAY

const initialState = {
  accountId: null,
  // Everyone who may sign in with no signal, by account id: { account, number, signedInAt, expiresAt }.
  users: {},
  // Why the last session ended, unless the user ended it.
  endedBecause: null
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,

  reducers: {
    userRemembered (state, { payload: user }) {
      state.users[user.account.id] = user
    },
    usersForgotten (state, { payload: accountIds }) {
      for (const id of accountIds) delete state.users[id]
    },
    accountsUpdated (state, { payload: accounts }) {
      for (const account of accounts) if (state.users[account.id]) state.users[account.id].account = account
    },
    sessionStarted (state, { payload: accountId }) {
      Object.assign(state, { accountId, endedBecause: null })
    },
    sessionEnded (state, { payload: endedBecause = null }) {
      Object.assign(state, { accountId: null, endedBecause })
    }
  },

  extraReducers: (builder) => builder.addCase(serverChosen, () => initialState)
})

export const { userRemembered, usersForgotten, accountsUpdated, sessionStarted, sessionEnded } = sessionSlice.actions

export const selectUser = ({ session }) => session.users[session.accountId]
export const selectAccount = (state) => selectUser(state)?.account
export const selectWhySessionEnded = (state) => state.session.endedBecause

/** The sites of those who may take the handset over with no signal, apart from the present user's own. */
export const selectSiteIdsOfOthers = (state) => Object.values(state.session.users)
  .flatMap(({ account }) => account.siteIds)
  .filter((siteId) => !selectAccount(state).siteIds.includes(siteId))

/** When the session ends unless the server is reached first, or null with no session. */
export function selectSessionEndTime (state) {
  const user = selectUser(state)
  if (!user) return null
  const lastOnlineTime = Math.max(Date.parse(user.signedInAt), Date.parse(state.sync.lastSyncAt) || 0)
  return Math.min(lastOnlineTime + OFFLINE_SESSION_MS, Date.parse(user.expiresAt))
}

export const hasLapsed = (user, now) =>
  now >= Math.min(Date.parse(user.signedInAt) + OFFLINE_SESSION_MS, Date.parse(user.expiresAt))
