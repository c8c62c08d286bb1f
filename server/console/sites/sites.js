import { sql } from '../../database/index.js'
import { found } from '../errors.js'

export const readSites = (db) => db.rows(sql`select id, name, time_zone from sites order by lower(name)`)

export const readSite = async (db, id) =>
  found(await db.row(sql`select id, name, time_zone, tolerance_m, geofence from sites where id = ${id}`))

export const linkToSite = (site) => ({ href: `/console/sites/${site.id}`, label: site.name })
