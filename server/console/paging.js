import { sql } from '../database/index.js'
import { field, readForm } from './forms/index.js'

const PAGE_SIZE = 50
const FIELDS = { page: field.wholeNumber(1, Number.MAX_SAFE_INTEGER) }

/** Where the page that `?page=` asks for lies among `total` rows. Past the end, it is the last page. */
export function pageAt (request, total, size = PAGE_SIZE) {
  const last = Math.max(Math.ceil(total / size), 1)
  const number = Math.min(readForm(request, FIELDS).values.page ?? 1, last)
  const linkTo = (page) => page >= 1 && page <= last ? `?${new URLSearchParams({ ...request.query, page })}` : null
  return { total, size, skipped: (number - 1) * size, previous: linkTo(number - 1), next: linkTo(number + 1) }
}

/** That page of an ordered `query`, with its `rows`. */
export async function readPage (db, request, query, size) {
  const { total } = await db.row(sql`select count(*) as total from (${query}) as everything`)
  const page = pageAt(request, total, size)
  return { ...page, rows: await db.rows(sql`${query} limit ${page.size} offset ${page.skipped}`) }
}
