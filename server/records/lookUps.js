import DataLoader from 'dataloader'

import { sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'

/** Look-ups for one pass over some posts. Whatever the posts ask of one table at the same time is one query. */
export function createLookUps (db) {
  function byId (noun, select) {
    const loader = new DataLoader(async (ids) => {
      const rows = new Map((await db.rows(sql`${select} where id = any(${ids})`)).map((row) => [row.id, row]))
      return ids.map((id) => rows.get(id) ?? new Refusal(422, 'unknown', `The server knows no ${noun} with the id ${id}.`))
    })
    return (id) => id ? loader.load(id) : null
  }

  const answers = new Map()

  return {
    db,
    employee: byId('employee', sql`select id, home_site_id, crew_id, active from employees`),
    site: byId('site', sql`select id, geofence, tolerance_m from sites`),
    tunnel: byId('tunnel', sql`select id, site_id, superintendent_id from tunnels`),
    callOut: byId('call-out', sql`select id, tunnel_id from call_outs`),
    alarm: byId('alarm', sql`select id, tunnel_id from alarms`),

    /** Runs `ask` for the first caller with this key, and gives the others the same answer. */
    once (key, ask) {
      if (!answers.has(key)) answers.set(key, ask())
      return answers.get(key)
    }
  }
}
