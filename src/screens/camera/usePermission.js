import { useCallback, useEffect, useState } from 'react'

import { useDevice } from '../hooks/useDevice'
import { useIsOnShow } from '../hooks/useIsOnShow'

/**
 * The `status` of 'camera' or 'location', which is null at first and is read again each time the screen comes on show.
 * `request` has the phone ask the user.
 */
export function usePermission (name) {
  const { permissions } = useDevice()
  const isOnShow = useIsOnShow()
  const [status, setStatus] = useState(null)

  // If the phone cannot answer, Settings is the only place left to try.
  const take = useCallback((answer) => { answer.then(setStatus, () => setStatus('blocked')) }, [])

  useEffect(() => {
    if (isOnShow) take(permissions.check(name))
  }, [isOnShow, name, permissions, take])

  return { status, request: () => take(permissions.request(name)) }
}
