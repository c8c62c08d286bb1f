// A form and its save both go through these, so the form shows just what the save would refuse.
// Each answers with the `fields` to store and their `problems`, as { field: problem }.

import { toInstant, visitProblems } from '@adit/rules'

import { selectEmployee, selectSite } from '../roster'
import { instantOfDeparture, startOfExtension } from './departure'
import { isSpeck } from './signature'

function visitorIn (state, { kind, employeeId, name, company, signatureSvg }) {
  if (kind === 'external') return { kind, employeeId: null, name: name.trim(), company: company.trim(), signatureSvg }

  const employee = selectEmployee(state, employeeId)
  const homeSite = selectSite(state, employee?.homeSiteId)
  return { kind, employeeId: employee?.id, name: employee?.fullName, company: homeSite?.name, signatureSvg: null }
}

/** `form` is { siteId, kind, departure, vehicle, hostId }, with { employeeId } or { name, company, signatureSvg }. */
export function draftVisit (state, form, now) {
  const fields = {
    siteId: form.siteId,
    ...visitorIn(state, form),
    vehicle: form.vehicle?.trim() || null,
    hostId: form.hostId ?? null,
    inAt: toInstant(now),
    expectedOutAt: instantOfDeparture(form.departure, now),
    outAt: null
  }

  const problems = visitProblems(fields)
  if (!fields.siteId) problems.siteId = 'siteMissing'
  if (fields.signatureSvg && !problems.signatureSvg && isSpeck(fields.signatureSvg)) {
    problems.signatureSvg = 'signatureMissing'
  }
  return { fields, problems }
}

export function draftExtension (visit, departure, now) {
  const from = startOfExtension(visit, now)
  const fields = { expectedOutAt: instantOfDeparture(departure, from) }

  const isNoLater = Date.parse(fields.expectedOutAt) <= from
  const problem = isNoLater ? 'departureNotLater' : visitProblems({ ...visit, ...fields }).expectedOutAt
  return { fields, problems: problem ? { expectedOutAt: problem } : {} }
}
