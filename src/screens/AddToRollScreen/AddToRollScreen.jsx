import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { recordSighting, selectPerson } from '../../store/roll'
import { AditScreen } from '../../ui'
import { ConfirmDialog } from '../components/ConfirmDialog'
import { PersonPicker } from '../components/PersonPicker'
import { useTunnel } from '../roll'
import { AlreadyOnRoll } from './components/AlreadyOnRoll'

export function AddToRollScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tunnel = useTunnel(route.params.tunnelId)
  const [person, setPerson] = useState(null)
  const name = useSelector((state) => person && selectPerson(state, person).name)

  async function add () {
    await dispatch(recordSighting({ tunnelId: tunnel.id, person, direction: 'in', reason: 'addedAtRoll' }))
    navigation.goBack()
  }

  return (
    <AditScreen title={t('roll.add.open')} subtitle={tunnel.name} onBack={() => navigation.goBack()} scrolls={false}>
      <PersonPicker siteId={tunnel.siteId} Status={AlreadyOnRoll} onPick={setPerson} />
      {person && (
        <ConfirmDialog
          title={t('roll.add.title', { name })}
          detail={t('roll.add.detail')}
          confirmLabel={t('roll.add.confirm')}
          onConfirm={add}
          onClose={() => setPerson(null)}
        />
      )}
    </AditScreen>
  )
}
