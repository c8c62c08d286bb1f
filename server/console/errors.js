import { refusalFor } from '../http/errors.js'
import { forbidden, Refusal } from '../http/Refusal.js'
import { uuid } from '../http/schemas.js'

const INTEGRITY_VIOLATION = /^23/

const HEADINGS = { 404: 'Not found', 413: 'Too large', 500: 'The server failed', 503: 'Not available just now' }

export const conflict = (message) => new Refusal(409, 'conflict', message)

export const notFound = () =>
  new Refusal(404, 'notFound', 'There is no such page. What it showed may have been deleted.')

/** The row, or a 404. */
export function found (row) {
  if (!row) throw notFound()
  return row
}

/** A hook that keeps a mistyped `:id` or `:somethingId` away from the database. */
export async function refuseBadIds (request) {
  for (const [name, value] of Object.entries(request.params)) {
    if (/^id$|Id$/.test(name) && !request.validateInput(value, uuid)) throw notFound()
  }
}

export function consoleRefusalFor (error, request) {
  if (/^FST_CSRF/.test(error.code)) {
    return forbidden('This form is out of date, so nothing was changed. Go back, reload the page and try again.')
  }
  if (INTEGRITY_VIOLATION.test(error.code)) {
    return conflict('This clashes with another record, so nothing was changed. Reload and try again.')
  }
  return refusalFor(error, request)
}

export function showErrorPage (error, request, reply) {
  const { status, message } = consoleRefusalFor(error, request)
  // A download may have set these before it failed.
  reply.code(status).type('text/html; charset=utf-8').removeHeader('content-disposition')
  return reply.viewAsync('error', { heading: HEADINGS[status] ?? 'That was not done', message })
}
