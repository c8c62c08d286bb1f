import { coversDay } from '@adit/rules'
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { formatISO } from 'date-fns/formatISO'

import { selectRecords } from '../records'
import { selectStandings } from '../roll/standings'
import { selectCrewMembers, selectSiteTunnels } from '../roster'
import { selectCurrentTime } from '../time'

const selectToday = (state) => formatISO(selectCurrentTime(state), { representation: 'date' })

const selectIdsOnLeave = createSelector(
  [(state) => selectRecords(state, 'leave-requests'), selectToday],
  (requests, today) => new Set(requests
    .filter((request) => request.status === 'approved' && coversDay(request, today))
    .map(({ employeeId }) => employeeId))
)

const membersListedIn = weakMapMemoize((members, ...standingsOfEachTunnel) => {
  const memberIds = new Set(members.map(({ id }) => id))
  const isListedMember = ({ list, personId }) => list && memberIds.has(personId)
  const listed = standingsOfEachTunnel.flatMap((standings) => standings.filter(isListedMember))
  return new Set(listed.map(({ personId }) => personId))
})

const selectIdsOnRolls = (state) =>
  membersListedIn(selectCrewMembers(state), ...selectSiteTunnels(state).map(({ id }) => selectStandings(state, id)))

/** The account's crews as three lists of employees. Whoever is on any tunnel's roll is `in`, even if on leave. */
export const selectCrewProgress = createSelector(
  [selectCrewMembers, selectIdsOnRolls, selectIdsOnLeave],
  (members, idsOnRolls, idsOnLeave) => {
    const onSurface = members.filter(({ id }) => !idsOnRolls.has(id))
    return {
      in: members.filter(({ id }) => idsOnRolls.has(id)),
      notIn: onSurface.filter(({ id }) => !idsOnLeave.has(id)),
      onLeave: onSurface.filter(({ id }) => idsOnLeave.has(id))
    }
  }
)
