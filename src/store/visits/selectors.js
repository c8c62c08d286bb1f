import { isOverstayed, seesVisits } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectPreferences } from '../preferences'
import { sortByName } from '../../tools/sortByName'
import { selectRecord, selectRecords } from '../records'
import { selectStanding } from '../roll'
import { selectEmployeesByName, selectOwnSites, selectSiteTunnels } from '../roster'
import { selectAccount } from '../session/sessionSlice'
import { selectCurrentTime } from '../time'

export const selectVisit = (state, id) => selectRecord(state, 'visits', id)

/** Everyone at the account's sites who has not been signed out, overstayed or not. The latest to arrive is first. */
export const selectVisitsOnSite = createSelector(
  [(state) => selectRecords(state, 'visits'), selectAccount],
  (visits, account) => visits
    .filter((visit) => !visit.outAt && account?.siteIds.includes(visit.siteId) && seesVisits(account))
    .sort((a, b) => Date.parse(b.inAt) - Date.parse(a.inAt))
)

/** The longest overdue is first. It is a new list each time, so a component selects it with `shallowEqual`. */
export const selectOverstayedVisits = (state) => selectVisitsOnSite(state)
  .filter((visit) => isOverstayed(visit, selectCurrentTime(state)))
  .sort((a, b) => Date.parse(a.expectedOutAt) - Date.parse(b.expectedOutAt))

export const selectOverstayedCount = (state) => selectOverstayedVisits(state).length

export const selectOpenVisitOf = (state, employeeId) =>
  selectVisitsOnSite(state).find((visit) => visit.kind === 'employee' && visit.employeeId === employeeId)

/** The tunnel on whose roll this handset has the visitor, if any. */
export const selectTunnelOfVisitor = (state, visitId) =>
  selectSiteTunnels(state).find((tunnel) => selectStanding(state, tunnel.id, visitId).list)

/** The officer's only site, or the one at which this handset last signed someone in. */
export function selectGateSiteId (state) {
  const sites = selectOwnSites(state)
  return sites.find(({ id }) => sites.length === 1 || id === selectPreferences(state).gateSiteId)?.id
}

const selectLocalsAndOthers = createSelector([selectEmployeesByName, selectOwnSites], (employees, sites) => {
  const siteIds = new Set(sites.map(({ id }) => id))
  return {
    locals: employees.filter(({ active, homeSiteId }) => active && siteIds.has(homeSiteId)),
    others: employees.filter(({ active, homeSiteId }) => active && !siteIds.has(homeSiteId))
  }
})

/** The company's active employees, those of other mines first. */
export const selectPossibleVisitors = createSelector([selectLocalsAndOthers], ({ locals, others }) => others.concat(locals))

/** The same people, those of the account's sites first. */
export const selectPossibleHosts = createSelector([selectLocalsAndOthers], ({ locals, others }) => locals.concat(others))

/** Each { id, name, company } who is on a site, by the gate's sign-in or by a name typed at one of its tunnels. */
export const selectKnownVisitors = createSelector(
  [selectVisitsOnSite, (state) => selectRecords(state, 'sightings'), selectSiteTunnels, (state, siteId) => siteId],
  (visits, sightings, tunnels, siteId) => {
    const tunnelIds = tunnels.filter((tunnel) => tunnel.siteId === siteId).map(({ id }) => id)
    const typed = sightings
      .filter(({ visitId, name, tunnelId }) => visitId && name && tunnelIds.includes(tunnelId))
      .map(({ visitId, name }) => ({ id: visitId, name }))

    const all = [...typed, ...visits.filter((visit) => visit.siteId === siteId)]
    return sortByName([...new Map(all.map((visitor) => [visitor.id, visitor])).values()])
  }
)
