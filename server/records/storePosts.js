import { groupBy } from '@adit/rules'

import { lock } from '../database/index.js'
import { Refusal, refusalOr } from '../http/Refusal.js'
import { followUpRollRecords } from '../roll/followUp.js'
import { KINDS } from './kinds.js'
import { createLookUps } from './lookUps.js'
import { readHeld, storeCopy } from './storeCopy.js'
import { storeNew } from './storeNew.js'
import { statedIn, withDefaults } from './tidyPost.js'

const answer = (status, outcome) => outcome instanceof Refusal ? outcome : { status, body: outcome }

async function prepare (upload, lookUp) {
  const { kind, body, session } = upload
  const stated = statedIn(kind, body)
  const record = withDefaults(kind, kind.complete?.(stated) ?? stated, session)
  return { upload, kind, session, lookUp, stated, record, subject: await kind.subjectOf(record, lookUp) }
}

async function storeTogether (db, kind, uploads, results) {
  const lookUp = createLookUps(db)
  const prepared = await Promise.all(uploads.map((upload) => refusalOr(prepare(upload, lookUp))))
  prepared.forEach((outcome, index) => outcome instanceof Refusal && results.set(uploads[index], outcome))

  const posts = prepared.filter((outcome) => !(outcome instanceof Refusal))
  const outcomes = await storeNew(db, kind, posts)
  posts.forEach((post, index) => results.set(post.upload, answer(201, outcomes[index])))

  // What could not be a new record may still be a good copy of a stored one, such as a sign-out at another gate.
  const notNew = posts.filter((post, index) => outcomes[index] === null || outcomes[index] instanceof Refusal)
  if (notNew.length === 0) return
  const heldRecords = await readHeld(db, kind, notNew.map((post) => post.record.id))
  const held = new Map(heldRecords.map((record) => [record.id, record]))

  for (const post of notNew.filter(({ record }) => held.has(record.id))) {
    const outcome = await refusalOr(storeCopy(db, post, held.get(post.record.id)))
    if (!(outcome instanceof Refusal)) held.set(outcome.id, outcome)
    results.set(post.upload, answer(200, outcome))
  }
}

const storeAlone = (db, kind, upload, results) => db.transaction(async (tx) => {
  await lock(tx, kind.lockKeyOf(upload.body).toLowerCase())
  await storeTogether(tx, kind, [upload], results)
  const result = results.get(upload)
  if (!(result instanceof Refusal)) await kind.afterWrite?.(tx, result.body)
})

// Merging, a newer template or an alarm may have changed a record since it was written.
async function refreshAnswers (db, stored) {
  for (const [kind, ofKind] of groupBy(stored.filter(({ kind }) => kind.afterWrite), ({ kind }) => kind)) {
    const records = await readHeld(db, kind, ofKind.map(({ result }) => result.body.id))
    for (const { result } of ofKind) result.body = records.find((record) => record.id === result.body.id)
  }
}

/** Stores valid uploads, each { kind, body, session }, and answers for each with its { status, body }. */
export async function storePosts (db, uploads) {
  const results = new Map()

  for (const kind of KINDS) {
    const ofKind = uploads.filter((upload) => upload.kind === kind)
    if (kind.lockKeyOf) for (const upload of ofKind) await storeAlone(db, kind, upload, results)
    else if (ofKind.length > 0) await storeTogether(db, kind, ofKind, results)
  }

  const stored = uploads
    .map((upload) => ({ kind: upload.kind, result: results.get(upload) }))
    .filter(({ result }) => !(result instanceof Refusal))
  await followUpRollRecords(db, stored.map(({ kind, result }) => ({ route: kind.route, record: result.body })))
  await refreshAnswers(db, stored)

  return uploads.map((upload) => ({ status: results.get(upload).status, body: results.get(upload).body }))
}
