import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { acknowledgeAlarms, selectRingingAlarms } from '../../store/roll'
import { AlarmSheet } from './components/AlarmSheet'
import { TapShield } from './components/TapShield'

export function AlarmOverlay () {
  const dispatch = useDispatch()
  const ringing = useSelector(selectRingingAlarms)

  // An alarm that was answered here stays quiet here, even if the answer cannot be saved or the server refuses it.
  const [answeredIds, setAnsweredIds] = useState([])
  const [unsaved, setUnsaved] = useState(null)
  const alarms = ringing.filter(({ id }) => !answeredIds.includes(id))
  const ids = alarms.map(({ id }) => id)

  const [hasRung, setHasRung] = useState(false)
  if (alarms.length === 0) return hasRung && <TapShield />
  if (!hasRung) setHasRung(true)

  const silence = () => setAnsweredIds([...answeredIds, ...ids])

  async function acknowledge () {
    silence()
    try {
      await dispatch(acknowledgeAlarms(ids))
    } catch (error) {
      setAnsweredIds((answered) => answered.filter((id) => !ids.includes(id)))
      setUnsaved({ ids, error })
    }
  }

  const error = unsaved?.ids.some((id) => ids.includes(id)) ? unsaved.error : null
  return <AlarmSheet alarms={alarms} error={error} onAcknowledge={acknowledge} onSilence={silence} />
}
