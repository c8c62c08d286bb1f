import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectTunnelOfVisitor, signVisitorOut } from '../../store/visits'
import { AditNotice, AditText } from '../../ui'
import { ConfirmDialog } from '../components/ConfirmDialog'
import { useDevice } from '../hooks/useDevice'

export function SignOutDialog ({ visit, onSignedOut, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { haptics } = useDevice()
  const tunnel = useSelector((state) => selectTunnelOfVisitor(state, visit.id))

  async function signOut () {
    await dispatch(signVisitorOut(visit.id))
    haptics.saved()
    onSignedOut?.()
  }

  return (
    <ConfirmDialog
      title={t('visitors.signOutTitle', { name: visit.name })}
      detail={t('visitors.signOutDetail')}
      confirmLabel={t('visitors.signOut')}
      onConfirm={signOut}
      onClose={onClose}
    >
      <AditText variant='strong'>{joinDetails(visit.company, visit.vehicle)}</AditText>
      {tunnel && <AditNotice tone='danger' title={t('visitors.underground', { tunnel: tunnel.name })} />}
    </ConfirmDialog>
  )
}
