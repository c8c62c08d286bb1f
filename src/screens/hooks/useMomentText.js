import { startOfDay } from 'date-fns/startOfDay'
import { useSelector } from 'react-redux'

import { formatMoment } from '../../i18n'
import { selectCurrentTime } from '../../store/time'

const selectStartOfToday = (state) => startOfDay(selectCurrentTime(state)).getTime()

/** A function that words a moment as seen from today. The component renders again at midnight, not at each tick. */
export function useMomentText () {
  const today = useSelector(selectStartOfToday)
  return (moment) => formatMoment(moment, today)
}
