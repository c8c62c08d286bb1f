import { isOverdue, isOverstayed, keepsTunnelClosed, personIdOf, silentHandsets } from '@adit/rules'

import { sql } from '../../database/index.js'
import { ranPast, readCallOuts } from '../../roll/callOuts.js'
import { readUnderground } from '../../roll/readRoll.js'
import { readAlarms } from '../blasts/readAlarms.js'
import { inWords, readAccountNames } from '../blasts/rollRows.js'
import { describeSilentHandset } from '../blasts/silentHandset.js'
import { readSites } from '../sites/sites.js'
import { selectVisits } from '../visitors/visitLog.js'

async function readTunnel (db, tunnel, now) {
  const { inside, unaccounted } = await readUnderground(db, tunnel.id)
  const rows = [...unaccounted.map((row) => ({ ...row, isUnaccounted: true })), ...inside]
  const people = (await inWords(db, rows)).map((row) => ({ ...row, isOverdue: isOverdue(row, now) }))
  const callOuts = await readCallOuts(db, sql`tunnel_id = ${tunnel.id} and ${ranPast('infinity')} and merged_into is null`)
  const clears = callOuts.filter(keepsTunnelClosed).sort((a, b) => Date.parse(a.clearedAt) - Date.parse(b.clearedAt))

  return {
    ...tunnel,
    people: people.sort((a, b) => b.isOverdue - a.isOverdue),
    running: callOuts.find(({ state }) => state === 'open'),
    closedBy: clears.at(-1)
  }
}

const readHandsets = (db) => db.rows(sql`
  select id, name, clocking_site_ids, last_heard_at, pending, revoked_at,
    (select name from account_names where id = last_account_id) as last_user_name
  from handsets order by name`)

const silentAt = (site, handsets, now) => silentHandsets(handsets, site.id, now)
  .map(({ clockingSiteIds, revokedAt, ...shown }) => describeSilentHandset(shown, site.timeZone))

// Someone who changed tunnel with no Out is on two lists, and is still one person.
const countPeople = (rows) => new Set(rows.map(personIdOf)).size

/** The mine as the server knows it at `now`. Each query reads only what is unfinished, so history costs nothing. */
export async function readSurface (db, now) {
  const tunnels = []
  for (const tunnel of await db.rows(sql`select id, site_id, name from tunnels order by lower(name)`)) {
    tunnels.push(await readTunnel(db, tunnel, now))
  }
  const underground = tunnels.flatMap((tunnel) => tunnel.people)
  const visits = (await db.rows(selectVisits(sql`out_at is null`, sql`expected_out_at`)))
    .map((visit) => ({ ...visit, isOverstayed: isOverstayed(visit, now) }))
  const handsets = await readHandsets(db)
  const superintendentIds = tunnels.flatMap(({ running, closedBy }) => [running?.startedBy, closedBy?.clearedBy])

  const sites = (await readSites(db)).map((site) => ({
    ...site,
    tunnels: tunnels.filter(({ siteId }) => siteId === site.id),
    visits: visits.filter(({ siteId }) => siteId === site.id),
    silentHandsets: silentAt(site, handsets, now)
  }))

  return {
    now,
    sites,
    alarms: await readAlarms(db, sql`acknowledged_at is null`),
    nameOf: await readAccountNames(db, superintendentIds),
    totals: {
      underground: countPeople(underground),
      unaccounted: countPeople(underground.filter((row) => row.isUnaccounted)),
      overdue: countPeople(underground.filter((row) => row.isOverdue)),
      visitors: visits.length,
      overstayed: visits.filter((visit) => visit.isOverstayed).length
    }
  }
}
