import { createSelector } from '@reduxjs/toolkit'

import { sortByName } from '../../tools/sortByName'
import { selectRecord, selectRecords } from '../records'
import { selectAccount } from '../session/sessionSlice'

const NONE = []

const nameOf = (employee) => employee.fullName

const selectOwnSiteIds = (state) => selectAccount(state)?.siteIds ?? NONE
const selectOwnCrewIds = (state) => selectAccount(state)?.crewIds ?? NONE

export const selectEmployees = (state) => selectRecords(state, 'employees')
export const selectEmployee = (state, id) => selectRecord(state, 'employees', id)
export const selectCrew = (state, id) => selectRecord(state, 'crews', id)
export const selectSite = (state, id) => selectRecord(state, 'sites', id)
export const selectTunnel = (state, id) => selectRecord(state, 'tunnels', id)

/** The whole company, inactive people too, in name order. */
export const selectEmployeesByName = createSelector([selectEmployees], (employees) => sortByName(employees, nameOf))

export const selectOwnEmployee = (state) => selectEmployee(state, selectAccount(state)?.employeeId)

/** The name behind an account id such as `capturedBy`, if the handset knows it. */
export function selectAccountName (state, accountId) {
  const account = state.session.users[accountId]?.account ?? selectRecord(state, 'accounts', accountId)
  return selectEmployee(state, account?.employeeId)?.fullName
}

export const selectOwnSites = createSelector(
  [(state) => selectRecords(state, 'sites'), selectOwnSiteIds],
  (sites, siteIds) => sortByName(sites.filter((site) => siteIds.includes(site.id)))
)

/** Every tunnel of the account's sites. */
export const selectSiteTunnels = createSelector(
  [(state) => selectRecords(state, 'tunnels'), selectOwnSiteIds],
  (tunnels, siteIds) => sortByName(tunnels.filter((tunnel) => siteIds.includes(tunnel.siteId)))
)

/** The active members of the crews that the account leads. */
export const selectCrewMembers = createSelector(
  [selectEmployees, selectOwnCrewIds],
  (employees, crewIds) => sortByName(employees.filter(({ active, crewId }) => active && crewIds.includes(crewId)), nameOf)
)
