import { Readable } from 'node:stream'

import { empty, raw, sql } from '../database/index.js'
import { MOMENT, writeCursor } from './cursor.js'
import { SOURCES } from './sources.js'

const withoutBrackets = (value) => JSON.stringify(value).slice(1, -1)

async function * writeRows (db, session, { table, select, isSeen, pageSize }) {
  const limit = pageSize / 5
  let after = null
  do {
    const rows = await db.rows(sql`
      select ${select(session)} from ${raw(table)}
      where ${isSeen(session)} ${after ? sql`and id > ${after}` : empty} order by id limit ${limit}`)
    if (rows.length > 0) yield `${after ? ',' : ''}${withoutBrackets(rows)}`
    after = rows[limit - 1]?.id
  } while (after)
}

async function * writeAnswer (db, answer, leaveTypes) {
  const { account } = answer
  yield `{${withoutBrackets(answer)},"pack":{${withoutBrackets({ leaveTypes })}`

  for (const source of SOURCES.filter(({ packName }) => packName)) {
    yield `,"${source.packName}":[`
    if (source.isFor(account)) yield * writeRows(db, { account }, source)
    yield ']'
  }
  yield '}}'
}

/**
 * A stream of JSON: `signedIn`, the reference pack, and a cursor from which the feed sends the rest and not the pack again.
 * A large site's pack is over 10 MB and a whole shift signs in at once, so it is never held whole.
 */
export async function withPack (db, signedIn) {
  const moment = await db.row(sql`
    select ${MOMENT}, array(select name from leave_types where active order by name) as leave_types`)
  const { epoch, serverTime, snapshot, leaveTypes } = moment
  const cursor = writeCursor({ packFrom: snapshot }, signedIn.account, moment)

  return Readable.from(writeAnswer(db, { ...signedIn, cursor, epoch, serverTime }, leaveTypes), { objectMode: false })
}
