import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { watchPosition } from '../../store/location'
import { useIsOnShow } from '../hooks/useIsOnShow'
import { usePermission } from './usePermission'

/** Keeps the GPS on while the screen is on show, so that a punch finds a fix waiting. It never asks for permission. */
export function useWarmGps () {
  const dispatch = useDispatch()
  const isOnShow = useIsOnShow()
  const { status } = usePermission('location')
  const shouldWatch = isOnShow && status === 'granted'

  useEffect(() => shouldWatch ? dispatch(watchPosition()) : undefined, [dispatch, shouldWatch])
}
