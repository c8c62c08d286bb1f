import { DAY, timeOfRecord, toInstant } from '@adit/rules'

import { empty, raw, sql } from '../database/index.js'

const SHARED_COLUMNS = sql`
  id, tunnel_id, employee_id, handset_id, sequence, closes, time_in_doubt, flags, received_at, needed_until`

export const MOVEMENT_TABLES = [
  {
    route: 'punches',
    table: raw('punches'),
    person: sql`employee_id`,
    datedAt: sql`at`,
    ownColumns: sql`direction, at, geo_status, without_open_in, roll_entry_id, captured_by`
  },
  {
    route: 'sightings',
    table: raw('sightings'),
    person: sql`coalesce(visit_id, employee_id)`,
    datedAt: sql`at`,
    ownColumns: sql`visit_id, direction, at, reason, captured_by`
  },
  {
    route: 'roll-entries',
    table: raw('roll_entries'),
    person: sql`coalesce(visit_id, employee_id)`,
    datedAt: sql`coalesce(out_at, received_at)`,
    ownColumns: sql`visit_id, call_out_id, out_at, method, marked_by, undone_at`
  }
]

// The second half follows from the first. It lets the indexes pass over all that has happened since.
const wasMadeBy = (datedAt, since, until) => sql`
  least(${datedAt}, received_at) <= ${toInstant(until)}
  and (needed_until between ${since} and ${toInstant(until + DAY)} or is_in_long_trip or needed_until = 'infinity')`

/**
 * What the roll's rule needs to follow a tunnel from the instant `since` to the time `until`, as { route, record }.
 * A trip that was under way at `since` is read from its start.
 */
export async function readMovements (db, { tunnelId, since, until = Infinity, personIds }) {
  const items = []
  for (const { route, table, person, datedAt, ownColumns } of MOVEMENT_TABLES) {
    const records = await db.rows(sql`
      select ${SHARED_COLUMNS}, ${ownColumns} from ${table}
      where tunnel_id = ${tunnelId} and needed_until >= ${since}
        ${until < Infinity ? sql`and ${wasMadeBy(datedAt, since, until)}` : empty}
        ${personIds ? sql`and ${person} = any(${personIds})` : empty}`)
    for (const record of records) items.push({ route, record })
  }

  const visitIds = items.map(({ record }) => record.visitId).filter(Boolean)
  if (visitIds.length === 0) return items
  const visits = await db.rows(sql`
    select id, out_at, out_received_at, signed_out_by, closes, time_in_doubt, flags from visits where id = any(${visitIds})`)
  return [...items, ...visits.map((record) => ({ route: 'visits', record }))]
}

function spanOf ({ route, record }) {
  if (route === 'visits') return { start: -Infinity, end: Infinity }
  return {
    start: Math.min(timeOfRecord(record), Date.parse(record.receivedAt)),
    end: record.neededUntil === 'infinity' ? Infinity : Date.parse(record.neededUntil)
  }
}

/** A function that picks from `items` what readMovements would read between two closer times. */
export function narrowingOf (items) {
  const spans = items.map((item) => ({ item, ...spanOf(item) }))
  return (since, until) => spans.filter(({ start, end }) => end >= since && start <= until).map(({ item }) => item)
}
