import { insertInto, sql } from '../../database/index.js'
import { bearsOn } from '../../timesheets/readTimesheets.js'
import { conflict, found } from '../errors.js'

export const readCorrections = (db, scope, person) => db.rows(sql`
  select *, (select name from administrators where id = author_id) as author_name,
    exists (select from standing_corrections where id = corrections.id) as is_standing
  from corrections where ${bearsOn(scope, [person.id])} order by made_at`)

export const readCorrection = async (db, { id, employeeId }) => found(await db.row(sql`
  select * from corrections where id = ${id} and employee_id = ${employeeId} and kind <> 'takeBack'`))

const isStanding = async (tx, employeeId, condition) =>
  Boolean(await tx.row(sql`select from standing_corrections where employee_id = ${employeeId} and ${condition}`))

function store (tx, { employeeId, tunnelId, direction, at }, particulars) {
  const correction = { employeeId, tunnelId, direction, at, ...particulars }
  return tx.row(insertInto('corrections', Object.keys(correction), [correction]))
}

// Each of these takes `why`, which is { authorId, reason }. formPage runs one at a time, so its check still holds
// when it stores.

export async function addClocking (tx, clocking, why) {
  const { employeeId, direction, at } = clocking
  if (await isStanding(tx, employeeId, sql`kind = 'add' and direction = ${direction} and at = ${at}`)) {
    throw conflict('That has been added already, so it was not added again.')
  }
  await store(tx, clocking, { kind: 'add', ...why })
}

/** `kind` is 'count' or 'setAside', and `record` is a punch or a sighting. */
export async function ruleOn (tx, record, kind, why) {
  if (record.isUndone) throw conflict('This mark-out was undone, so its punch is void. Add an Out if one is missing.')
  if (await isStanding(tx, record.employeeId, sql`record_id = ${record.id}`)) {
    throw conflict('This has been corrected already, so nothing was changed. Take that correction back first.')
  }
  await store(tx, record, { kind, recordId: record.id, ...why })
}

export async function takeBack (tx, correction, why) {
  if (!await isStanding(tx, correction.employeeId, sql`id = ${correction.id}`)) {
    throw conflict('This correction has been taken back already.')
  }
  await store(tx, correction, { kind: 'takeBack', takesBack: correction.id, ...why })
}
