import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { markOut, selectStanding } from '../../../store/roll'
import { SPACE } from '../../../styles'
import { AditButton, AditEmptyState, AditScreen, AditStripe, useIsCramped } from '../../../ui'
import { FaceViewfinder, useRecognition, useWarmGps } from '../../camera'
import { useAttempt } from '../../hooks/useAttempt'
import { useVibrateOnOutcome } from '../../hooks/useVibrateOnOutcome'
import { CallOutTimer, RollCounts, StaleWarning, useTunnel } from '../../roll'
import { LastMarkOut } from './LastMarkOut'
import { RecognisedCard } from './RecognisedCard'

export function FaceMarkOut ({ callOut, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const isCramped = useIsCramped()
  const tunnel = useTunnel(callOut.tunnelId)
  const { hint, match, hasNoFaces, onReading, release } = useRecognition()
  const isOnRoll = useSelector((state) => Boolean(match && selectStanding(state, tunnel.id, match.employeeId).list))
  const [lastEmployeeId, setLastEmployeeId] = useState(null)
  const [unsaved, setUnsaved] = useState(null)
  useWarmGps()

  // A match alone marks nobody out: a wrong one would take the wrong name off the roll.
  const { run: confirm, isBusy } = useAttempt(async () => {
    const { employeeId, score } = match
    try {
      const byFace = markOut({ callOutId: callOut.id, person: { employeeId }, method: 'face', matchScore: score })
      await vibrateOnOutcome(dispatch(byFace))
      setLastEmployeeId(employeeId)
      release()
    } catch (error) {
      setUnsaved({ match, error })
    }
  })

  const mainAction = match && !isOnRoll && !isBusy
    ? <AditButton main tone='outline' label={t('roll.face.next')} onPress={release} />
    : <AditButton main tone='white' label={t('roll.face.confirm')} disabled={!match} busy={isBusy} onPress={confirm} />

  const summary = (
    <>
      <RollCounts callOut={callOut} />
      <StaleWarning />
    </>
  )

  return (
    <AditScreen
      title={tunnel.name}
      onBack={onBack}
      headerRight={<CallOutTimer callOut={callOut} style={styles.timer} />}
      scrolls={false}
      footer={mainAction}
    >
      {callOut.state === 'open' && <AditStripe />}
      <ScrollView contentContainerStyle={styles.content}>
        {!isCramped && summary}
        {hasNoFaces
          ? (
            <AditEmptyState
              icon='face-recognition'
              title={t('roll.face.noFaces')}
              detail={t('roll.face.noFacesDetail')}
            />
            )
          : <FaceViewfinder hint={hint} onReading={onReading} style={[styles.viewfinder, isCramped && styles.tall]} />}
        {/* The card lies over it, so it counts as newly appeared each time the card goes. */}
        {lastEmployeeId && <LastMarkOut key={Boolean(match)} callOut={callOut} employeeId={lastEmployeeId} />}
        {isCramped && summary}
      </ScrollView>
      {match && (
        <RecognisedCard
          callOut={callOut}
          employeeId={match.employeeId}
          isBusy={isBusy}
          error={unsaved?.match === match ? unsaved.error : null}
          onDismiss={release}
        />
      )}
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  timer: { paddingRight: 2 * SPACE },
  content: { flexGrow: 1 },
  viewfinder: { margin: SPACE },
  tall: { minHeight: 28 * SPACE }
})
