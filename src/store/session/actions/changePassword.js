import { Failure } from '../../../tools/Failure'
import { callAsUser } from '../../sync/actions/callAsUser'
import { isRefusal, isSuccess } from '../../sync/callServer'
import { makePasswordCheck } from '../passwordCheck'
import { selectUser, userRemembered } from '../sessionSlice'

export const changePassword = ({ currentPassword, newPassword }) => async (dispatch, getState, { device, disk, vault }) => {
  const user = selectUser(getState())
  const answer = await dispatch(callAsUser('/auth/password', { body: { currentPassword, newPassword } }))
  const { code, message, credentialVersion } = answer.body ?? {}

  if (code === 'wrongPassword') throw new Failure('wrongPassword')
  if (isRefusal(answer) && message) throw new Failure('passwordRefused', { message })
  if (!isSuccess(answer) || !credentialVersion) throw new Failure('passwordNeedsServer')

  const { id } = user.account
  const passwordCheck = await makePasswordCheck(device.crypto, newPassword)
  await vault.change(({ users }) => ({ users: { ...users, [id]: { ...users[id], passwordCheck, credentialVersion } } }))
  dispatch(userRemembered({ ...user, account: { ...user.account, credentialVersion } }))
  await disk.tryFlush()
}
