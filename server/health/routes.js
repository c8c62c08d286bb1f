import { sql } from '../database/index.js'

export async function healthRoutes (app, { db }) {
  app.get('/health', {
    schema: { summary: 'The time on the server. 503 while the database is down.', security: [] }
  }, () => db.row(sql`select now() as server_time`))
}
