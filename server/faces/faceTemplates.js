import { FACE_MODEL_ID, FACE_VECTOR_LENGTH, mayClockAt } from '@adit/rules'

import { sql } from '../database/index.js'
import { count, instant, listOf, number, orNull, text, uuid } from '../http/schemas.js'
import { defineKind } from '../records/defineKind.js'

const vector = { ...listOf(number(-1000, 1000), FACE_VECTOR_LENGTH), minItems: FACE_VECTOR_LENGTH }

/** Erases an employee's vectors, all but that of `keptId`. The feed then takes them off every handset. */
export const retireTemplates = (db, employeeId, keptId = null) => db.rows(sql`
  update face_templates set vector = null, retired_at = now()
  where employee_id = ${employeeId} and retired_at is null and id is distinct from ${keptId}
  returning id`)

export const faceTemplates = defineKind({
  route: 'face-templates',
  table: 'face_templates',
  summary: 'Enrols a face. The latest enrolment of an employee replaces the others.',
  required: { employeeId: uuid, vector, version: count, enrolledAt: instant },
  optional: { enrolledBy: uuid, modelId: text(), consentAt: instant },
  derived: { vector: { ...orNull(vector), description: 'Null once replaced or deleted.' }, retiredAt: orNull(instant) },

  subjectOf: async (template, lookUp) => ({ employee: await lookUp.employee(template.employeeId) }),
  mayDo: (account, { employee }) => mayClockAt(account, employee.homeSiteId),
  rightsNeeded: 'Only a supervisor or superintendent of the employee\'s home site can enrol their face.',

  claimsOf: (stated, held) => held.retiredAt ? { ...stated, vector: null } : stated,
  admit: (template) => ({ ...template, modelId: template.modelId ?? FACE_MODEL_ID, retiredAt: null }),

  lockKeyOf: (template) => `face ${template.employeeId}`,

  async afterWrite (tx, { employeeId }) {
    // An enrolment is no later than its arrival, or one wrong clock would outrank every enrolment to come.
    const latest = await tx.row(sql`
      select id from face_templates where employee_id = ${employeeId}
      order by least(enrolled_at, received_at) desc, received_at desc, version desc limit 1`)
    await retireTemplates(tx, employeeId, latest.id)
  }
})
