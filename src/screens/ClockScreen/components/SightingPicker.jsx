import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AditScreen } from '../../../ui'
import { PersonPicker } from '../../components/PersonPicker'
import { SightingDialog } from './SightingDialog'
import { Whereabouts } from './Whereabouts'

/** For whoever passes the portal with no punch: a face that is not recognised, or a visitor. */
export function SightingPicker ({ tunnel, direction, onResult, onBack }) {
  const { t } = useTranslation()
  const [person, setPerson] = useState(null)

  return (
    <AditScreen title={t(`clock.sighting.who.${direction}`)} subtitle={tunnel.name} onBack={onBack} scrolls={false}>
      <PersonPicker siteId={tunnel.siteId} Status={Whereabouts} onPick={setPerson} />
      {person && (
        <SightingDialog
          person={person}
          tunnel={tunnel}
          initialDirection={direction}
          onResult={onResult}
          onClose={() => setPerson(null)}
        />
      )}
    </AditScreen>
  )
}
