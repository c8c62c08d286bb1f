import { applyPost, contradictedFields } from '@adit/rules'

import { columns, empty, raw, sql, updateRow } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { authoriseActs, authoriseCopy, findActor } from './authority.js'

/** Stored records of one kind, by id. */
export async function readHeld (db, kind, ids, locking = empty) {
  const records = await db.rows(sql`
    select ${columns(kind.storedFields)} from ${raw(kind.table)} where id = any(${ids}) ${locking}`)
  return new Map(records.map((record) => [record.id, record]))
}

/** What the copy adds to the held record, as { record, acts }. Null if it adds nothing. */
function changeFrom ({ kind, subject, stated, record: posted }, held) {
  const contradicted = contradictedFields(kind.route, held, kind.claimsOf?.(stated, held, subject) ?? stated)
  if (contradicted.length > 0) {
    throw new Refusal(409, 'conflict', `The server already holds this record with another ${contradicted.join(', ')}.`)
  }

  const { record, acts, blocked } = applyPost(kind.route, held, posted)
  if (blocked.length > 0) throw new Refusal(409, 'tooLate', kind.explainTooLate(held))
  return acts.length > 0 || (record.timeInDoubt && held.timeInDoubt === false) ? { record, acts } : null
}

/** Takes a post whose id is already stored, and answers with the record as it then stands. */
export async function storeCopy (db, post, held) {
  const { kind, session } = post
  await authoriseCopy(post, held)
  if (!changeFrom(post, held)) return held

  return db.transaction(async (tx) => {
    const current = (await readHeld(tx, kind, [held.id], sql`for update`)).get(held.id)
    const change = changeFrom(post, current)
    if (!change) return current

    const { record, acts } = change
    const inTransaction = { ...post, lookUp: { ...post.lookUp, db: tx } }
    for (const { by } of acts) {
      // A visit that is extended again may still name the officer at another gate who extended it last time.
      const isLeftOver = record[by] === current[by] && !await findActor(inTransaction, record[by])
      if (!record[by] || isLeftOver) record[by] = session.account.id
    }
    const flags = await authoriseActs(inTransaction, acts, record)
    if (flags.length > 0) record.flags = flags

    const amended = kind.amend(record, post)
    await tx.row(updateRow(kind.table, kind.storedFields.filter((field) => amended[field] !== current[field]), amended))
    return amended
  })
}
