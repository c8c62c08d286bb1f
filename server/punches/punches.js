import { geoStatusOf } from '@adit/rules'

import { malformed } from '../http/Refusal.js'
import { boolean, instant, number, oneOf, uuid } from '../http/schemas.js'
import { closes, defineKind } from '../records/defineKind.js'
import { recordedAtTunnel } from '../roll/recordedAtTunnel.js'
import { flagAgainstNeighbours } from './flagAgainstNeighbours.js'

export const punches = defineKind({
  route: 'punches',
  table: 'punches',
  summary: 'Clocks someone in or out. The server judges the position against the fence.',
  required: { employeeId: uuid, tunnelId: uuid, direction: oneOf('in', 'out'), at: instant },
  optional: {
    lat: number(-90, 90),
    lng: number(-180, 180),
    accuracyM: number(0, 1e9),
    // A little over 1, for the rounding of a perfect match.
    matchScore: number(-1, 1.001),
    usedMouthFix: boolean,
    mocked: boolean,
    withoutOpenIn: boolean,
    rollEntryId: uuid,
    capturedBy: uuid,
    closes
  },
  derived: { geoStatus: oneOf('accepted', 'rejected', 'noFix') },
  ...recordedAtTunnel,

  async admit (punch, { subject: { tunnel, employee }, lookUp }) {
    if (punch.rollEntryId && punch.direction === 'in') throw malformed('Only an Out punch can have a "rollEntryId".')

    const flags = [...punch.flags]
    if (punch.mocked) flags.push('mocked')
    if (!employee.active) flags.push('inactiveEmployee')

    const geoStatus = geoStatusOf(punch, await lookUp.site(tunnel.siteId))
    return { ...punch, geoStatus, flags, mocked: Boolean(punch.mocked), usedMouthFix: Boolean(punch.usedMouthFix) }
  },

  beforeInsert: flagAgainstNeighbours
})
