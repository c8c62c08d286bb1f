import { startOfMinute } from 'date-fns/startOfMinute'
import { useSelector } from 'react-redux'

import { selectCurrentTime } from '../../store/time'

/** The time in ms, to the minute, so that a form does not render at each tick. */
export const useCurrentMinute = () => useSelector((state) => startOfMinute(selectCurrentTime(state)).getTime())
