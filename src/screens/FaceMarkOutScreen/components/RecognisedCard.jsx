import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectConfirmedOutRow, selectStanding } from '../../../store/roll'
import { AditFailure, AditStatus } from '../../../ui'
import { FaceCard } from '../../components/FaceCard'

const LOOKS = {
  inside: { tone: 'amber', color: 'amber', icon: 'tunnel-outline' },
  unaccounted: { tone: 'danger', color: 'red', icon: 'help-circle' },
  confirmedOut: { tone: 'white', color: 'text', icon: 'check-bold' },
  notOnRoll: { tone: 'plain', color: 'amber', icon: 'alert' }
}

function selectPlace (state, { id: callOutId, tunnelId }, personId) {
  const isConfirmedOut = selectConfirmedOutRow(state, { tunnelId, callOutId, personId })
  return selectStanding(state, tunnelId, personId).list ?? (isConfirmedOut ? 'confirmedOut' : 'notOnRoll')
}

/** Who was recognised, and where the roll has them. */
export function RecognisedCard ({ callOut, employeeId, isBusy, error, onDismiss }) {
  const { t } = useTranslation()
  const place = useSelector((state) => selectPlace(state, callOut, employeeId))
  const { tone, color, icon } = LOOKS[place]

  return (
    <FaceCard
      employeeId={employeeId}
      tone={tone}
      color={color}
      notice={<AditFailure error={error} />}
      dismissKey='roll.face.skip'
      isBusy={isBusy}
      onDismiss={onDismiss}
    >
      <AditStatus icon={icon} color={color} label={t(isBusy ? 'roll.face.saving' : `roll.face.places.${place}`)} />
    </FaceCard>
  )
}
