import { isDeepStrictEqual } from 'node:util'
import { answersFor, mayClockAt, mergeCallOuts } from '@adit/rules'

import { columns, sql, updateRow } from '../database/index.js'
import { malformed } from '../http/Refusal.js'
import { boolean, instant, listOf, oneOf, orNull, text, uuid } from '../http/schemas.js'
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

// It may have ended hours ago, so it ends only the call-outs that had already merged with it.
const hasUndatedEnding = ({ state, clearedAt, cancelledAt }) => state !== 'open' && !clearedAt && !cancelledAt

// A reopening that is dated ahead would also lift the next clear.
const reopenedByNow = (callOut, { session: { now } }) => callOut.reopenedAt > now ? { ...callOut, reopenedAt: now } : callOut

export const callOuts = defineKind({
  route: 'call-outs',
  table: 'call_outs',
  summary: 'Starts, clears or cancels a call-out, or reopens its tunnel.',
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
  derived: { mergedInto: orNull(uuid), endedWith: orNull(uuid), contested: boolean },

  subjectOf: async ({ tunnelId, startedAt }, lookUp) => ({
    tunnel: await lookUp.tunnel(tunnelId),
    ...await lookUp.db.row(sql`
      select bool_or(own_started_at = ${startedAt}) as is_known_start, max(received_at) + interval '1 ms' as after_all_others
      from call_outs where tunnel_id = ${tunnelId}`)
  }),
  mayRead: (account, { tunnel }) => mayClockAt(account, tunnel.siteId),
  mayDo: (account, { tunnel }) => answersFor(account, tunnel),
  rightsNeeded: 'Only the superintendent of this tunnel can start, clear or cancel its call-out, or reopen it.',
  explainTooLate: (callOut) => `The call-out is ${callOut.state}, so that cannot be done.`,

  complete: (callOut) => ({ ...callOut, ownStartedAt: callOut.ownStartedAt ?? callOut.startedAt }),

  // A copy may carry its own start, or that of a call-out with which it was merged.
  claimsOf: (stated, held, { isKnownStart }) => isKnownStart ? stated : callOuts.complete(stated),

  admit (callOut, post) {
    if (callOut.reopenedAt && callOut.state !== 'cleared') throw malformed('Only a cleared tunnel can be reopened.')

    const { afterAllOthers } = post.subject
    return {
      ...reopenedByNow(callOut, post),
      timeInDoubt: callOut.timeInDoubt || hasUndatedEnding(post.stated),
      // The first to be stored stays the one that the others merge into, however their requests raced.
      receivedAt: afterAllOthers > callOut.receivedAt ? afterAllOthers : callOut.receivedAt,
      mergedInto: null,
      endedWith: null,
      contested: false
    }
  },

  amend: reopenedByNow,

  lockKeyOf: (callOut) => tunnelLockKey(callOut.tunnelId),

  async afterWrite (tx, { id, tunnelId, startedAt, reopenedAt, cancelledAt }, posted) {
    const since = sql`least(${startedAt}::timestamptz, ${reopenedAt ?? cancelledAt})`
    const held = await readCallOuts(tx, sql`tunnel_id = ${tunnelId} and ${ranPast(since)}`)

    for (const merged of mergeCallOuts(held)) {
      if (hasUndatedEnding(posted) && [merged.id, merged.endedWith].includes(id)) merged.timeInDoubt = true
      const isUnchanged = isDeepStrictEqual(merged, held.find((callOut) => callOut.id === merged.id))
      if (!isUnchanged) await tx.row(updateRow('call_outs', callOuts.storedFields, merged))
    }
  }
})
