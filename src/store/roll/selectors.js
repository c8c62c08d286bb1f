import { clocksCrews, HANDED_OVER, isRecentlyHeard, personIdOf, rollOf, silentHandsets } from '@adit/rules'
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { sortByName } from '../../tools/sortByName'
import { selectRecord, selectRecords, selectRecordsOfPerson } from '../records'
import { selectCrew, selectEmployee, selectSiteTunnels, selectTunnel } from '../roster'
import { selectAccount } from '../session/sessionSlice'
import { selectCurrentTime } from '../time'
import { selectCallOut } from './callOuts'
import { selectStandings } from './standings'

const rememberedRollOf = weakMapMemoize(rollOf)
const countOnRoll = weakMapMemoize((standings) => standings.filter(({ list }) => list).length)

/** { inside, unaccounted, confirmedOut }, in no order. With no `callOutId`, nobody is Confirmed out. */
export const selectRoll = (state, tunnelId, callOutId) =>
  rememberedRollOf(selectStandings(state, tunnelId), selectCallOut(state, callOutId))

/** Inside and Unaccounted together. */
export const selectUndergroundCount = (state, tunnelId) => countOnRoll(selectStandings(state, tunnelId))

/** The `name`, `number` and `group` (crew or company) behind an { employeeId } or a { visitId }, where known. */
export function selectPerson (state, person) {
  const visit = selectRecord(state, 'visits', person.visitId)
  if (visit) return { name: visit.name, group: visit.company }

  const employee = selectEmployee(state, person.employeeId)
  if (employee) return { name: employee.fullName, number: employee.number, group: selectCrew(state, employee.crewId)?.name }

  // A name that was typed, or scanned, travels with the entry.
  const entries = ['sightings', HANDED_OVER].flatMap((route) => selectRecordsOfPerson(state, route, personIdOf(person)))
  return { name: [person, ...entries].find(({ name }) => name)?.name }
}

/** The other clocking handsets of the tunnel's site that have not been heard, through the server or by a scan. */
export function selectSilentHandsets (state, tunnelId) {
  const now = selectCurrentTime(state)
  const isScanned = ({ id }) => isRecentlyHeard(state.runtime.scannedAt[tunnelId]?.[id], now)

  // A clock that has been put back since the last contact would make the server's old news look fresh.
  const latestPossibleTime = state.clock.ranBackwards ? Infinity : now

  const siteId = selectTunnel(state, tunnelId)?.siteId
  return sortByName(silentHandsets(selectRecords(state, 'handsets'), siteId, latestPossibleTime))
    .filter((handset) => handset.id !== state.handset.id && !isScanned(handset))
}

/** The alarms of the account's sites that nobody has acknowledged, oldest first. */
export const selectRingingAlarms = createSelector(
  [(state) => selectRecords(state, 'alarms'), selectSiteTunnels, selectAccount],
  (alarms, tunnels, account) => alarms
    .filter((alarm) => !alarm.acknowledgedAt && tunnels.some(({ id }) => id === alarm.tunnelId) && clocksCrews(account))
    .sort((a, b) => Date.parse(a.raisedAt) - Date.parse(b.raisedAt))
)
