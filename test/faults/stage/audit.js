import { MOVEMENT_ROUTES } from '@adit/rules'

import { join, sql } from '../../../server/database/index.js'
import { selectItems } from '../../../src/store/records'

export const ALL_WELL = { lost: [], doubled: [], markOutsWithoutPunch: [] }

/** Each of a site's rows, as { id, name, facts }. */
function readRows (db, site) {
  const aboutMiners = (table, facts) => sql`
    select record.id, full_name as name, array[${facts}] as facts
    from ${table} record join employees on employees.id = employee_id where home_site_id = ${site.id}`

  return db.rows(join([
    aboutMiners(sql`punches`,
      sql`case when roll_entry_id is null then 'clocked ' || direction else 'punched by a mark-out' end`),
    aboutMiners(sql`sightings`, sql`'seen'`),
    aboutMiners(sql`roll_entries`, sql`'marked out', case when undone_at is not null then 'put back' end`),
    aboutMiners(sql`face_templates`, sql`case when vector is not null then 'enrolled' else 'enrolled and replaced' end`),
    aboutMiners(sql`leave_requests`, sql`'asked for leave', case when status = 'withdrawn' then 'withdrew leave' end`),
    sql`select id, name, array['came',
          case when expected_out_at - in_at = interval '3 hours' then 'stayed on' end,
          case when out_at is not null then 'left' end]
        from visits where site_id = ${site.id}`,
    sql`select call_outs.id, name, array['called out',
          case when state = 'cleared' then 'cleared' end, case when reopened_at is not null then 'reopened' end]
        from call_outs join tunnels on tunnels.id = tunnel_id where site_id = ${site.id}`
  ], ' union all '))
}

/** What is left of `facts` when each of `others` has cancelled one of them. */
function beyond (facts, others) {
  const counts = new Map()
  for (const fact of facts) counts.set(fact, (counts.get(fact) ?? 0) + 1)
  for (const fact of others) counts.set(fact, (counts.get(fact) ?? 0) - 1)
  return [...counts].flatMap(([fact, count]) => Array(Math.max(0, count)).fill(fact))
}

export async function findMarkOutsWithoutPunch (db, site) {
  const rows = await db.rows(sql`
    select full_name from roll_entries join employees on employees.id = employee_id
    where home_site_id = ${site.id} and not exists (select from punches where roll_entry_id = roll_entries.id)`)
  return rows.map(({ fullName }) => fullName)
}

/** Holds what PostgreSQL has for a site against the deeds that the app called saved. */
export async function audit (db, site, deeds) {
  const rows = await readRows(db, site)
  const stored = rows.flatMap(({ name, facts }) => facts.filter(Boolean).map((fact) => `${name} ${fact}`))
  const saved = deeds.flatMap(({ facts }) => facts)
  return {
    lost: beyond(saved, stored),
    doubled: beyond(stored, saved),
    markOutsWithoutPunch: await findMarkOutsWithoutPunch(db, site)
  }
}

export const countRecords = async (db, site) => (await readRows(db, site)).length

/** The ids of the site's punches, sightings and mark-outs that the handset does not hold. */
export async function findSkipped (db, site, handset) {
  const held = new Set((await handset.select(selectItems, MOVEMENT_ROUTES)).map(({ record }) => record.id))
  const idsIn = (table) =>
    sql`select id from ${table} where tunnel_id in (select id from tunnels where site_id = ${site.id})`
  const rows = await db.rows(join([sql`punches`, sql`sightings`, sql`roll_entries`].map(idsIn), ' union all '))
  return rows.map(({ id }) => id).filter((id) => !held.has(id))
}
