import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectTunnelOfVisitor, signVisitorOut } from '../../store/visits'
import { AditNotice, AditText } from '../../ui'
import { ConfirmDialog } from '../components/ConfirmDialog'

/** A sign-out takes a name off the blast roll for good, so it is asked about with the same care. */
export function SignOutDialog ({ visit, onSignedOut, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tunnel = useSelector((state) => selectTunnelOfVisitor(state, visit.id))

  async function signOut () {
    await dispatch(signVisitorOut(visit.id))
    onSignedOut()
  }

  return (
    <ConfirmDialog
      title={t('visitors.signOutTitle', { name: visit.name })}
      detail={t('visitors.signOutDetail')}
      confirmLabel={t('visitors.confirmSignOut')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {tunnel && <AditNotice tone='danger' title={t('visitors.underground', { tunnel: tunnel.name })} />}
      <AditText variant='strong'>{joinDetails(visit.company, visit.vehicle)}</AditText>
    </ConfirmDialog>
  )
}
