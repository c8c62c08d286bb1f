// Leave dates are YYYY-MM-DD text, which sorts in calendar order. They never become a Date, so no time zone moves them.

const holdsItsDays = (request) => request.status === 'pending' || request.status === 'approved'

export const coversDay = (request, day) => request.startDate <= day && day <= request.endDate

export const findOverlappingLeave = (request, others) => others.find((other) =>
  other.id !== request.id &&
  other.employeeId === request.employeeId &&
  holdsItsDays(other) &&
  other.startDate <= request.endDate &&
  request.startDate <= other.endDate
)

/** What is wrong with a leave request, as { field: problem }. Empty when it may be filed. */
export function leaveProblems (request, others = []) {
  const problems = {}
  if (!request.employeeId) problems.employeeId = 'employeeMissing'
  if (!request.type) problems.type = 'typeMissing'
  if (!request.startDate) problems.startDate = 'startMissing'

  if (!request.endDate) problems.endDate = 'endMissing'
  else if (request.endDate < request.startDate) problems.endDate = 'endBeforeStart'
  else if (findOverlappingLeave(request, others)) problems.endDate = 'leaveOverlaps'

  return problems
}
