import { faceTemplates } from '../faces/faceTemplates.js'
import { leaveRequests } from '../leave/leaveRequests.js'
import { punches } from '../punches/punches.js'
import { alarms } from '../roll/alarms.js'
import { callOuts } from '../roll/callOuts.js'
import { rollEntries } from '../roll/rollEntries.js'
import { sightings } from '../roll/sightings.js'
import { visits } from '../visits/visits.js'

// A batch is stored in this order: a mark-out after its call-out, and never without its punch.
export const KINDS = [visits, punches, sightings, callOuts, rollEntries, faceTemplates, leaveRequests, alarms]

export const kindAt = (route) => KINDS.find((kind) => kind.route === route)
