import { isDeepStrictEqual } from 'node:util'
import { answersFor, mayClockAt, mergeCallOuts } from '@adit/rules'

import { columns, sql, updateRow } from '../database/index.js'
import { malformed } from '../http/Refusal.js'
import { instant, listOf, oneOf, text, uuid } from '../http/schemas.js'
import { defineKind } from '../records/defineKind.js'

const scalar = { ...text(), type: ['string', 'number', 'boolean', 'null'] }

const silentHandset = {
  ...text(),
  description: 'What the confirmation showed: { id, name, lastUserName, lastHeardAt, pending }',
  type: ['object', 'string'],
  maxProperties: 12,
  propertyNames: text(40),
  additionalProperties: scalar
}

export const tunnelLockKey = (tunnelId) => `tunnel ${tunnelId}`

/** SQL: the call-out is open, keeps its tunnel closed, or was cancelled or reopened after `since`. */
export const ranPast = (since) => sql`coalesce(reopened_at, cancelled_at, 'infinity') >= ${since}`

export const readCallOuts = (db, condition) =>
  db.rows(sql`select ${columns(callOuts.storedFields)} from call_outs where ${condition} order by id`)

export const callOuts = defineKind({
  route: 'call-outs',
  table: 'call_outs',
  required: { tunnelId: uuid, startedAt: instant, state: oneOf('open', 'cleared', 'cancelled') },
  optional: {
    startedBy: uuid,
    ownStartedAt: instant,
    clearedAt: instant,
    clearedBy: uuid,
    silentHandsets: listOf(silentHandset, 1000),
    cancelledAt: instant,
    cancelledBy: uuid,
    reopenedAt: instant,
    reopenedBy: uuid
  },
  derived: ['mergedInto', 'contested'],

  subjectOf: async (callOut, lookUp) => ({ tunnel: await lookUp.tunnel(callOut.tunnelId) }),
  mayRead: (account, { tunnel }) => mayClockAt(account, tunnel.siteId),
  mayDo: (account, { tunnel }) => answersFor(account, tunnel),
  rightsNeeded: 'Only the superintendent of this tunnel can start, clear or cancel its call-out, or reopen it.',
  explainTooLate: (callOut) => `The call-out is ${callOut.state}, so that cannot be done.`,

  complete: (callOut) => ({ ...callOut, ownStartedAt: callOut.ownStartedAt ?? callOut.startedAt }),

  // A copy may carry either start: its own, or the earlier one that it took in a merge.
  claimsOf: (stated, held) => stated.startedAt === held.startedAt ? stated : callOuts.complete(stated),

  admit (callOut) {
    if (callOut.reopenedAt && callOut.state !== 'cleared') throw malformed('Only a cleared tunnel can be reopened.')
    return { ...callOut, mergedInto: null, contested: false }
  },

  lockKeyOf: (callOut) => tunnelLockKey(callOut.tunnelId),

  async afterWrite (tx, { tunnelId, startedAt, reopenedAt, cancelledAt }) {
    const since = sql`least(${startedAt}::timestamptz, ${reopenedAt ?? cancelledAt})`
    const held = await readCallOuts(tx, sql`tunnel_id = ${tunnelId} and ${ranPast(since)}`)

    for (const merged of mergeCallOuts(held)) {
      const isUnchanged = isDeepStrictEqual(merged, held.find(({ id }) => id === merged.id))
      if (!isUnchanged) await tx.row(updateRow('call_outs', callOuts.storedFields, merged))
    }
  }
})
