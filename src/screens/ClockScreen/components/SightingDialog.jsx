import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AditText } from '../../../ui'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DIRECTION_LOOKS } from '../directionLooks'
import { usePersonName } from '../usePersonName'
import { useRecordSighting } from '../useRecordSighting'
import { DirectionSwitch } from './DirectionSwitch'

/** It has a direction of its own, so that one person going against the queue does not leave Clock switched. */
export function SightingDialog ({ person, tunnel, initialDirection, onResult, onClose }) {
  const { t } = useTranslation()
  const name = usePersonName(person)
  const recordSighting = useRecordSighting(onResult)
  const [direction, setDirection] = useState(initialDirection)
  const reason = person.visitId ? 'visitor' : 'notRecognised'

  return (
    <ConfirmDialog
      title={name}
      tone={DIRECTION_LOOKS[direction].tone}
      confirmLabel={t(`clock.sighting.save.${direction}`)}
      onConfirm={() => recordSighting({ tunnelId: tunnel.id, person, direction, reason })}
      onClose={onClose}
    >
      <AditText color='quiet'>{t(`clock.sighting.effect.${direction}`, { tunnel: tunnel.name })}</AditText>
      <DirectionSwitch direction={direction} onChange={setDirection} />
    </ConfirmDialog>
  )
}
