import { addHours } from 'date-fns/addHours'
import { isAfter } from 'date-fns/isAfter'

import { LIMITS } from './limits.js'

export const LONGEST_STAY_HOURS = 24

export const isOverstayed = (visit, now) => !visit.outAt && isAfter(now, visit.expectedOutAt)

export const latestDeparture = (visit) => addHours(visit.inAt, LONGEST_STAY_HOURS)

/** What is wrong with a visit, as { field: problem }. Empty when it may be saved. */
export function visitProblems (visit) {
  const problems = {}

  if (visit.kind === 'employee') {
    if (!visit.employeeId) problems.employeeId = 'employeeMissing'
  } else {
    if (!visit.name?.trim()) problems.name = 'nameMissing'
    if (!visit.company?.trim()) problems.company = 'companyMissing'
    if (!visit.signatureSvg) problems.signatureSvg = 'signatureMissing'
  }

  if (visit.signatureSvg) {
    const bytes = new TextEncoder().encode(visit.signatureSvg).length
    if (bytes > LIMITS.signatureBytes) problems.signatureSvg = 'signatureTooLarge'
    else if (!visit.signatureSvg.includes('<svg')) problems.signatureSvg = 'signatureNotSvg'
  }

  if (!visit.expectedOutAt) problems.expectedOutAt = 'departureMissing'
  else if (!isAfter(visit.expectedOutAt, visit.inAt)) problems.expectedOutAt = 'departureTooEarly'
  else if (isAfter(visit.expectedOutAt, latestDeparture(visit))) problems.expectedOutAt = 'stayTooLong'

  return problems
}
