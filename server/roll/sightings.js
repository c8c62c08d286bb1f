import { LIMITS } from '@adit/rules'

import { instant, oneOf, text, uuid } from '../http/schemas.js'
import { closes, defineKind } from '../records/defineKind.js'
import { recordedAtTunnel } from './recordedAtTunnel.js'

export const sightings = defineKind({
  route: 'sightings',
  table: 'sightings',
  summary: 'Says that someone was seen going in or coming out, with no punch.',
  required: { tunnelId: uuid, direction: oneOf('in', 'out'), at: instant },
  optional: { employeeId: uuid, visitId: uuid, name: text(), reason: text(LIMITS.reasonLength), capturedBy: uuid, closes },
  ...recordedAtTunnel
})
