import { DatabaseUnavailable } from '../database/index.js'
import { Refusal, tooLarge } from './Refusal.js'

/** What to tell the caller about any error. Only a fault of the server's own is logged. */
export function refusalFor (error, request) {
  if (error instanceof Refusal) return error

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge(`${Math.floor(request.routeOptions.bodyLimit / 1024)} KB`)
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(error.statusCode, 'malformed', error.message)

  // The stack alone: PostgreSQL's other fields quote whole rows, templates and password hashes among them.
  request.log.error({ stack: error.stack }, 'request failed')
  return error instanceof DatabaseUnavailable
    ? new Refusal(503, 'databaseDown', 'The server cannot reach its database. Try again in a moment.')
    : new Refusal(500, 'serverFault', 'The server failed. Try again, and tell the administrator if it goes on.')
}

export function answerWithRefusal (error, request, reply) {
  const { status, body } = refusalFor(error, request)
  return reply.code(status).send(body)
}
