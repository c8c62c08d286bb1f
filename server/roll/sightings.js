import { instant, oneOf, text, uuid } from '../http/schemas.js'
import { closes, defineKind } from '../records/defineKind.js'
import { recordedAtTunnel } from './recordedAtTunnel.js'

export const sightings = defineKind({
  route: 'sightings',
  table: 'sightings',
  required: { tunnelId: uuid, direction: oneOf('in', 'out'), at: instant },
  optional: { employeeId: uuid, visitId: uuid, reason: text(), capturedBy: uuid, closes },
  ...recordedAtTunnel
})
