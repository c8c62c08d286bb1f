import { LIMITS, LONGEST_STAY_HOURS, mayKeepGateAt, seesVisits, visitProblems } from '@adit/rules'

import { refuseFirstProblem } from '../http/Refusal.js'
import { instant, oneOf, orNull, text, uuid } from '../http/schemas.js'
import { closes, defineKind } from '../records/defineKind.js'

const MESSAGES = {
  employeeMissing: 'A company employee must be picked from the roster.',
  nameMissing: 'An external visitor needs a name.',
  companyMissing: 'An external visitor needs a company.',
  signatureMissing: 'An external visitor needs a signature.',
  signatureTooLarge: `The signature is larger than the limit of ${LIMITS.signatureBytes / 1024} KB.`,
  signatureNotSvg: 'The signature must be SVG markup.',
  departureTooEarly: 'The expected departure must be later than the sign-in.',
  stayTooLong: `The expected departure must be within ${LONGEST_STAY_HOURS} hours of the sign-in.`
}

function checked (visit, { session }) {
  refuseFirstProblem(visitProblems(visit), MESSAGES)
  return { ...visit, outReceivedAt: visit.outReceivedAt ?? (visit.outAt && session.now) }
}

export const visits = defineKind({
  route: 'visits',
  table: 'visits',
  summary: 'Signs a visitor in or out, or extends the stay.',
  required: {
    siteId: uuid,
    kind: oneOf('external', 'employee'),
    name: text(),
    company: text(),
    inAt: instant,
    expectedOutAt: instant
  },
  optional: {
    employeeId: uuid,
    hostId: uuid,
    vehicle: text(LIMITS.vehicleLength),
    signatureSvg: { type: 'string', format: 'text' },
    signedInBy: uuid,
    extendedBy: uuid,
    outAt: instant,
    signedOutBy: uuid,
    closes
  },
  derived: { outReceivedAt: orNull(instant) },
  isFact: true,

  async subjectOf (visit, lookUp) {
    await Promise.all([lookUp.employee(visit.employeeId), lookUp.employee(visit.hostId)])
    return { site: await lookUp.site(visit.siteId) }
  },
  mayRead: (account, { site }) => seesVisits(account) && account.siteIds.includes(site.id),
  mayDo: (account, { site }) => mayKeepGateAt(account, site.id),
  rightsNeeded: 'Only a gate officer of this site can sign its visitors in and out.',

  admit: checked,
  amend: checked
})
