import { personIdOf } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStanding } from '../../../store/roll'
import { usePersonName } from '../../hooks/usePersonName'
import { rollNote, syncNote } from '../notes'
import { useLatestCopy } from '../useLatestCopy'
import { ResultCard } from './ResultCard'

export function SightingResult ({ sighting: saved }) {
  const { t } = useTranslation()
  const sighting = useLatestCopy('sightings', saved)
  const name = usePersonName(sighting)
  const isOnRoll = useSelector((state) => Boolean(selectStanding(state, sighting.tunnelId, personIdOf(sighting)).list))

  return (
    <ResultCard
      tone={sighting.syncState === 'failed' ? 'danger' : 'plain'}
      title={t(`clock.result.sighting.${sighting.direction}`, { name })}
      notes={[rollNote(t(isOnRoll ? 'clock.result.onRoll' : 'clock.result.offRoll'), 'text'), syncNote(t, sighting)]}
    />
  )
}
