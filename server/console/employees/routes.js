import { sql } from '../../database/index.js'
import { readTunnels } from '../sites/tunnels.js'
import { employeeForms } from './employeeForms.js'
import { readEmployee } from './employees.js'
import { searchRoster } from './searchRoster.js'

const GROUPS = [
  { id: 'all', name: 'Everyone', condition: sql`true` },
  { id: 'active', name: 'Active', condition: sql`active` },
  { id: 'inactive', name: 'Inactive', condition: sql`not active` },
  { id: 'contractors', name: 'Contractors', condition: sql`is_contractor` }
]

export async function employeeRoutes (app, { db }) {
  app.get('/employees', async (request, reply) =>
    reply.viewAsync('employees/employees', await searchRoster(db, request, GROUPS)))

  app.get('/employees/:id', async (request, reply) => {
    const employee = await readEmployee(db, request.params.id)
    const tunnels = await readTunnels(db, sql`superintendent_id = ${employee.accountId}`)
    return reply.viewAsync('employees/employee', { employee, tunnels })
  })

  app.register(employeeForms, { db })
}
