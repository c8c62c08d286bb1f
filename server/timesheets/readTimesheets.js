import { DAY, groupBy, toInstant } from '@adit/rules'

import { empty, join, raw, sql } from '../database/index.js'
import { slicesOf } from '../slicesOf.js'
import { PUNCH_ORIGIN } from './readRecords.js'
import { MARGIN_MS, timesheetOf } from './timesheet.js'

// Bounds what is in memory at once, however large the site and however long the period.
const PERSON_DAYS_AT_ONCE = 1000

// As a number, which spares a large site's month from turning a quarter of a million instants into text and back.
const TIME = sql`round(date_part('epoch', at) * 1000) as time`

const isAt = (site) => sql`tunnel_id = any(array(select id from tunnels where site_id = ${site.id}))`

const isDatedIn = ({ startTime, endTime }, marginMs = 0) =>
  sql`at >= ${toInstant(startTime - marginMs)} and at < ${toInstant(endTime + marginMs)}`

/**
 * SQL: the punches, sightings or corrections of these people that can bear on a period at a site.
 * "is true" keeps PostgreSQL off the tunnel's index. With stale statistics it would read the whole site for each batch.
 */
export const bearsOn = ({ site, period }, employeeIds, marginMs = MARGIN_MS) =>
  sql`employee_id = any(${employeeIds}) and ${isDatedIn(period, marginMs)} and (${isAt(site)}) is true`

const isApprovedLeaveIn = ({ from, to }) =>
  sql`status = 'approved' and daterange(start_date, end_date, '[]') && daterange(${from}, ${to}, '[]')`

export const readPeople = (db, condition) => db.rows(sql`
  select id, number, full_name, home_site_id, is_contractor, (select name from crews where id = crew_id) as crew_name
  from employees where ${condition} order by lower(unaccent(full_name)), number`)

/** The site's own people, and anyone from elsewhere who was clocked there. */
function readPeopleAt (db, { site, crew, period }) {
  const clocked = ['punches', 'sightings', 'standing_corrections'].map((table) =>
    sql`select employee_id from ${raw(table)} where ${isAt(site)} and ${isDatedIn(period)}`)

  return readPeople(db, sql`
    id in (
      select id from employees where home_site_id = ${site.id}
        and (active or exists (
          select from leave_requests where employee_id = employees.id and ${isApprovedLeaveIn(period)}))
      union ${join(clocked, ' union ')})
    ${crew ? sql`and crew_id = ${crew.id}` : empty}`)
}

const byEmployee = async (rows) => groupBy(await rows, (row) => row.employeeId)

/** A timesheet for each of `people`. Hours go to the site where they were worked, and leave to the home site. */
export async function readTimesheets (db, { site, period }, people) {
  const isNeeded = bearsOn({ site, period }, people.map(({ id }) => id))
  const atHome = people.filter((person) => person.homeSiteId === site.id).map(({ id }) => id)

  const records = await byEmployee(db.rows(sql`
    select id, employee_id, tunnel_id, direction, ${TIME}, sequence, time_in_doubt,
      nullif(flags, '{}') as flags, geo_status, ${PUNCH_ORIGIN}
    from punches where ${isNeeded}
    union all
    select id, employee_id, tunnel_id, direction, ${TIME}, sequence, time_in_doubt, flags, null, 'sighting', null
    from sightings where ${isNeeded}`))
  const corrections = await byEmployee(db.rows(sql`
    select id, employee_id, kind, record_id, tunnel_id, direction, ${TIME}
    from standing_corrections where ${isNeeded}`))
  const leave = await byEmployee(db.rows(sql`
    select employee_id, type, start_date, end_date from leave_requests
    where employee_id = any(${atHome}) and ${isApprovedLeaveIn(period)} order by start_date`))

  return people.map((person) => {
    const own = (rows) => rows.get(person.id) ?? []
    const known = { records: own(records), corrections: own(corrections), approvedLeave: own(leave) }
    return { person, ...timesheetOf(known, period, Date.now()) }
  })
}

/** The people on the timesheet of a `site`, or of its `crew`, for a `period`: in name order, a few at a time. */
export async function * peopleInBatches (db, scope) {
  const people = await readPeopleAt(db, scope)
  const size = Math.ceil(PERSON_DAYS_AT_ONCE / (scope.period.days.length + 2 * MARGIN_MS / DAY))
  yield * slicesOf(people, size)
}
