import { tzOffset } from '@date-fns/tz'

import { sql } from '../../database/index.js'

/** The zones that are named after a place, and that both PostgreSQL and Node can work in, as options for a select. */
export async function readTimeZones (db) {
  const zones = await db.rows(sql`
    select name from pg_timezone_names
    where name ~ '^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)'`)

  // The town comes first, because typing in a select finds an option by its first letters.
  return zones
    .filter(({ name }) => !Number.isNaN(tzOffset(name, new Date())))
    .map(({ name }) => ({ id: name, name: name.replaceAll('_', ' ').split('/').reverse().join(', ') }))
    .sort((a, b) => a.name.localeCompare(b.name))
}
