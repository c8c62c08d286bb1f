import { sql } from '../../database/index.js'
import { found } from '../errors.js'
import { readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { hasWords, SEARCH_BOX } from '../search.js'

const LINES_IN_THE_LIST = 8

const selectEntries = (details, condition) => sql`
  select entries.id, at, summary, ${details} as details, cardinality(details) as lines, name, administrators.number
  from administrator_log entries left join administrators on administrators.id = administrator_id
  where ${condition} order by entries.number desc`

/** An entry belongs to no one site, so the reader picks among the sites' zones. */
async function readZones (db, { query }) {
  const ofSites = await db.rows(sql`select time_zone from sites group by 1 order by count(*) desc, 1`)
  const zones = [...new Set([...ofSites.map(({ timeZone }) => timeZone), 'UTC'])]
  return { zones, zone: zones.includes(query.zone) ? query.zone : zones[0] }
}

export async function logRoutes (app, { db }) {
  app.get('/log', async (request, reply) => {
    const form = readForm(request, SEARCH_BOX)
    const isWanted = hasWords(sql`concat_ws(' ', summary, name, array_to_string(details, ' '))`, form.values.search)
    const list = await readPage(db, request, selectEntries(sql`details[:${LINES_IN_THE_LIST}]`, isWanted))
    return reply.viewAsync('log/log', { form, list, ...await readZones(db, request) })
  })

  app.get('/log/:id', async (request, reply) => {
    const entry = found(await db.row(selectEntries(sql`details`, sql`entries.id = ${request.params.id}`)))
    return reply.viewAsync('log/entry', { entry, ...await readZones(db, request) })
  })
}
