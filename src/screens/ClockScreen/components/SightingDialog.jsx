import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { recordSighting } from '../../../store/roll'
import { AditText } from '../../../ui'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { usePersonName } from '../../hooks/usePersonName'
import { DIRECTION_LOOKS } from '../directionLooks'
import { DirectionSwitch } from './DirectionSwitch'

/** It has a direction of its own, so that one person going against the queue does not leave Clock switched. */
export function SightingDialog ({ person, tunnel, initialDirection, onResult, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const name = usePersonName(person)
  const [direction, setDirection] = useState(initialDirection)

  async function save () {
    const reason = person.visitId ? 'visitor' : 'notRecognised'
    const sighting = await dispatch(recordSighting({ tunnelId: tunnel.id, person, direction, reason }))
    onResult({ tunnelId: tunnel.id, sighting })
  }

  return (
    <ConfirmDialog
      title={name}
      tone={DIRECTION_LOOKS[direction].tone}
      confirmLabel={t(`clock.sighting.save.${direction}`)}
      onConfirm={save}
      onClose={onClose}
    >
      <AditText color='quiet'>{t(`clock.sighting.effect.${direction}`, { tunnel: tunnel.name })}</AditText>
      <DirectionSwitch direction={direction} onChange={setDirection} />
    </ConfirmDialog>
  )
}
