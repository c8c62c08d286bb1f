import { Failure } from '../../../tools/Failure'
import { retryRequested } from '../../runtime'
import { readClock } from '../../time'
import { passesCheck } from '../passwordCheck'
import { hasLapsed, sessionStarted } from '../sessionSlice'
import { refetchLockedTemplates } from './refetchLockedTemplates'

/** The remembered user with this number, if any, and whether the password is the one that they last used here. */
export const recogniseUser = ({ employeeNumber, password }) => async (dispatch, getState, { device, vault }) => {
  await vault.retryRead()
  const user = Object.values(getState().session.users)
    .find(({ number }) => number.toLowerCase() === employeeNumber.toLowerCase())
  const secrets = vault.secrets().users[user?.account.id]
  if (!secrets) return {}

  // The handset has been told of a new password, or of revoked sessions, since this one was checked.
  const isOutdated = secrets.credentialVersion !== user.account.credentialVersion
  return { user, isOutdated, isRightPassword: await passesCheck(device.crypto, password, secrets.passwordCheck) }
}

export const signInOffline = (credentials) => async (dispatch, getState, { disk }) => {
  const { user, isOutdated, isRightPassword } = await dispatch(recogniseUser(credentials))

  if (!user || hasLapsed(user, dispatch(readClock()))) throw new Failure('signInNeedsServer')
  if (isRightPassword && user.account.disabled) throw new Failure('accountDisabled')
  if (isOutdated) throw new Failure('signInNeedsServer')
  if (!isRightPassword) throw new Failure('wrongCredentials')

  await dispatch(refetchLockedTemplates())
  dispatch(sessionStarted(user.account.id))
  dispatch(retryRequested())
  await disk.tryFlush()
}
