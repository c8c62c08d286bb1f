import { clocksCrews, MINUTE } from '@adit/rules'

import { Failure } from '../../../tools/Failure'
import { randomBase64 } from '../../../tools/random'
import { sealChanges } from '../../faces/sealing'
import { dropRecordsNotSent } from '../../sync/actions/dropRecordsNotSent'
import { requeueFailedPosts } from '../../sync/actions/mendQueue'
import { noteContact } from '../../sync/actions/noteContact'
import { takeChanges } from '../../sync/actions/takeChanges'
import { askHealth, callServer, isRefusal } from '../../sync/callServer'
import { cursorMoved, selectServerUrl } from '../../sync/syncSlice'
import { makePasswordCheck } from '../passwordCheck'
import { sessionStarted, userRemembered } from '../sessionSlice'
import { forgetUsers, wipeRevokedHandset } from './endSession'
import { recogniseUser, signInOffline } from './signInOffline'

// The answer carries the whole roster and the site's templates.
const SIGN_IN_TIMEOUT_MS = 3 * MINUTE

const packByRoute = ({ pack, account }) => ({
  sites: pack.sites,
  crews: pack.crews,
  tunnels: pack.tunnels,
  employees: pack.employees,
  'leave-types': pack.leaveTypes.map((name, index) => ({ id: `pack-${index}`, name, active: true })),
  // Someone who gets no templates must not wipe those of the supervisor who takes over with no signal.
  ...clocksCrews(account) && { 'face-templates': pack.faceTemplates }
})

const startSession = (signedIn, { employeeNumber, password }) => async (dispatch, getState, extra) => {
  const { device: { crypto }, disk, vault } = extra
  const { account, accessToken, expiresAt, serverTime, cursor } = signedIn

  const passwordCheck = await makePasswordCheck(crypto, password)
  await vault.change(({ templateKey, users }) => ({
    templateKey: templateKey ?? randomBase64(crypto, 32),
    users: { ...users, [account.id]: { accessToken, passwordCheck, credentialVersion: account.credentialVersion } }
  }))

  const pack = packByRoute(signedIn)
  const routes = Object.keys(pack)
  const changes = await sealChanges(extra, routes.flatMap((route) => pack[route].map((record) => ({ route, record }))))
  const sentIds = new Set(changes.map(({ record }) => record.id))

  dispatch(userRemembered({ account, number: employeeNumber, signedInAt: serverTime, expiresAt }))
  dispatch(sessionStarted(account.id))
  dispatch(takeChanges(changes))
  dispatch(dropRecordsNotSent({ routes, sentIds }, serverTime))
  dispatch(cursorMoved(cursor))

  // A post may have been refused only because its maker was not known to have used this handset.
  dispatch(requeueFailedPosts())
  await disk.tryFlush()
}

const explainRefusal = ({ status, body }, credentials) => async (dispatch) => {
  if (body?.code === 'handsetRevoked') {
    await dispatch(wipeRevokedHandset())
    return new Failure('handsetRevoked')
  }
  const isAboutTheAccount = (status === 401 || status === 403) && body?.code !== 'wrongHandsetSecret'
  if (!isAboutTheAccount) return new Failure('signInRefused', { message: body?.message ?? status })

  // What the server has just refused must not work offline either.
  const { user, isRightPassword } = await dispatch(recogniseUser(credentials))
  if (isRightPassword || (user && status === 403)) await dispatch(forgetUsers([user.account.id]))
  return new Failure(status === 401 ? 'wrongCredentials' : 'accountDisabled')
}

/** Signs in at the server, or against what the handset remembers when the server cannot be reached. */
export const signIn = ({ employeeNumber, password }) => async (dispatch, getState, { device }) => {
  const credentials = { employeeNumber: employeeNumber.trim(), password }
  const { id, name, secret } = getState().handset
  const serverUrl = selectServerUrl(getState())

  // A quick question first, so that a dead link does not hold up a shift change for the whole of the long timeout.
  if (!dispatch(noteContact(await askHealth(device, serverUrl)))) return dispatch(signInOffline(credentials))

  const body = { ...credentials, handset: { id, name, secret } }
  const answer = await callServer(device, `${serverUrl}/auth/login`, { body, timeoutMs: SIGN_IN_TIMEOUT_MS })
  if (isRefusal(answer)) throw await dispatch(explainRefusal(answer, credentials))
  if (!dispatch(noteContact(answer))) return dispatch(signInOffline(credentials))

  return dispatch(startSession(answer.body, credentials))
}
