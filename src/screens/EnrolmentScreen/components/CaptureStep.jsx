import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { advanceEnrolment, findOtherOwner, startEnrolment } from '../../../face'
import { enrolFace } from '../../../store/faces'
import { AditButton, AditEmptyState, AditFailure, AditScreen } from '../../../ui'
import { FaceViewfinder, useGallery } from '../../camera'
import { UnsavedWorkDialog } from '../../components/UnsavedWorkDialog'
import { useAttempt } from '../../hooks/useAttempt'
import { useDevice } from '../../hooks/useDevice'
import { useStepBack } from '../../hooks/useStepBack'
import { useVibrateOnOutcome } from '../../hooks/useVibrateOnOutcome'
import { CaptureProgress } from './CaptureProgress'
import { CaptureReview } from './CaptureReview'

export function CaptureStep ({ employee, consentAt, onSaved, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const { clock } = useDevice()
  const gallery = useGallery()
  const [{ status, hint, captures, template }, setEnrolment] = useState(startEnrolment)
  const [isAskingToLeave, setIsAskingToLeave] = useState(false)

  const isReady = Boolean(template && gallery)
  const otherOwner = isReady ? findOtherOwner(gallery, template, employee.id) : null
  const startAgain = () => setEnrolment(startEnrolment())
  const goBack = () => template ? setIsAskingToLeave(true) : onBack()
  useStepBack(goBack)

  function takeReading (reading) {
    const now = clock.now()
    setEnrolment((enrolment) => advanceEnrolment(enrolment, { reading, now }))
  }

  const { run: save, isBusy, error } = useAttempt(async () => {
    await vibrateOnOutcome(dispatch(enrolFace({ employeeId: employee.id, vector: template, consentAt })))
    onSaved()
  })

  const mainAction = status === 'refused'
    ? { icon: 'refresh', label: t('enrolment.startAgain'), onPress: startAgain }
    : {
        label: t(otherOwner ? 'enrolment.saveAnyway' : 'enrolment.save'),
        disabled: !isReady,
        busy: isBusy,
        onPress: save
      }

  return (
    <AditScreen
      title={employee.fullName}
      subtitle={employee.number}
      onBack={goBack}
      footer={<AditButton main tone={otherOwner ? 'danger' : 'amber'} {...mainAction} />}
    >
      {status !== 'refused' && <CaptureProgress count={captures.length} />}
      {status === 'capturing' && (
        <FaceViewfinder hint={hint} ovalColor={hint === 'holdStill' ? 'amber' : 'text'} onReading={takeReading} />
      )}
      {status === 'refused' && (
        <AditEmptyState
          icon='account-multiple-remove'
          color='red'
          title={t('enrolment.notOnePerson')}
          detail={t('enrolment.notOnePersonAdvice', { name: employee.fullName })}
        />
      )}
      {status === 'done' && (
        <>
          <AditFailure error={error} />
          <CaptureReview employee={employee} otherOwnerId={otherOwner?.employeeId} />
          <AditButton icon='refresh' label={t('enrolment.startAgain')} disabled={isBusy} onPress={startAgain} />
        </>
      )}
      {isAskingToLeave && (
        <UnsavedWorkDialog
          detail={t('enrolment.capturesLost')}
          onLeave={onBack}
          onStay={() => setIsAskingToLeave(false)}
        />
      )}
    </AditScreen>
  )
}
