import { sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { accountOf } from './accounts.js'
import { admitHandset, isKnownHandset } from './handsets.js'
import { hashPassword } from './secrets.js'
import { sessionEnded, startSession } from './sessions.js'
import { tryPassword } from './tryPassword.js'

export async function signIn (db, { employeeNumber, password, handset }, address) {
  const number = employeeNumber.trim()
  const found = await db.row(sql`
    select accounts.* from accounts_with_rights accounts join employees on employees.id = employee_id
    where lower(number) = lower(${number})`)

  // A handset that has signed in before has an allowance of its own, so nobody can lock it out from elsewhere.
  const knownHandsetId = handset && await isKnownHandset(db, handset) ? handset.id.toLowerCase() : null
  const isRight = await tryPassword(db, {
    login: `${found?.id ?? number.toLowerCase()} on ${knownHandsetId}`,
    source: knownHandsetId ?? address,
    password,
    passwordHash: found?.passwordHash
  })
  if (!isRight) throw new Refusal(401, 'wrongCredentials', 'Wrong credentials')
  if (found.disabled) throw new Refusal(403, 'accountDisabled', 'Account disabled')

  const account = accountOf(found)
  return db.transaction(async (tx) => {
    if (handset) await admitHandset(tx, handset, account)
    return { ...await startSession(tx, account, handset?.id), account }
  })
}

/** Ends the account's other sessions, and keeps this one. */
export async function changePassword (db, { account, tokenHash }, { currentPassword, newPassword }) {
  const { passwordHash } = await db.row(sql`select password_hash from accounts where id = ${account.id}`)
  const isRight = await tryPassword(db, { login: account.id, source: account.id, password: currentPassword, passwordHash })
  if (!isRight) throw new Refusal(403, 'wrongPassword', 'That is not your current password.')

  const kept = await db.row(sql`
    with changed as (
      update accounts set password_hash = ${await hashPassword(newPassword)}
      where id = ${account.id} and credential_version = ${account.credentialVersion}
      returning credential_version
    )
    update sessions set credential_version = changed.credential_version from changed
    where token_hash = ${tokenHash}
    returning sessions.credential_version`)
  if (!kept) throw sessionEnded()
  return kept
}
