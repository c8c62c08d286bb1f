import { sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { accountOf } from './accounts.js'
import { admitHandset, findKnownHandset } from './handsets.js'
import { hashPassword } from './secrets.js'
import { sessionEnded, startSession } from './sessions.js'
import { tryPassword } from './tryPassword.js'

export async function signIn (db, { employeeNumber, password, handset }, address) {
  // A number that does not exist takes the same steps as one that does, so that nothing tells them apart.
  const found = await db.row(sql`
    select typed_number, accounts.* from lower(${employeeNumber.trim()}) as typed_number
    left join employees on lower(number) = typed_number
    left join accounts_with_rights accounts on employee_id = employees.id`)

  // An account has an allowance of its own on each handset that it has used, so nobody can lock it out from elsewhere.
  const known = handset && await findKnownHandset(db, handset)
  const isRight = await tryPassword(db, {
    login: `${found.typedNumber} on ${known?.accountIds.includes(found.id) ? known.id : 'any other handset'}`,
    source: known?.id ?? address,
    password,
    passwordHash: found.passwordHash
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
