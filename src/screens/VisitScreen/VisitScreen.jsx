import { latestDeparture, LONGEST_STAY_HOURS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectVisit, startOfExtension } from '../../store/visits'
import { AditButton, AditEmptyState, AditNotice, AditRow, AditScreen, AditTag } from '../../ui'
import { SyncStateStatus } from '../components/SyncStateStatus'
import { SignOutDialog, StayStatus, useCurrentMinute } from '../gate'
import { useRefusalText } from '../hooks/useRefusalText'
import { ExtendDialog } from './components/ExtendDialog'
import { SignatureImage } from './components/SignatureImage'
import { VisitFacts } from './components/VisitFacts'

export function VisitScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const now = useCurrentMinute()
  const visit = useSelector((state) => selectVisit(state, route.params.visitId))
  const refusal = useRefusalText(visit?.syncError)
  const [dialog, setDialog] = useState(null)
  const closeDialog = () => setDialog(null)
  const goBack = () => navigation.goBack()

  if (!visit) {
    return (
      <AditScreen title={t('visitors.visit')} onBack={goBack}>
        <AditEmptyState icon='boom-gate' title={t('visitors.visitGone')} />
      </AditScreen>
    )
  }

  const isOnSite = !visit.outAt
  const canStayLonger = startOfExtension(visit, now) < latestDeparture(visit)

  const footer = isOnSite && (
    <>
      <AditButton
        icon='logout'
        label={t('visitors.signOut')}
        aria-label={t('visitors.signOutLabel', { name: visit.name })}
        onPress={() => setDialog('signOut')}
      />
      <AditButton main label={t('visitors.extend')} disabled={!canStayLonger} onPress={() => setDialog('extend')} />
    </>
  )

  return (
    <AditScreen title={t('visitors.visit')} onBack={goBack} footer={footer}>
      <AditRow left={<AditTag name={visit.name} />} title={visit.name} detail={visit.company}>
        <StayStatus visit={visit} />
        {visit.syncState === 'pending' && <SyncStateStatus syncState='pending' />}
      </AditRow>
      {Boolean(refusal) && (
        <AditNotice
          tone='danger'
          title={t('common.syncStates.failed')}
          detail={t('visitors.refusedAdvice', { reason: refusal })}
        />
      )}
      {isOnSite && !canStayLonger && (
        <AditNotice
          title={t('visitors.cannotExtend', { hours: LONGEST_STAY_HOURS })}
          detail={t('visitors.cannotExtendAdvice')}
        />
      )}
      <VisitFacts visit={visit} />
      {Boolean(visit.signatureSvg) && <SignatureImage signatureSvg={visit.signatureSvg} name={visit.name} />}
      {dialog === 'extend' && <ExtendDialog visit={visit} onClose={closeDialog} />}
      {dialog === 'signOut' && <SignOutDialog visit={visit} onSignedOut={goBack} onClose={closeDialog} />}
    </AditScreen>
  )
}
