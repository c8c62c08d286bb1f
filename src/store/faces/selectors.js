import { FACE_MODEL_ID } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectRecords } from '../records'

// An enrolment that is still on its way up is later than whatever the server has.
const isLater = (template, other) => template.receivedAt && other.receivedAt
  ? template.receivedAt > other.receivedAt
  : !template.receivedAt && (Boolean(other.receivedAt) || template.sequence > other.sequence)

/** Each enrolled employee's one template for this handset's model, as a Map by employee id. */
export const selectTemplates = createSelector([(state) => selectRecords(state, 'face-templates')], (templates) => {
  const latest = new Map()
  for (const template of templates) {
    const isUsable = template.modelId === FACE_MODEL_ID && template.sealedVector && (template.receivedAt || !template.syncError)
    const other = latest.get(template.employeeId)
    if (isUsable && (!other || isLater(template, other))) latest.set(template.employeeId, template)
  }
  return latest
})
