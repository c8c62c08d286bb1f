import { sql } from '../../database/index.js'
import { readCallOut } from '../../roll/readRoll.js'
import { found } from '../errors.js'
import { field, readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { isChosen } from '../search.js'
import { readBlast } from './readBlast.js'
import { describeSilentHandset } from './silentHandset.js'

const FIELDS = { tunnel: field.optional(field.id), only: field.optional(field.oneOf(['alarmed'])) }

const HAD_ALARM = sql`call_outs.id in (
  select coalesce(merged_into, alarmed.id) from alarms join call_outs alarmed on alarmed.id = call_out_id)`

export async function blastRoutes (app, { db }) {
  app.get('/blasts', async (request, reply) => {
    const form = readForm(request, FIELDS)
    const tunnels = await db.rows(sql`
      select tunnels.id, sites.name || ', ' || tunnels.name as name
      from tunnels join sites on sites.id = site_id order by 2`)
    const list = await readPage(db, request, sql`
      select call_outs.id, state, started_at, coalesce(cleared_at, cancelled_at) as ended_at, reopened_at, contested,
        tunnels.name as tunnel_name, sites.name as site_name, time_zone, ${HAD_ALARM} as had_alarm,
        (select name from account_names where id = coalesce(cleared_by, cancelled_by, started_by)) as superintendent_name
      from call_outs join tunnels on tunnels.id = tunnel_id join sites on sites.id = site_id
      where merged_into is null and ${isChosen(sql`tunnel_id`, form.values.tunnel)}
        and (${!form.values.only} or ${HAD_ALARM})
      order by started_at desc, call_outs.id`)
    return reply.viewAsync('blasts/blasts', { form, tunnels, list })
  })

  app.get('/blasts/:id', async ({ params }, reply) => {
    const callOut = found(await readCallOut(db, params.id.toLowerCase()))
    const blast = await readBlast(db, callOut)
    const silentHandsets = callOut.silentHandsets?.map((handset) => describeSilentHandset(handset, blast.timeZone))
    return reply.viewAsync('blasts/blast', { ...blast, silentHandsets })
  })
}
