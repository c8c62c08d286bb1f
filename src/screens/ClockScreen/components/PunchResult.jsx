import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectOffersSeenOut } from '../../../store/punches'
import { selectStanding } from '../../../store/roll'
import { useMomentText } from '../../hooks/useMomentText'
import { usePersonName } from '../../hooks/usePersonName'
import { DIRECTION_LOOKS } from '../directionLooks'
import { punchNotes, rollNote, syncNote } from '../notes'
import { useLatestCopy } from '../useLatestCopy'
import { ResultCard } from './ResultCard'
import { SeenOutOffer } from './SeenOutOffer'

const isRefused = (punch) => Boolean(punch) && (punch.geoStatus !== 'accepted' || punch.syncState === 'failed')

/** The words for someone who is on the roll when the supervisor might think that they are not. */
function surpriseOnRoll (direction, punch) {
  if (direction === 'out') return punch?.withoutOpenIn ? 'nowUnaccounted' : 'stillOnRoll'
  if (!punch) return 'onRoll'
  return isRefused(punch) ? 'onRollAllTheSame' : null
}

/** `outcome` is an answer of confirmPunch. */
export function PunchResult ({ outcome, site, onResult }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const { employeeId, tunnelId, direction } = outcome
  const name = usePersonName({ employeeId })
  const punch = useLatestCopy('punches', outcome.punch)
  const isOnRoll = useSelector((state) => Boolean(selectStanding(state, tunnelId, employeeId).list))
  const offersSeenOut = useSelector((state) => selectOffersSeenOut(state, outcome))

  const surprise = isOnRoll && surpriseOnRoll(direction, punch)
  const onRoll = surprise && rollNote(t(`clock.result.${surprise}`))
  const offer = offersSeenOut &&
    <SeenOutOffer key={employeeId} employeeId={employeeId} tunnelId={tunnelId} onResult={onResult} />

  if (!punch) {
    const who = { icon: DIRECTION_LOOKS[direction].icon, color: 'text', label: name }
    return <ResultCard tone='warning' title={t('clock.result.alreadyClocked')} notes={[who, onRoll]}>{offer}</ResultCard>
  }

  const isOverturned = punch.geoStatus !== outcome.punch.geoStatus
  const toneIfAccepted = surprise || punch.mocked || punch.withoutOpenIn ? 'warning' : 'plain'
  return (
    <ResultCard
      tone={isRefused(punch) ? 'danger' : toneIfAccepted}
      title={t('clock.result.punch', {
        name,
        direction: t(`common.directions.${direction}`),
        time: momentText(punch.at)
      })}
      notes={[...punchNotes(t, punch, { site, isOverturned }), onRoll, syncNote(t, punch)]}
    >
      {offer}
    </ResultCard>
  )
}
