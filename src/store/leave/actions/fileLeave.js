import { handlesLeaveOf } from '@adit/rules'

import { Failure } from '../../../tools/Failure'
import { requireSound, saveRecords, selectRecord } from '../../records'
import { selectEmployee } from '../../roster'
import { draftLeave } from '../draftLeave'
import { selectLeaveRequests } from '../selectors'

function requireSelfOrCrew ({ state, account }, employeeId) {
  const employee = selectEmployee(state, employeeId)
  if (!employee || !handlesLeaveOf(account, employee)) throw new Failure('notYourCrew')
}

/** `form` is { employeeId, type, startDate, endDate, reason }. Answers with the request. */
export const fileLeave = (form) => saveRecords((save) => {
  const fields = requireSound(draftLeave(form, selectLeaveRequests(save.state)))
  requireSelfOrCrew(save, fields.employeeId)
  return save.make('leave-requests', { ...fields, filedBy: save.account.id })
})

export const withdrawLeave = (requestId) => saveRecords((save) => {
  const request = selectRecord(save.state, 'leave-requests', requestId)
  requireSelfOrCrew(save, request?.employeeId)
  if (request.status === 'withdrawn') return
  if (request.status !== 'pending') throw new Failure('leaveDecided')

  save.change('leave-requests', request, { status: 'withdrawn', withdrawnAt: save.at, withdrawnBy: save.account.id })
})
