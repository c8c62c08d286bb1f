import { busy, Refusal, refusalOr } from '../http/Refusal.js'
import { slicesOf } from '../slicesOf.js'
import { createLookUps } from './lookUps.js'
import { readHeld, storeCopy } from './storeCopy.js'
import { storeNew } from './storeNew.js'
import { statedIn, withDefaults } from './tidyPost.js'

// A copy is answered with the whole stored record, so a small batch could ask for 500 signatures back.
// What does not fit is answered 503, and goes through when it is sent again.
const MOST_BYTES_READ_BACK = 2 * 1024 * 1024
const READ_BACK_AT_ONCE = 20

const answer = (status, outcome) => outcome instanceof Refusal ? outcome : { status, body: outcome }

async function prepare (upload, lookUp) {
  const { kind, body, session } = upload
  const stated = statedIn(kind, body)
  const record = withDefaults(kind, kind.complete?.(stated) ?? stated, session)
  return { upload, kind, session, lookUp, stated, record, subject: await kind.subjectOf(record, lookUp) }
}

async function storeCopies (db, kind, posts, pass) {
  const held = await readHeld(db, kind, posts.map(({ record }) => record.id))

  for (const post of posts.filter(({ record }) => held.has(record.id))) {
    const outcome = await refusalOr(storeCopy(db, post, held.get(post.record.id)))
    if (!(outcome instanceof Refusal)) held.set(outcome.id, outcome)
    pass.results.set(post.upload, answer(200, outcome))
    pass.bytesReadBack += Math.max(0, JSON.stringify(outcome).length - JSON.stringify(post.stated).length)
  }
}

/** Stores uploads of one kind, and puts the answer to each in `pass.results`. */
export async function storeTogether (db, kind, uploads, pass) {
  const { results } = pass
  const lookUp = createLookUps(db)
  const prepared = await Promise.all(uploads.map((upload) => refusalOr(prepare(upload, lookUp))))
  for (const [index, outcome] of prepared.entries()) {
    if (outcome instanceof Refusal) results.set(uploads[index], outcome)
  }

  const posts = prepared.filter((outcome) => !(outcome instanceof Refusal))
  const outcomes = await storeNew(db, kind, posts)
  posts.forEach((post, index) => results.set(post.upload, answer(201, outcomes[index])))

  // What could not be a new record may still be a good copy of a stored one, such as a sign-out at another gate.
  const notNew = posts.filter((post, index) => outcomes[index] === null || outcomes[index] instanceof Refusal)
  for (const copies of slicesOf(notNew, READ_BACK_AT_ONCE)) {
    if (pass.bytesReadBack < MOST_BYTES_READ_BACK) await storeCopies(db, kind, copies, pass)
    else for (const { upload } of copies) results.set(upload, busy())
  }
}
