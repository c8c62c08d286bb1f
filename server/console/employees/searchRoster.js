import { sql } from '../../database/index.js'
import { field, readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { chosenGroup, hasWords, isChosen, SEARCH_BOX } from '../search.js'
import { readCrewNames } from '../sites/crews.js'
import { readSites } from '../sites/sites.js'
import { selectEmployees } from './employees.js'

export const PERSON_FILTERS = { ...SEARCH_BOX, site: field.optional(field.id) }

export const isPerson = (search) => hasWords(sql`full_name || ' ' || number`, search)

/** A page of the employees whom the query asks for, with all that filters.eta shows. */
export async function searchRoster (db, request, groups) {
  const form = readForm(request, PERSON_FILTERS)
  const { search, site } = form.values
  const group = chosenGroup(request, groups)

  // After a change of site, the form still sends the crew of the site before.
  const crews = (await readCrewNames(db)).filter(({ siteId }) => siteId === site)
  const crew = crews.find(({ id }) => id === request.query.crew)?.id ?? null

  const condition = sql`${group.condition} and ${isPerson(search)}
    and ${isChosen(sql`home_site_id`, site)} and ${isChosen(sql`crew_id`, crew)}`
  const list = await readPage(db, request, selectEmployees(condition, search))
  return { form, list, groups, group, crews, sites: await readSites(db), isFiltered: Boolean(search || site) }
}
