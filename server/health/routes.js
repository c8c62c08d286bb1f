import { sql } from '../database/index.js'
import { fields, instant } from '../http/schemas.js'

export async function healthRoutes (app, { db }) {
  app.get('/health', {
    schema: {
      summary: 'The time on the server. 503 while the database is down.',
      security: [],
      answers: { 200: { description: 'Up.', ...fields({ serverTime: instant }) } }
    }
  }, () => db.row(sql`select now() as server_time`))
}
