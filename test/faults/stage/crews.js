import { randomUUID } from 'node:crypto'

import { sql } from '../../../server/database/index.js'

/** A site with no records yet, so that tests can share a database. */
export const openSite = ({ db, mine }) => db.row(sql`
  insert into sites (name, time_zone, geofence)
  select ${randomUUID()}, time_zone, geofence from sites where id = ${mine.north.id}
  returning id`)

/** A crew of `size` miners, with a tunnel, a supervisor, a superintendent and a gate officer of its own. */
export async function hireCrew ({ db, mine }, site, { name = 'A', size }) {
  const crew = await db.row(sql`insert into crews (site_id, name) values (${site.id}, ${name}) returning id, name`)
  const supervisor = await mine.addAccount(`Supervisor ${name}`, 'supervisor', { site, leads: crew })
  const superintendent = await mine.addAccount(`Superintendent ${name}`, 'superintendent', { site })
  const gateOfficer = await mine.addAccount(`Gate officer ${name}`, 'gate', { site })

  const tunnel = await db.row(sql`
    insert into tunnels (site_id, name, superintendent_id) values (${site.id}, ${`Tunnel ${name}`}, ${superintendent.id})
    returning id, name`)
  const miners = await db.rows(sql`
    insert into employees (number, full_name, home_site_id, crew_id)
    select gen_random_uuid(), ${`Miner ${name}`} || place, ${site.id}, ${crew.id} from generate_series(1, ${size}) as place
    returning id, full_name as name`)

  return { site, tunnel, miners, supervisor, superintendent, gateOfficer }
}
