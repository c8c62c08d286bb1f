import { sql } from '../../database/index.js'

const REASONS = {
  clockedIn: 'Clocked in',
  outsideFence: 'In punch rejected by the geofence',
  noFix: 'In punch with no fix',
  notRecognised: 'Went in, face not recognised',
  visitor: 'Visitor taken underground',
  addedAtRoll: 'Added at the roll',
  alreadyClocked: 'Went back in just after an Out',
  seenGoingIn: 'Seen going in',
  suspectOut: 'Out with no In: may have gone in',
  clockedOut: 'Clocked out',
  seenComingOut: 'Seen coming out',
  markedOutByFace: 'Marked out by face',
  markedOutByTap: 'Marked out by hand',
  signedOutAtGate: 'Signed out at the gate'
}

export const howMarkedOut = ({ method }) => method === 'face' ? REASONS.markedOutByFace : REASONS.markedOutByTap

/** A function from each of these account ids to its holder's name. */
export async function readAccountNames (db, accountIds) {
  const accounts = await db.rows(sql`select id, name from account_names where id = any(${[...new Set(accountIds)]})`)
  const names = new Map(accounts.map(({ id, name }) => [id, name]))
  return (id) => names.get(id)
}

/** Rows of a roll, each with `why` it is there and its `recordedByName`. */
export async function inWords (db, rows) {
  if (rows.length === 0) return []
  const nameOf = await readAccountNames(db, rows.map((row) => row.recordedBy))
  return rows.map((row) => ({ ...row, why: REASONS[row.reason], recordedByName: nameOf(row.recordedBy) }))
}
