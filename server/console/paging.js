import { sql } from '../database/index.js'
import { field, readForm } from './forms/index.js'

const PAGE_SIZE = 50
const FIELDS = { page: field.wholeNumber(1, Number.MAX_SAFE_INTEGER) }

/** The rows of an ordered `query` that `?page=` asks for, with what the pager shows. Past the end, the last page. */
export async function readPage (db, request, query, size = PAGE_SIZE) {
  const { total } = await db.row(sql`select count(*) as total from (${query}) as everything`)
  const last = Math.max(Math.ceil(total / size), 1)
  const number = Math.min(readForm(request, FIELDS).values.page ?? 1, last)
  const skipped = (number - 1) * size
  const linkTo = (page) => page >= 1 && page <= last ? `?${new URLSearchParams({ ...request.query, page })}` : null

  return {
    rows: await db.rows(sql`${query} limit ${size} offset ${skipped}`),
    total,
    skipped,
    previous: linkTo(number - 1),
    next: linkTo(number + 1)
  }
}
