import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { hasLiveRoll, selectCallOut } from '../../store/roll'
import { AditEmptyState, AditScreen } from '../../ui'
import { ReopenDialog, useTunnel } from '../roll'
import { CancelDialog } from './components/CancelDialog'
import { ClearDialog } from './components/ClearDialog'
import { EndedRoll } from './components/EndedRoll'
import { LiveRoll } from './components/LiveRoll'
import { MoreDialog } from './components/MoreDialog'

const DIALOGS = { more: MoreDialog, clear: ClearDialog, cancel: CancelDialog, reopen: ReopenDialog }

export function CallOutRollScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const callOut = useSelector((state) => selectCallOut(state, route.params.callOutId))
  const tunnel = useTunnel(callOut?.tunnelId)
  const [dialog, setDialog] = useState(null)
  const Dialog = DIALOGS[dialog]

  function goTo (screen) {
    setDialog(null)
    navigation.navigate(screen, { tunnelId: tunnel.id })
  }

  if (!callOut) {
    return (
      <AditScreen title={t('roll.tunnels.title')} onBack={() => navigation.goBack()}>
        <AditEmptyState icon='bullhorn' title={t('roll.over.unknown')} />
      </AditScreen>
    )
  }

  // The dialog is in neither view. An ending whose save fails comes and goes, and the dialog must stay to say so.
  return (
    <>
      {hasLiveRoll(callOut)
        ? <LiveRoll callOut={callOut} tunnel={tunnel} hasDialog={Boolean(dialog)} onOpen={setDialog} />
        : <EndedRoll callOut={callOut} tunnel={tunnel} />}
      {Dialog && (
        <Dialog callOut={callOut} tunnel={tunnel} onOpen={setDialog} onGoTo={goTo} onClose={() => setDialog(null)} />
      )}
    </>
  )
}
