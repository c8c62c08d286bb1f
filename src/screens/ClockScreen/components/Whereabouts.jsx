import { personIdOf } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectStanding } from '../../../store/roll'
import { selectSiteTunnels } from '../../../store/roster'
import { useMomentText } from '../../hooks/useMomentText'
import { rollNote } from '../notes'
import { Notes } from './Notes'

/** Each tunnel whose roll has the `person`, and since when. */
export function Whereabouts ({ person }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const tunnels = useSelector(selectSiteTunnels)
  const entryTimes = useSelector(
    (state) => tunnels.map(({ id }) => selectStanding(state, id, personIdOf(person)).because?.at),
    shallowEqual
  )

  const notes = entryTimes.map((at, index) =>
    at && rollNote(t('clock.inTunnelSince', { tunnel: tunnels[index].name, time: momentText(at) })))
  return <Notes notes={notes} />
}
