import { findOverlappingLeave, leaveProblems } from '@adit/rules'

import { wasNeverFiled } from '../records'

/**
 * The `fields` that filing a form would store, their `problems` as { field: problem }, and the `clash` among the
 * handset's `requests`, if the dates overlap one. The form and its save both go through this.
 */
export function draftLeave ({ employeeId, type, startDate, endDate, reason }, requests) {
  const fields = { employeeId, type, startDate, endDate, reason: reason?.trim() || null, status: 'pending' }
  const filed = requests.filter((request) => !wasNeverFiled(request))
  return { fields, problems: leaveProblems(fields, filed), clash: findOverlappingLeave(fields, filed) }
}
