import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { clearTunnel, selectSilentHandsets, selectUndergroundRows, syncBriefly } from '../../../store/roll'
import { AditButton, AditNotice } from '../../../ui'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { NameList, SilentHandsets, StaleWarning } from '../../roll'

export function ClearDialog ({ callOut, tunnel, onGoTo, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const rows = useSelector((state) => selectUndergroundRows(state, tunnel.id))
  const shownHandsets = useSelector((state) => selectSilentHandsets(state, tunnel.id), shallowEqual)
  const [hasCaughtUp, setHasCaughtUp] = useState(null)
  const isChecking = hasCaughtUp === null

  useEffect(() => {
    dispatch(syncBriefly()).then(setHasCaughtUp, () => setHasCaughtUp(false))
  }, [dispatch])

  return (
    <ConfirmDialog
      title={t('roll.clear.title', { tunnel: tunnel.name })}
      detail={t(rows.length > 0 ? 'roll.clear.stillOnRollAdvice' : 'roll.clear.detail')}
      confirmLabel={t(isChecking ? 'roll.clear.checking' : 'roll.clear.confirm')}
      declineLabel={t('roll.backToRoll')}
      isBlocked={isChecking || rows.length > 0}
      onConfirm={() => dispatch(clearTunnel({ callOutId: callOut.id, shownHandsets }))}
      onClose={onClose}
    >
      {rows.length > 0 && <AditNotice tone='danger' title={t('roll.clear.stillOnRoll', { count: rows.length })} />}
      <NameList rows={rows} />
      <StaleWarning isSure={hasCaughtUp === false} />
      <SilentHandsets handsets={shownHandsets}>
        <AditButton icon='qrcode-scan' label={t('roll.silent.scan')} onPress={() => onGoTo('HandOver')} />
      </SilentHandsets>
    </ConfirmDialog>
  )
}
