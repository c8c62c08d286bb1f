import { join, sql } from '../database/index.js'
import { field } from './forms/index.js'

const MOST_WORDS = 8

export const SEARCH_BOX = { search: field.optional(field.text()) }

/** SQL: every word of `search` is somewhere in `text`, whatever its accents, case and order. True with no search. */
export function hasWords (text, search) {
  if (!search) return sql`true`
  const words = search.split(' ').slice(0, MOST_WORDS)
  return join(words.map((word) => sql`strpos(lower(unaccent(${text})), lower(unaccent(${word}))) > 0`), ' and ')
}

/** SQL: `column` equals `value`. True when no value was chosen. */
export const isChosen = (column, value) => value === null ? sql`true` : sql`${column} = ${value}`

/** Of the choices under "Show", each { id, name, condition }, the one that the query asks for, or else the first. */
export const chosenGroup = (request, groups) => groups.find(({ id }) => id === request.query.show) ?? groups[0]
