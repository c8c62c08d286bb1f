import { lock, sql } from '../../database/index.js'
import { faceTemplates, retireTemplates } from '../../faces/faceTemplates.js'
import { EMPLOYEES, IS_ENROLLED, linkToEmployee, nameOf, readEmployee } from '../employees/employees.js'
import { searchRoster } from '../employees/searchRoster.js'
import { conflict } from '../errors.js'
import { formPage } from '../forms/index.js'

const IS_MISSING = sql`active and not ${IS_ENROLLED}`
const IS_IN_USE = sql`active and ${IS_ENROLLED}`
const IS_LEFT_BEHIND = sql`not active and enrolled_at is not null`

const GROUPS = [
  { id: 'missing', name: 'Not enrolled', condition: IS_MISSING, whenEmpty: 'Nobody is waiting to be enrolled' },
  { id: 'enrolled', name: 'Enrolled', condition: IS_IN_USE, whenEmpty: 'Nobody is enrolled yet' },
  { id: 'inactive', name: 'Enrolled leavers', condition: IS_LEFT_BEHIND, whenEmpty: 'No inactive employee has a template' }
]

export async function faceRoutes (app, { db }) {
  app.get('/faces', async (request, reply) => {
    const totals = await db.row(sql`
      select count(*) filter (where ${IS_MISSING}) as missing,
        count(*) filter (where ${IS_IN_USE}) as enrolled,
        count(*) filter (where ${IS_LEFT_BEHIND}) as inactive
      from ${EMPLOYEES}`)
    return reply.viewAsync('faces/faces', { ...await searchRoster(db, request, GROUPS), totals })
  })

  formPage(app, db, '/faces/:employeeId/delete', {
    view: 'faces/delete',
    async load (db, { params }) {
      const employee = await readEmployee(db, params.employeeId)
      return { employee, back: linkToEmployee(employee) }
    },

    async save (tx, values, { employee, back }) {
      await lock(tx, faceTemplates.lockKeyOf({ employeeId: employee.id }))
      const erased = await retireTemplates(tx, employee.id)
      if (erased.length === 0) throw conflict(`${employee.fullName} has no face template.`)
      return { summary: `Deleted the face template of ${nameOf(employee)}`, next: back.href }
    }
  })
}
