import { sql } from '../../database/index.js'
import { found } from '../errors.js'
import { field, FieldRefusal, formPage } from '../forms/index.js'

const back = { href: '/console/leave-types', label: 'Leave types' }

const readLeaveTypes = (db) => db.rows(sql`
  select id, name, active, coalesce(requests, 0) as requests
  from leave_types left join (select type, count(*) as requests from leave_requests group by type) used on type = name
  order by not active, lower(name)`)

const load = async (db, { params }) =>
  ({ leaveType: found(await db.row(sql`select id, name from leave_types where id = ${params.id}`)), back })

const setActive = (active, verb) => async (tx, values, { leaveType }) => {
  await tx.row(sql`update leave_types set active = ${active} where id = ${leaveType.id}`)
  return { summary: `${verb} the leave type ${leaveType.name}`, next: back.href }
}

// A type is never renamed or deleted, even one that looks unused: a request that waits on a handset may name it.
export async function leaveTypeRoutes (app, { db }) {
  formPage(app, db, '/leave-types', {
    view: 'leaveTypes/leaveTypes',
    load: async (db) => ({ leaveTypes: await readLeaveTypes(db) }),
    fields: { name: field.text() },

    async save (tx, { name }) {
      const added = await tx.row(sql`insert into leave_types (name) values (${name}) on conflict do nothing returning id`)
      if (!added) throw new FieldRefusal('name', 'There is already a type with this name. If it is retired, restore it.')
      return { summary: `Added the leave type ${name}`, next: back.href }
    }
  })

  formPage(app, db, '/leave-types/:id/retire', { view: 'leaveTypes/retire', load, save: setActive(false, 'Retired') })
  formPage(app, db, '/leave-types/:id/restore', { view: 'leaveTypes/restore', load, save: setActive(true, 'Restored') })
}
