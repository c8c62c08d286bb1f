import { mayClockAt } from '@adit/rules'

import { sql } from '../database/index.js'
import { forbidden, Refusal } from '../http/Refusal.js'
import { fields, uuid } from '../http/schemas.js'
import { readCallOut, readRoll } from './readRoll.js'

export async function rollRoutes (app, { db }) {
  app.get('/call-outs/:id/roll', {
    schema: { summary: 'A call-out with its lists: inside, unaccounted and confirmedOut.', params: fields({ id: uuid }) }
  }, async ({ params, session }) => {
    const callOut = await readCallOut(db, params.id.toLowerCase())
    if (!callOut) throw new Refusal(404, 'notFound', 'The server knows no such call-out.')

    const { siteId } = await db.row(sql`select site_id from tunnels where id = ${callOut.tunnelId}`)
    if (!mayClockAt(session.account, siteId)) {
      throw forbidden('Only a supervisor or superintendent of this site can see its rolls.')
    }
    return { callOut, ...await readRoll(db, callOut) }
  })
}
