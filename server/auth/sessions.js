import { sql } from '../database/index.js'
import { gathered } from '../http/gathered.js'
import { Refusal } from '../http/Refusal.js'
import { accountOf } from './accounts.js'
import { HANDSET_REVOKED } from './handsets.js'
import { hashToken, newToken } from './secrets.js'

const SESSION_DAYS = 30

export const sessionEnded = () => new Refusal(401, 'sessionEnded', 'Your session has ended. Sign in again.')

export async function startSession (db, account, handsetId) {
  const accessToken = newToken()
  const { expiresAt } = await db.row(sql`
    insert into sessions (token_hash, account_id, handset_id, credential_version, expires_at)
    values (${hashToken(accessToken)}, ${account.id}, ${handsetId}, ${account.credentialVersion},
      now() + make_interval(days => ${SESSION_DAYS}))
    returning expires_at`)
  return { accessToken, expiresAt }
}

export const endSession = (db, session) => db.row(sql`delete from sessions where token_hash = ${session.tokenHash}`)

export async function forgetExpiredSignIns (db) {
  await db.row(sql`delete from sessions where expires_at < now()`)
  await db.row(sql`delete from failed_sign_ins where expires_at < now()`)
}

async function findSessions (db, tokenHashes) {
  const rows = await db.rows(sql`
    select accounts.*, token_hash, handset_id, now(),
      sessions.credential_version = accounts.credential_version and expires_at > now() as is_current,
      revoked_at, case when pending = 0 then last_heard_at end as nothing_waiting_at
    from sessions
    join accounts_with_rights accounts on accounts.id = account_id
    left join handsets on handsets.id = handset_id
    where token_hash = any(${tokenHashes})`)
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash.equals(tokenHash)))
}

/** An onRequest hook that sets `request.session`, or answers 401. */
export function requireSession (db) {
  const findSession = gathered((tokenHashes) => findSessions(db, tokenHashes))

  return async (request) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? []
    const found = token && await findSession(hashToken(token))

    if (found?.revokedAt) throw new Refusal(401, 'handsetRevoked', HANDSET_REVOKED)
    if (!found?.isCurrent) throw sessionEnded()
    const { handsetId, tokenHash, now, nothingWaitingAt } = found
    request.session = { account: accountOf(found), handsetId, tokenHash, now, nothingWaitingAt }
  }
}
