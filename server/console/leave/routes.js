import { sql } from '../../database/index.js'
import { nameOf } from '../employees/employees.js'
import { isPerson, PERSON_FILTERS } from '../employees/searchRoster.js'
import { conflict, found } from '../errors.js'
import { day } from '../../format.js'
import { field, FieldRefusal, formPage, readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { isChosen } from '../search.js'
import { readSites } from '../sites/sites.js'

const STATUSES = { pending: 'Pending', approved: 'Approved', rejected: 'Rejected', withdrawn: 'Withdrawn' }

const FILTERS = { ...PERSON_FILTERS, status: field.optional(field.oneOf(Object.keys(STATUSES))) }

const selectLeave = (condition, order = sql`start_date`) => sql`
  select leave_requests.*, end_date - start_date + 1 as days, full_name, number, crew_id,
    sites.name as site_name, time_zone,
    (select name from crews where id = crew_id) as crew_name,
    (select name from account_names where id = filed_by) as filed_by_name,
    (select name from account_names where id = withdrawn_by) as withdrawn_by_name,
    (select name from administrators where id = decided_by) as decided_by_name
  from leave_requests join employees on employees.id = employee_id join sites on sites.id = home_site_id
  where ${condition} order by ${order}, leave_requests.id`

const readCrewMatesAway = (db, leave) => db.rows(selectLeave(sql`
  crew_id = ${leave.crewId} and employee_id <> ${leave.employeeId} and status in ('pending', 'approved')
  and start_date <= ${leave.endDate} and end_date >= ${leave.startDate}`))

const datesOf = ({ startDate, endDate }) => startDate === endDate ? day(startDate) : `${day(startDate)} to ${day(endDate)}`

async function decide (tx, { decision, reason }, { leave }, administrator) {
  // Locked, so that a withdrawal or another decision either is seen here or waits and then sees this one.
  const { status } = await tx.row(sql`select status from leave_requests where id = ${leave.id} for update`)
  if (status !== 'pending') {
    throw conflict(`This request was ${status} in the meantime, so your decision was not saved.`)
  }
  if (decision === 'rejected' && !reason) throw new FieldRefusal('reason', 'Say why it is rejected.')

  await tx.row(sql`
    update leave_requests
    set status = ${decision}, decision_reason = ${reason}, decided_at = now(), decided_by = ${administrator.id}
    where id = ${leave.id}`)
  return {
    summary: `${STATUSES[decision]} leave for ${nameOf(leave)}, ${datesOf(leave)}`,
    details: [`Type: ${leave.type}`, `Reason: ${reason ?? 'none'}`],
    next: '/console/leave'
  }
}

export async function leaveRoutes (app, { db }) {
  app.addHook('onRequest', async (request, reply) => { Object.assign(reply.locals, { STATUSES, datesOf }) })

  app.get('/leave', async (request, reply) => {
    const form = readForm(request, FILTERS)
    const { search, site } = form.values
    const status = form.values.status ?? 'pending'
    const list = await readPage(db, request, selectLeave(
      sql`status = ${status} and ${isChosen(sql`home_site_id`, site)} and ${isPerson(search)}`,
      status === 'pending' ? sql`start_date` : sql`start_date desc`
    ))
    const sites = await readSites(db)
    return reply.viewAsync('leave/requests', { form, status, sites, list })
  })

  formPage(app, db, '/leave/:id', {
    view: 'leave/request',
    fields: { decision: field.oneOf(['approved', 'rejected']), reason: field.optional(field.lines()) },
    async load (db, { params }) {
      const leave = found(await db.row(selectLeave(sql`leave_requests.id = ${params.id}`)))
      return { leave, crewMatesAway: await readCrewMatesAway(db, leave) }
    },
    save: decide
  })
}
