import { groupBy } from '@adit/rules'

import { DatabaseUnavailable, lock } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { followUpRollRecords } from '../roll/followUp.js'
import { KINDS } from './kinds.js'
import { readHeld } from './storeCopy.js'
import { storeTogether } from './storeTogether.js'

const storeAlone = (db, kind, upload, pass) => db.transaction(async (tx) => {
  await lock(tx, kind.lockKeyOf(upload.body).toLowerCase())
  await storeTogether(tx, kind, [upload], pass)
  const result = pass.results.get(upload)
  if (!(result instanceof Refusal)) await kind.afterWrite?.(tx, result.body, upload.body)
})

// Merging, a newer template or an alarm may have changed a record since it was written.
async function refreshAnswers (db, stored, { results }) {
  for (const [kind, uploads] of groupBy(stored.filter(({ kind }) => kind.afterWrite), ({ kind }) => kind)) {
    const answers = uploads.map((upload) => results.get(upload))
    const held = await readHeld(db, kind, answers.map(({ body }) => body.id))
    for (const answer of answers) answer.body = held.get(answer.body.id)
  }
}

/** Does `work` on all the uploads at once. If that fails, it is done on each alone, so that one fault fails one upload. */
async function sparingOthers (uploads, pass, work) {
  try {
    if (uploads.length > 0) await work(uploads)
  } catch (error) {
    if (uploads.length > 1) for (const upload of uploads) await sparingOthers([upload], pass, work)
    else if (error instanceof DatabaseUnavailable) throw error
    else pass.results.set(uploads[0], pass.explainFault(error))
  }
}

const rethrow = (error) => { throw error }

/**
 * Stores valid uploads, each { kind, body, session }, and answers for each with its { status, body }.
 * `explainFault` turns an unexpected error into the Refusal for the one upload that met it.
 */
export async function storePosts (db, uploads, explainFault = rethrow) {
  const results = new Map()
  const pass = { results, explainFault, bytesReadBack: 0 }

  for (const kind of KINDS) {
    const ofKind = uploads.filter((upload) => upload.kind === kind)
    if (kind.lockKeyOf) {
      for (const upload of ofKind) await sparingOthers([upload], pass, () => storeAlone(db, kind, upload, pass))
    } else {
      await sparingOthers(ofKind, pass, (some) => storeTogether(db, kind, some, pass))
    }
  }

  await sparingOthers(uploads.filter((upload) => !(results.get(upload) instanceof Refusal)), pass, async (stored) => {
    const itemOf = (upload) => ({ route: upload.kind.route, record: results.get(upload).body, session: upload.session })
    await followUpRollRecords(db, stored.map(itemOf))
    await refreshAnswers(db, stored, pass)
  })

  return uploads.map((upload) => ({ status: results.get(upload).status, body: results.get(upload).body }))
}
