import { FACE_MODEL_ID, mayClockAt } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectRecords, wasNeverFiled } from '../records'
import { selectEmployeesByName } from '../roster'
import { selectAccount } from '../session/sessionSlice'

// An enrolment that is still on its way up is later than whatever the server has.
const arrivalOf = (template) => template.receivedAt ? Date.parse(template.receivedAt) : Infinity

// Two that wait together, or went up in one batch, were made on one handset.
const isLater = (template, other) =>
  arrivalOf(template) === arrivalOf(other) ? template.sequence > other.sequence : arrivalOf(template) > arrivalOf(other)

/** Each enrolled employee's one template for this handset's model, as a Map by employee id. */
export const selectTemplates = createSelector([(state) => selectRecords(state, 'face-templates')], (templates) => {
  const latest = new Map()
  for (const template of templates) {
    const isUsable = template.modelId === FACE_MODEL_ID && template.sealedVector && !wasNeverFiled(template)
    const other = latest.get(template.employeeId)
    if (isUsable && (!other || isLater(template, other))) latest.set(template.employeeId, template)
  }
  return latest
})

/** The active employees of the account's sites. Those with no face come first, and the account's crews lead each part. */
export const selectEmployeesToEnrol = createSelector(
  [selectEmployeesByName, selectAccount, selectTemplates],
  (employees, account, templates) => {
    const hasFace = ({ id }) => templates.has(id)
    const isOwnCrew = ({ crewId }) => account.crewIds.includes(crewId)
    return employees
      .filter(({ active, homeSiteId }) => account && active && mayClockAt(account, homeSiteId))
      .sort((a, b) => hasFace(a) - hasFace(b) || isOwnCrew(b) - isOwnCrew(a))
  }
)
