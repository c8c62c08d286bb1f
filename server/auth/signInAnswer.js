import { LIMITS, ROLES } from '@adit/rules'

import { faceTemplates } from '../faces/faceTemplates.js'
import { boolean, count, fields, instant, listOf, number, oneOf, text, uuid } from '../http/schemas.js'

const ids = listOf(uuid)
const named = { id: uuid, name: text() }
const geofence = listOf(fields({ lat: number(-90, 90), lng: number(-180, 180) }), LIMITS.fenceCorners)

const employee = fields({
  id: uuid,
  number: text(LIMITS.numberLength),
  fullName: text(),
  homeSiteId: uuid,
  active: boolean,
  isContractor: boolean
}, { crewId: uuid })

export const signInAnswer = fields({
  accessToken: text(),
  expiresAt: instant,
  account: fields({
    id: uuid,
    employeeId: uuid,
    role: oneOf(...ROLES),
    siteIds: ids,
    tunnelIds: ids,
    crewIds: ids,
    disabled: boolean,
    credentialVersion: count
  }),
  pack: fields({
    employees: listOf(employee),
    crews: listOf(fields({ ...named, siteId: uuid })),
    faceTemplates: listOf(faceTemplates.storedSchema),
    sites: listOf(fields({ ...named, timeZone: text(), geofence, toleranceM: count })),
    tunnels: listOf(fields({ ...named, siteId: uuid }, { superintendentId: uuid })),
    leaveTypes: listOf(text())
  }),
  cursor: { type: 'string', description: 'For GET /changes, which then sends all that the pack does not hold.' },
  epoch: text(),
  serverTime: instant
})
