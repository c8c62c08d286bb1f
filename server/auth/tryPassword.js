import pLimit from 'p-limit'

import { sql } from '../database/index.js'
import { busy, Refusal } from '../http/Refusal.js'
import { hashToken, isRightPassword } from './secrets.js'

const WINDOW_MINUTES = 15
const FAILURES_PER_LOGIN = 10
// High, because a whole shift signs in from behind one address.
const FAILURES_PER_SOURCE = 1000
const LONGEST_LINE = 500

// Argon2 takes 19 MB a check. Taking turns also stops a burst of guesses from all starting before one is counted.
const inTurn = pLimit(4)

// Hashed, since people do type their password into the number field.
const keyOf = (name) => hashToken(name).toString('base64')

async function refuseAfterTooManyFailures (db, loginKey, sourceKey) {
  const exceeded = await db.row(sql`
    select from failed_sign_ins
    where expires_at > now()
      and (key = ${loginKey} and failures >= ${FAILURES_PER_LOGIN}
        or key = ${sourceKey} and failures >= ${FAILURES_PER_SOURCE})`)
  if (exceeded) {
    throw new Refusal(429, 'tooManyAttempts', `Too many wrong passwords. Wait ${WINDOW_MINUTES} minutes and try again.`)
  }
}

const countFailure = (db, key) => db.row(sql`
  insert into failed_sign_ins as earlier (key, failures, expires_at)
  values (${key}, 1, now() + make_interval(mins => ${WINDOW_MINUTES}))
  on conflict (key) do update set
    failures = case when earlier.expires_at > now() then earlier.failures + 1 else 1 end,
    expires_at = case when earlier.expires_at > now() then earlier.expires_at else excluded.expires_at end`)

/** Checks a password, and limits the guesses at one `login` and from one `source`. */
export function tryPassword (db, { login, source, password, passwordHash }) {
  if (inTurn.pendingCount >= LONGEST_LINE) throw busy()
  const loginKey = keyOf(`login ${login}`)
  const sourceKey = keyOf(`source ${source}`)

  return inTurn(async () => {
    await refuseAfterTooManyFailures(db, loginKey, sourceKey)
    const isRight = await isRightPassword(password, passwordHash)

    if (isRight) await db.row(sql`delete from failed_sign_ins where key = ${loginKey}`)
    else await Promise.all([countFailure(db, loginKey), countFailure(db, sourceKey)])
    return isRight
  })
}
