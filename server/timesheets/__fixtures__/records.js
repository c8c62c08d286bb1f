import { randomUUID } from 'node:crypto'

import { periodOf } from '../period.js'
import { timesheetOf } from '../timesheet.js'

export const ZONE = 'Africa/Johannesburg'
const MARCH = periodOf('2027-03-01', '2027-03-31', ZONE)

/** '06:00' is on 9 March 2027 in Johannesburg, and '03-10 06:00' on another day of that year. */
export const at = (when) => Date.parse(`2027-${when.includes(' ') ? when.replace(' ', 'T') : `03-09T${when}`}+02:00`)

const record = (source, direction) => (when, particulars) =>
  ({ id: randomUUID(), source, direction, time: at(when), tunnelId: 'A', geoStatus: 'accepted', ...particulars })

export const punchIn = record('punch', 'in')
export const punchOut = record('punch', 'out')
export const markOut = record('markOut', 'out')
export const seenIn = record('sighting', 'in')
export const seenOut = record('sighting', 'out')

export const add = (direction, when) => ({ id: randomUUID(), kind: 'add', direction, time: at(when), tunnelId: 'A' })
export const count = ({ id }) => ({ id: randomUUID(), kind: 'count', recordId: id })
export const setAside = ({ id }) => ({ id: randomUUID(), kind: 'setAside', recordId: id })

export const sheetOf = (records, { corrections = [], approvedLeave = [], period = MARCH, now = at('06-01 12:00') } = {}) =>
  timesheetOf({ records, corrections, approvedLeave }, period, now)

export const hoursOf = (sheet) => sheet.shifts.map((shift) => shift.minutes / 60)
export const problemsIn = (sheet) => sheet.exceptions.flatMap(({ problems }) => problems)
