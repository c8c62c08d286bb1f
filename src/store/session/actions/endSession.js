import { postsDiscarded, recordsDropped, selectItems, selectPosts } from '../../records'
import { readClock, selectCurrentTime } from '../../time'
import { hasLapsed, selectSessionEndTime, sessionEnded, usersForgotten } from '../sessionSlice'
import { refetchLockedTemplates } from './refetchLockedTemplates'

/** Takes out of the keychain the secrets of everyone whom the handset no longer knows. */
export const tidyVault = () => async (dispatch, getState, { vault }) => {
  const isKnown = ([accountId]) => accountId in getState().session.users
  if (Object.entries(vault.secrets().users).every(isKnown)) return
  await vault.change(({ users }) => ({ users: Object.fromEntries(Object.entries(users).filter(isKnown)) }))
}

export const forgetUsers = (accountIds) => (dispatch) => {
  dispatch(usersForgotten(accountIds))
  return dispatch(tidyVault())
}

export const forgetLapsedUsers = () => async (dispatch, getState) => {
  const { accountId, users } = getState().session
  const now = selectCurrentTime(getState())
  const lapsedIds = Object.keys(users).filter((id) => id !== accountId && hasLapsed(users[id], now))
  if (lapsedIds.length > 0) await dispatch(forgetUsers(lapsedIds))
}

/** A revoked handset is in the wrong hands. It keeps only what the server has not yet had. */
export const wipeRevokedHandset = () => async (dispatch, getState, { disk }) => {
  const state = getState()
  dispatch(sessionEnded('handsetRevoked'))
  dispatch(recordsDropped(selectItems(state, Object.keys(state.records))))
  dispatch(postsDiscarded(selectPosts(state, 'sent')))
  await dispatch(forgetUsers(Object.keys(state.session.users)))
  await disk.tryFlush()
}

/** The server answered 401 to this account's token. The queue stays. */
export const endRefusedSession = (accountId, refusal) => (dispatch, getState) => {
  if (refusal?.code === 'handsetRevoked') return dispatch(wipeRevokedHandset())
  if (accountId === getState().session.accountId) dispatch(sessionEnded('revoked'))
  return dispatch(forgetUsers([accountId]))
}

export const endSessionIfExpired = () => (dispatch, getState) => {
  const endTime = selectSessionEndTime(getState())
  if (endTime !== null && selectCurrentTime(getState()) >= endTime) dispatch(sessionEnded('expired'))
}

/** At start: goes on with the stored session only if it is in date, and its token and its server's address could be read. */
export const resumeSession = () => async (dispatch, getState, { vault }) => {
  const { session: { accountId }, sync: { serverUrl } } = getState()
  if (accountId && !vault.secrets().users[accountId]) dispatch(sessionEnded('keychain'))
  if (accountId && !serverUrl) dispatch(sessionEnded())

  dispatch(readClock())
  dispatch(endSessionIfExpired())
  // On iOS the keychain outlives the app, so a new install may find an old one's tokens.
  await dispatch(tidyVault())
  if (getState().session.accountId) await dispatch(refetchLockedTemplates())
}

/** The token stays in the keychain, so that the user can sign in again with no signal and still sync afterwards. */
export const signOut = () => (dispatch, getState, { disk }) => {
  dispatch(sessionEnded())
  return disk.flush()
}
