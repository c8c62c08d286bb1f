import { instant, oneOf, uuid } from '../http/schemas.js'
import { closes, defineKind } from '../records/defineKind.js'
import { recordedAtTunnel } from './recordedAtTunnel.js'

export const rollEntries = defineKind({
  route: 'roll-entries',
  table: 'roll_entries',
  summary: 'Marks someone out of a call-out, or undoes that.',
  required: { callOutId: uuid, method: oneOf('face', 'manual') },
  optional: { employeeId: uuid, visitId: uuid, outAt: instant, markedBy: uuid, undoneAt: instant, undoneBy: uuid, closes },
  derived: { tunnelId: uuid },
  ...recordedAtTunnel,

  admit: (entry, { subject }) => ({ ...entry, tunnelId: subject.tunnel.id })
})
