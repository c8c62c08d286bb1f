import { handlesLeaveOf } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectRecords } from '../records'
import { selectEmployees } from '../roster'
import { selectAccount } from '../session/sessionSlice'

const selectIdsOfSelfAndCrew = createSelector([selectEmployees, selectAccount], (employees, account) =>
  new Set(employees.filter((employee) => account && handlesLeaveOf(account, employee)).map(({ id }) => id)))

/** The leave of the user and their crews, latest dates first. A shared handset may hold other people's too. */
export const selectLeaveRequests = createSelector(
  [(state) => selectRecords(state, 'leave-requests'), selectIdsOfSelfAndCrew],
  (requests, employeeIds) => requests
    .filter((request) => employeeIds.has(request.employeeId))
    .sort((a, b) => (a.startDate < b.startDate) - (a.startDate > b.startDate))
)
