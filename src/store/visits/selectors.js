import { isOverstayed, seesVisits } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectRecords } from '../records'
import { selectAccount } from '../session/sessionSlice'
import { selectCurrentTime } from '../time'

/** Everyone at the account's sites who has not been signed out, the first due to leave first. */
export const selectVisitsOnSite = createSelector(
  [(state) => selectRecords(state, 'visits'), selectAccount],
  (visits, account) => visits
    .filter((visit) => !visit.outAt && account?.siteIds.includes(visit.siteId) && seesVisits(account))
    .sort((a, b) => Date.parse(a.expectedOutAt) - Date.parse(b.expectedOutAt))
)

export const selectOverstayedCount = (state) =>
  selectVisitsOnSite(state).filter((visit) => isOverstayed(visit, selectCurrentTime(state))).length
