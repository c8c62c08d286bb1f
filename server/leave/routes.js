import { columns, sql } from '../database/index.js'
import { fields, listOf } from '../http/schemas.js'
import { isLeaveSeenBy, leaveRequests } from './leaveRequests.js'

export async function leaveRoutes (app, { db }) {
  app.get('/leave-requests', {
    schema: {
      summary: 'The leave requests of the user and of their crews.',
      answers: { 200: { description: 'Latest first.', ...fields({ leaveRequests: listOf(leaveRequests.storedSchema) }) } }
    }
  }, async ({ session }) => ({
    leaveRequests: await db.rows(sql`
      select ${columns(leaveRequests.storedFields)} from leave_requests
      where ${isLeaveSeenBy(session.account)} order by start_date desc, id`)
  }))
}
