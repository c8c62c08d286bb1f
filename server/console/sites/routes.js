import { sql } from '../../database/index.js'
import { drawFence } from '../imports/drawFence.js'
import { crewForms } from './crewForms.js'
import { readCrews } from './crews.js'
import { siteForms } from './siteForms.js'
import { readSite } from './sites.js'
import { tunnelForms } from './tunnelForms.js'
import { readTunnels } from './tunnels.js'

export async function siteRoutes (app, { db }) {
  app.get('/sites', async (request, reply) => {
    const sites = await db.rows(sql`
      select id, name, time_zone, jsonb_array_length(geofence) as corners,
        (select count(*) from employees where home_site_id = sites.id and active) as employees
      from sites order by lower(name)`)
    return reply.viewAsync('sites/sites', { sites, tunnels: await readTunnels(db) })
  })

  app.get('/sites/:id', async (request, reply) => {
    const site = await readSite(db, request.params.id)
    const isHere = sql`site_id = ${site.id}`
    return reply.viewAsync('sites/site', {
      site,
      drawing: site.geofence.length > 0 && drawFence(site.geofence),
      tunnels: await readTunnels(db, isHere),
      crews: await readCrews(db, isHere)
    })
  })

  for (const forms of [siteForms, tunnelForms, crewForms]) app.register(forms, { db })
}
