import { sql } from '../../database/index.js'
import { malformed } from '../../http/Refusal.js'
import { countDays, periodOf } from '../../timesheets/period.js'
import { dayAt } from '../../timesheets/wallClock.js'
import { day } from '../../format.js'
import { field, readForm } from '../forms/index.js'
import { readCrewNames } from '../sites/crews.js'
import { readSites } from '../sites/sites.js'

const LONGEST_PERIOD_DAYS = 366

const FIELDS = {
  site: field.optional(field.id),
  crew: field.optional(field.id),
  from: field.optional(field.day),
  to: field.optional(field.day)
}

function errorsIn ({ values, errors }, { site, crew, from, to }) {
  const found = {}
  if (values.site && values.site !== site?.id) found.site = 'There is no such site.'
  if (values.crew && (!crew || crew.siteId !== site.id)) found.crew = 'Choose a crew of this site.'
  if (to < from) found.to = 'The period must not end before it starts.'
  if (countDays(from, to) > LONGEST_PERIOD_DAYS) found.to = `Choose a period of at most ${LONGEST_PERIOD_DAYS} days.`
  return { ...found, ...errors }
}

async function scopeOf (db, site, crew, typed) {
  const tunnels = await db.rows(sql`select id, name from tunnels where site_id = ${site.id} order by lower(name)`)
  return {
    site,
    crew,
    period: periodOf(typed.from, typed.to, site.timeZone),
    tunnels,
    tunnelName: (id) => tunnels.find((tunnel) => tunnel.id === id)?.name,
    caption: `${site.name}, ${day(typed.from)} to ${day(typed.to)} (${site.timeZone} time)`,
    query: new URLSearchParams(typed)
  }
}

/**
 * The site, crew and period that a request asks for: by default the first site, from the 1st of the month until today.
 * `scope` is null while `form` has errors, or when there is no site. Its `query` asks for the same again.
 */
export async function readFilter (db, request, usualSiteId) {
  const sites = await readSites(db)
  const crews = await readCrewNames(db)
  const asked = readForm(request, FIELDS)

  const site = sites.find(({ id }) => id === (asked.values.site ?? usualSiteId)) ?? sites[0]
  const crew = crews.find(({ id }) => id === asked.values.crew)
  const to = asked.values.to ?? dayAt(Date.now(), site?.timeZone ?? 'UTC')
  const from = asked.values.from ?? `${to.slice(0, 8)}01`

  const errors = errorsIn(asked, { site, crew, from, to })
  const typed = { site: site?.id, ...crew && { crew: crew.id }, from, to }
  const isValid = Object.keys(errors).length === 0
  const scope = isValid && site ? await scopeOf(db, site, crew, typed) : null
  return { sites, crews, form: { typed, errors }, status: isValid ? 200 : 422, scope }
}

/** For a page that has no filter of its own in which to show an error. */
export async function readScope (db, request, usualSiteId) {
  const { scope, form } = await readFilter(db, request, usualSiteId)
  if (!scope) throw malformed(Object.values(form.errors)[0] ?? 'There is no site yet.')
  return scope
}
