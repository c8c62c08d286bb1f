import { actsIn } from '@adit/rules'

import { insertInto, sql } from '../database/index.js'
import { Refusal, refusalOr } from '../http/Refusal.js'
import { authoriseActs } from './authority.js'

async function admit (post) {
  const { kind, record, session } = post
  const flags = await authoriseActs(post, actsIn(kind.route, record), record)
  return kind.admit({ ...record, flags, uploadedBy: session.account.id, receivedAt: session.now }, post)
}

/**
 * Tries each post of one kind as a new record, in one statement. Answers for each with the record if it was inserted,
 * a Refusal if it could not be new, and null if its id is taken.
 */
export async function storeNew (db, kind, posts) {
  const outcomes = await Promise.all(posts.map((post) => refusalOr(admit(post))))
  const admitted = outcomes.filter((outcome) => !(outcome instanceof Refusal))
  if (admitted.length === 0) return outcomes

  const firstCopies = new Map(admitted.toReversed().map((record) => [record.id, record]))
  // In one order for everyone, so that two racing copies of a batch cannot deadlock.
  const records = [...firstCopies.keys()].sort().map((id) => firstCopies.get(id))
  await kind.beforeInsert?.(db, records)

  const rows = await db.rows(sql`${insertInto(kind.table, kind.storedFields, records)}
    on conflict (id) do nothing returning id`)
  const inserted = new Set(rows.map(({ id }) => firstCopies.get(id)))

  return outcomes.map((outcome) => outcome instanceof Refusal || inserted.has(outcome) ? outcome : null)
}
