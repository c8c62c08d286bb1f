import { personIdOf } from '@adit/rules'
import { useSelector } from 'react-redux'

import { selectRecordsOfPerson } from '../../store/records'

/** A `saved` punch or sighting as it stands now, with its `syncState` and the server's verdict. */
export const useLatestCopy = (route, saved) => useSelector((state) =>
  saved && (selectRecordsOfPerson(state, route, personIdOf(saved)).find(({ id }) => id === saved.id) ?? saved))
