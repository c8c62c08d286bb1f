import { raw, sql } from '../database/index.js'
import { MOMENT, writeCursor } from './cursor.js'
import { SOURCES } from './sources.js'

/** The reference pack, with a cursor from which the feed sends the rest and not the pack again. */
export async function readPack (db, account) {
  const moment = await db.row(sql`select ${MOMENT}, array(select name from leave_types where active order by name) as leave_types`)
  const pack = { leaveTypes: moment.leaveTypes }

  for (const { packName, table, select, isFor, isSeen } of SOURCES.filter((source) => source.packName)) {
    pack[packName] = isFor(account)
      ? await db.rows(sql`select ${select({ account })} from ${raw(table)} where ${isSeen({ account })}`)
      : []
  }

  const { epoch, serverTime, snapshot } = moment
  return { pack, cursor: writeCursor({ packFrom: snapshot }, account, moment), epoch, serverTime }
}
