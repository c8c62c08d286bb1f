// Handsets are shared, and whoever is signed in uploads the whole queue. So an act is judged by the rights of the
// account that did it, which must have signed in on the uploading handset.

import { actsIn } from '@adit/rules'

import { sql } from '../database/index.js'
import { forbidden } from '../http/Refusal.js'

/** The account, if it is the uploader or has signed in on the uploading handset. */
export async function findActor ({ session, lookUp }, accountId) {
  if (!accountId) return null
  if (accountId === session.account.id) return session.account
  return lookUp.once(`actor ${accountId} ${session.handsetId}`, () => lookUp.db.row(sql`
    select accounts.* from accounts_with_rights accounts join sign_ins on account_id = accounts.id
    where account_id = ${accountId} and handset_id = ${session.handsetId}`))
}

/** When the actor lost a right that it had held since first signing in on this handset. */
async function whenLost ({ session, lookUp, subject }, actor, isAllowed) {
  const lost = await lookUp.once(`lost ${actor.id} ${session.handsetId}`, () => lookUp.db.rows(sql`
    select role, array[site_id] as site_ids, lost_at from rights_ever_held join sign_ins using (account_id)
    where account_id = ${actor.id} and handset_id = ${session.handsetId} and lost_at > first_at
    order by lost_at desc`))
  return lost.find((rights) => isAllowed({ ...actor, ...rights }, subject))?.lostAt
}

/** Refuses the post unless each of `acts` was allowed. Answers with the flags that the record earns. */
export async function authoriseActs (post, acts, record) {
  const { kind, subject } = post
  const flags = new Set(record.flags)

  for (const act of acts) {
    const actor = await findActor(post, record[act.by])
    if (!actor) throw forbidden('The account that did this has never signed in on this handset.')
    if (!actor.disabled && kind.mayDo(actor, subject)) continue

    const lostAt = kind.isFact && await whenLost(post, actor, kind.mayDo)
    if (!lostAt) throw forbidden(kind.rightsNeeded)
    flags.add('rightsLost')
    // Kept all the same, since a handset with no signal could not have known. But it takes no name off a roll.
    if (record[act.at] > lostAt) flags.add('madeWithoutRights')
  }
  return [...flags]
}

/** The answer to a second copy shows the stored record, so someone behind the copy must have made it or may see it. */
export async function authoriseCopy (post, held) {
  const { kind, session, subject, record } = post
  const acts = actsIn(kind.route, record)
  if (await findActor(post, held[acts[0].by])) return

  for (const accountId of [session.account.id, ...acts.map((act) => record[act.by])]) {
    const actor = await findActor(post, accountId)
    if (actor && (kind.mayRead(actor, subject) || await whenLost(post, actor, kind.mayRead))) return
  }
  throw forbidden(kind.rightsNeeded)
}
