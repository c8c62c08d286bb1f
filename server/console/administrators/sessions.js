import { hashToken, newToken } from '../../auth/secrets.js'
import { sql } from '../../database/index.js'

export const SESSION_COOKIE = 'adit_session'

// The front page refreshes itself, so a screen that shows it lasts the week.
export const IS_UNEXPIRED = sql`(last_used_at > now() - interval '2 hours' and started_at > now() - interval '7 days')`

export async function startSession (db, reply, administrator) {
  const token = newToken()
  await db.row(sql`delete from administrator_sessions where not ${IS_UNEXPIRED}`)
  await db.row(sql`
    insert into administrator_sessions (token_hash, administrator_id, credential_version)
    values (${hashToken(token)}, ${administrator.id}, ${administrator.credentialVersion})`)
  reply.setCookie(SESSION_COOKIE, token)
}

export async function endSession (db, request, reply) {
  await db.row(sql`delete from administrator_sessions where token_hash = ${hashToken(request.cookies[SESSION_COOKIE])}`)
  reply.clearCookie(SESSION_COOKIE)
}

const renewSession = (db, token) => db.row(sql`
  update administrator_sessions sessions set last_used_at = now()
  from administrators
  where token_hash = ${hashToken(token)} and ${IS_UNEXPIRED}
    and administrators.id = administrator_id and administrators.credential_version = sessions.credential_version
    and not disabled
  returning id, number, name`)

/** An onRequest hook that sets `request.administrator` to { id, number, name }, or leads to the sign-in page. */
export const requireAdministrator = (db) => async (request, reply) => {
  const token = request.cookies[SESSION_COOKIE]
  request.administrator = token && await renewSession(db, token)
  if (request.administrator) return

  const query = new URLSearchParams(request.method === 'POST' ? { unsaved: 'yes' } : { next: request.url })
  return reply.redirect(`/console/sign-in?${query}`, 303)
}
