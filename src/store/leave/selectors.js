import { byText, handlesLeaveOf } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { sortByName } from '../../tools/sortByName'
import { selectRecords } from '../records'
import { selectCrewMembers, selectEmployees, selectOwnEmployee } from '../roster'
import { selectAccount } from '../session/sessionSlice'

export const mayBeWithdrawn = (request) => request.status === 'pending' && !request.syncError

const selectIdsOfSelfAndCrew = createSelector([selectEmployees, selectAccount], (employees, account) =>
  new Set(employees.filter((employee) => account && handlesLeaveOf(account, employee)).map(({ id }) => id)))

const refusalsFirst = (a, b) => Boolean(b.syncError) - Boolean(a.syncError)
const latestFirst = (a, b) => byText(b.startDate, a.startDate)

/** The leave of the user and their crews. A shared handset may hold other people's too. */
export const selectLeaveRequests = createSelector(
  [(state) => selectRecords(state, 'leave-requests'), selectIdsOfSelfAndCrew],
  (requests, employeeIds) => requests
    .filter((request) => employeeIds.has(request.employeeId))
    .sort((a, b) => refusalsFirst(a, b) || latestFirst(a, b))
)

/** Whom the user may file leave for: themselves first, then their crews. */
export const selectSelfAndCrew = createSelector([selectOwnEmployee, selectCrewMembers], (self, crew) =>
  self ? [self, ...crew.filter(({ id }) => id !== self.id)] : crew)

// Just after sign-in, the handset may hold a type twice: from the pack and from the feed.
export const selectLeaveTypes = createSelector([(state) => selectRecords(state, 'leave-types')], (types) =>
  [...new Set(sortByName(types.filter(({ active }) => active)).map(({ name }) => name))])
