import { enteredWhileClosed, insideAtClear, mayClockAt, personIdOf, rollEndTime } from '@adit/rules'

import { insertInto, lock, sql } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { fields, instant, listOf, oneOf, uuid } from '../http/schemas.js'
import { defineKind } from '../records/defineKind.js'
import { tunnelLockKey } from './callOuts.js'
import { narrowingOf, readMovements } from './movements.js'
import { namedRow, withNames } from './names.js'

/** Only the server raises an alarm. A handset posts one to acknowledge it. */
export const alarms = defineKind({
  route: 'alarms',
  table: 'alarms',
  summary: 'Acknowledges an alarm.',
  required: { acknowledgedAt: instant },
  optional: { acknowledgedBy: uuid },
  storedSchema: fields(
    {
      id: uuid,
      callOutId: uuid,
      tunnelId: uuid,
      kind: oneOf('contested', 'enteredClosed'),
      people: listOf(namedRow),
      raisedAt: instant
    },
    { acknowledgedAt: instant, acknowledgedBy: uuid }
  ),

  subjectOf: async ({ id }, lookUp) => ({ tunnel: await lookUp.tunnel((await lookUp.alarm(id)).tunnelId) }),
  mayDo: (account, { tunnel }) => mayClockAt(account, tunnel.siteId),
  rightsNeeded: 'Only a supervisor or superintendent of this site can acknowledge its alarms.',

  admit () {
    throw new Refusal(422, 'unknown', 'Only the server raises an alarm.')
  }
})

// SQL. One alarm is enough when a whole crew walks in. But a suspect Out may be a real Out, so it does not use that one up.
export const IS_FOR_THE_FIRST_IN = sql`(kind = 'enteredClosed' and people @? '$[*] ? (@.reason != "suspectOut")')`

const readRaised = (db, callOut) => db.rows(sql`
  select kind, people, ${IS_FOR_THE_FIRST_IN} as is_for_the_first_in from alarms
  where call_out_id in (select id from call_outs where id = ${callOut.id} or merged_into = ${callOut.id})`)

const rowsIn = (raised, kind) => raised.filter((alarm) => alarm.kind === kind).flatMap(({ people }) => people)

async function raise (tx, callOut, kind, rows) {
  if (rows.length === 0) return
  const alarm = { callOutId: callOut.id, tunnelId: callOut.tunnelId, kind, people: await withNames(tx, rows) }
  await tx.row(insertInto('alarms', Object.keys(alarm), [alarm]))
}

async function checkClear (db, callOut, items) {
  const inside = insideAtClear(callOut, items)
  const entered = enteredWhileClosed(callOut, items)
  if (inside.length === 0 && entered.length === 0) return

  await db.transaction(async (tx) => {
    await lock(tx, tunnelLockKey(callOut.tunnelId))
    const raised = await readRaised(tx, callOut)

    // A new name gets an alarm of its own. Added to an earlier one, it could be acknowledged by someone who never saw it.
    const named = new Set(rowsIn(raised, 'contested').map(personIdOf))
    await raise(tx, callOut, 'contested', inside.filter((row) => !named.has(personIdOf(row))))

    if (!raised.some((alarm) => alarm.isForTheFirstIn)) {
      const told = new Set(rowsIn(raised, 'enteredClosed').map(({ recordId }) => recordId))
      await raise(tx, callOut, 'enteredClosed', entered.filter(({ recordId }) => !told.has(recordId)))
    }

    if (inside.length > 0) {
      await tx.row(sql`update call_outs set contested = true where ${callOut.id} in (id, merged_into) and not contested`)
    }
  })
}

/** Contests one tunnel's `clears`, and raises what alarms are due, for `personIds` or for everyone. Twice adds nothing. */
export async function checkClears (db, clears, personIds) {
  if (clears.length === 0) return
  const [since] = clears.map(({ clearedAt }) => clearedAt).sort()
  const until = Math.max(...clears.map(rollEndTime))
  const itemsBetween = narrowingOf(await readMovements(db, { tunnelId: clears[0].tunnelId, since, until, personIds }))

  for (const clear of clears) await checkClear(db, clear, itemsBetween(Date.parse(clear.clearedAt), rollEndTime(clear)))
}
