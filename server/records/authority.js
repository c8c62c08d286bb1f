// Handsets are shared, and whoever is signed in uploads the whole queue. So an act is judged by the rights of the
// account that did it, which must have signed in on the uploading handset.

import { sql } from '../database/index.js'
import { forbidden } from '../http/Refusal.js'

async function findActor ({ session, lookUp }, accountId) {
  if (accountId === session.account.id) return session.account
  return lookUp.once(`actor ${accountId} ${session.handsetId}`, () => lookUp.db.row(sql`
    select accounts.* from accounts_with_rights accounts join sign_ins on account_id = accounts.id
    where account_id = ${accountId} and handset_id = ${session.handsetId}`))
}

/** The actor as it was under each right that it has lost since it first signed in on this handset. */
async function formerSelves ({ session, lookUp }, actor) {
  const lost = await lookUp.once(`former ${actor.id} ${session.handsetId}`, () => lookUp.db.rows(sql`
    select role, array[site_id] as site_ids from former_rights join sign_ins using (account_id)
    where account_id = ${actor.id} and handset_id = ${session.handsetId} and lost_at > first_at`))
  return lost.map((rights) => ({ ...actor, ...rights }))
}

async function wasEverAllowed (post, actor, isAllowed) {
  return isAllowed(actor, post.subject) || (await formerSelves(post, actor)).some((self) => isAllowed(self, post.subject))
}

/** Refuses the post unless each of `acts` was allowed. Answers with the flags that the record earns. */
export async function authoriseActs (post, acts, record) {
  const { kind, subject } = post
  let flags = []

  for (const act of acts) {
    const actor = await findActor(post, record[act.by])
    if (!actor) throw forbidden('The account that did this has never signed in on this handset.')
    if (!actor.disabled && kind.mayDo(actor, subject)) continue

    if (!kind.isFact || !await wasEverAllowed(post, actor, kind.mayDo)) throw forbidden(kind.rightsNeeded)
    flags = ['rightsLost']
  }
  return flags
}

/** The answer to a second copy shows the stored record, so someone behind the copy must be allowed to see it. */
export async function authoriseCopy (post, acts, record) {
  for (const accountId of [post.session.account.id, ...acts.map((act) => record[act.by])]) {
    const actor = accountId && await findActor(post, accountId)
    if (actor && await wasEverAllowed(post, actor, post.kind.mayRead)) return
  }
  throw forbidden(post.kind.rightsNeeded)
}
