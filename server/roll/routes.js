import { mayClockAt } from '@adit/rules'

import { sql } from '../database/index.js'
import { forbidden, Refusal } from '../http/Refusal.js'
import { fields, listOf, uuid } from '../http/schemas.js'
import { callOuts } from './callOuts.js'
import { namedRow } from './names.js'
import { readCallOut, readRoll } from './readRoll.js'

const roll = fields({
  callOut: { ...callOuts.storedSchema, properties: { ...callOuts.storedSchema.properties, ids: listOf(uuid) } },
  inside: listOf(namedRow),
  unaccounted: listOf(namedRow),
  confirmedOut: listOf(namedRow)
})

export async function rollRoutes (app, { db }) {
  app.get('/call-outs/:id/roll', {
    schema: {
      summary: 'A call-out with its lists: inside, unaccounted and confirmedOut.',
      params: fields({ id: uuid }),
      answers: { 200: { description: 'From all that the server now knows.', ...roll } }
    }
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
