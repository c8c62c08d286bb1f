import { clocksCrews } from '@adit/rules'

import { sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { hashToken } from './secrets.js'

export const HANDSET_REVOKED = 'This handset has been revoked. Take it to the administrator.'

const clockingSitesOf = (account) => clocksCrews(account) ? account.siteIds : []

const noteUser = (account) => sql`
  last_account_id = ${account.id},
  clocking_site_ids = array(select distinct unnest(handsets.clocking_site_ids || ${clockingSitesOf(account)}::uuid[]))`

/** A handset in good standing, as { id, accountIds }: the accounts that have signed in on it. */
export const findKnownHandset = (db, { id, secret }) => db.row(sql`
  select id, array(select account_id from sign_ins where handset_id = handsets.id) as account_ids
  from handsets where id = ${id} and secret_hash = ${hashToken(secret)} and revoked_at is null`)

/** Ties a handset's id to its secret at first sight, and notes that the account has signed in on it. */
export async function admitHandset (tx, { id, name, secret }, account) {
  const handset = await tx.row(sql`
    insert into handsets (id, name, secret_hash, last_account_id, clocking_site_ids)
    values (${id}, ${name}, ${hashToken(secret)}, ${account.id}, ${clockingSitesOf(account)})
    on conflict (id) do update set name = excluded.name, ${noteUser(account)}
      where handsets.secret_hash = excluded.secret_hash
    returning revoked_at`)

  if (!handset) throw new Refusal(401, 'wrongHandsetSecret', 'Another handset already has this id.')
  if (handset.revokedAt) throw new Refusal(403, 'handsetRevoked', HANDSET_REVOKED)
  await tx.row(sql`insert into sign_ins (handset_id, account_id) values (${id}, ${account.id}) on conflict do nothing`)
}

/** Every other handset is told of each write here, so a poll that brings no news is noted only now and then. */
export const noteHeard = (db, { handsetId, account }, { pending, queued }) => db.row(sql`
  update handsets set last_heard_at = now(), pending = ${pending}, queued = ${queued}, ${noteUser(account)}
  where id = ${handsetId} and (
    last_heard_at is null or last_heard_at < now() - interval '15 seconds'
    or pending is distinct from ${pending} or queued is distinct from ${queued} or last_account_id <> ${account.id})`)
