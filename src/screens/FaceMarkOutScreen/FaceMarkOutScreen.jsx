import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { hasLiveRoll, selectCallOut } from '../../store/roll'
import { PermissionGate } from '../camera'
import { FaceMarkOut } from './components/FaceMarkOut'

export function FaceMarkOutScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const callOut = useSelector((state) => selectCallOut(state, route.params.callOutId))
  const isOver = !callOut || !hasLiveRoll(callOut)

  // The roll's own screen says how the call-out ended.
  useEffect(() => {
    if (isOver) navigation.goBack()
  }, [isOver, navigation])

  return !isOver && (
    <PermissionGate name='camera' title={t('roll.face.title')} onBack={() => navigation.goBack()}>
      <FaceMarkOut callOut={callOut} onBack={() => navigation.goBack()} />
    </PermissionGate>
  )
}
