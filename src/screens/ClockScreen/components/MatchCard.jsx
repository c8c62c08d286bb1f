import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectIsFindingFix } from '../../../store/location'
import { selectPunchPlace } from '../../../store/punches'
import { selectStanding } from '../../../store/roll'
import { selectSite } from '../../../store/roster'
import { FaceCard } from '../../components/FaceCard'
import { useMomentText } from '../../hooks/useMomentText'
import { DIRECTION_LOOKS } from '../directionLooks'
import { fixNotes, geofenceNote, rollNote } from '../notes'
import { Notes } from './Notes'
import { SaveFailure } from './SaveFailure'
import { SwitchToInOffer } from './SwitchToInOffer'

/** Who was recognised, and how their punch would fare. `error` is why their last Confirm was not saved. */
export function MatchCard ({ employeeId, tunnel, direction, isBusy, error, onSwitchToIn, onDismiss }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const site = useSelector((state) => selectSite(state, tunnel.siteId))
  const place = useSelector((state) => selectPunchPlace(state, tunnel.id), shallowEqual)
  const isFindingFix = useSelector(selectIsFindingFix)
  const onRollSince = useSelector((state) => selectStanding(state, tunnel.id, employeeId).because?.at)

  const { tone, color } = DIRECTION_LOOKS[direction]
  const placeNotes = isFindingFix
    ? [{ icon: 'crosshairs-question', color: 'amber', label: t('clock.geo.finding') }]
    : [geofenceNote(t, place, site), ...fixNotes(t, place)]
  const alreadyIn =
    direction === 'in' && onRollSince && rollNote(t('clock.onRollSince', { time: momentText(onRollSince) }))
  const switchOffer = direction === 'out' && !onRollSince && !isBusy && <SwitchToInOffer onSwitch={onSwitchToIn} />

  return (
    <FaceCard
      employeeId={employeeId}
      tone={tone}
      color={color}
      notice={error ? <SaveFailure employeeId={employeeId} error={error} /> : switchOffer}
      dismissKey='clock.notThem'
      isBusy={isBusy}
      onDismiss={onDismiss}
    >
      <Notes notes={[...placeNotes, !isBusy && alreadyIn]} />
    </FaceCard>
  )
}
