import { answersFor } from '@adit/rules'
import { useSelector } from 'react-redux'

import { selectTunnel } from '../../store/roster'
import { selectAccount } from '../../store/session'

/** The tunnel's fields, and `isOwn` if the user is its superintendent. */
export function useTunnel (tunnelId) {
  const tunnel = useSelector((state) => selectTunnel(state, tunnelId))
  const account = useSelector(selectAccount)
  return { ...tunnel, isOwn: Boolean(account && tunnel) && answersFor(account, tunnel) }
}
