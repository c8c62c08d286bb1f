import { groupBy } from '../groupBy.js'
import { byText } from './order.js'

const NOT_ENDED = {
  state: 'open', clearedAt: null, clearedBy: null, silentHandsets: null, cancelledAt: null, cancelledBy: null
}

// `ownStartedAt` is the start that a call-out's own handset gave it. Its `startedAt` moves earlier when others merge in.
const startOf = (callOut) => callOut.ownStartedAt ?? callOut.startedAt
const endOf = (callOut) => callOut.clearedAt ?? callOut.cancelledAt
const endingOf = (callOut) => `${callOut.state} ${endOf(callOut) ?? ''}`

const timeOrLast = (instant) => instant ? Date.parse(instant) : Number.MAX_SAFE_INTEGER
const by = (instantOf) => (a, b) => timeOrLast(instantOf(a)) - timeOrLast(instantOf(b))
const earliest = (callOuts, instantOf) => [...callOuts].sort(by(instantOf))[0]
const isBefore = (instant, other) => Date.parse(instant) < Date.parse(other)

// With a clock in doubt nobody knows which came first. A roll left open, or a tunnel left closed, is the safe mistake.
const isSureOfTime = (callOut) => !callOut.timeInDoubt

function withEnding (callOut, all) {
  if (callOut.state !== 'open' || !isSureOfTime(callOut)) return callOut
  const ended = earliest(all.filter((other) => isSureOfTime(other) && isBefore(startOf(callOut), endOf(other))), endOf)
  if (!ended) return callOut

  const ending = Object.fromEntries(Object.keys(NOT_ENDED).map((field) => [field, ended[field]]))
  return { ...callOut, ...ending, endedWith: ended.endedWith ?? ended.id }
}

/** An ending that a call-out took from another gives way to its own, for a clear made offline is a fact. */
export function withoutBorrowedEnding (held, posted) {
  const bringsOwnEnding = held.endedWith && endOf(posted) && endingOf(posted) !== endingOf(held)
  if (!bringsOwnEnding) return held
  return { ...held, ...NOT_ENDED, endedWith: null, reopenedAt: null, reopenedBy: null, contested: false }
}

function withReopening (group, groups) {
  const isSure = (callOuts) => callOuts.every(isSureOfTime)
  const own = group.filter((callOut) => callOut.reopenedAt)
  const later = groups.filter(isSure).flat().filter((other) => isBefore(group[0].clearedAt, other.reopenedAt))

  const reopened = earliest(own.length === 0 && isSure(group) ? later : own, (callOut) => callOut.reopenedAt)
  if (!reopened) return group
  const { reopenedAt, reopenedBy } = reopened
  return group.map((callOut) => keepsTunnelClosed(callOut) ? { ...callOut, reopenedAt, reopenedBy } : callOut)
}

function asOne (group) {
  const [first, ...others] = [...group].sort(by(startOf)).sort(by((callOut) => callOut.receivedAt))
  const contested = group.some((callOut) => callOut.contested)
  const placed = (callOut, startedAt, mergedInto) =>
    ({ ...callOut, ownStartedAt: startOf(callOut), startedAt, mergedInto, contested })

  return [
    placed(first, startOf(earliest(group, startOf)), null),
    ...others.map((callOut) => placed(callOut, startOf(callOut), first.id))
  ]
}

/**
 * Makes one tunnel's call-outs agree. A clear or a cancellation ends those that were started before it, and a reopening
 * lifts the clears made before it. Those that are open together, or ended together, merge into the first that reached
 * the server, which takes the earliest start.
 */
export function mergeCallOuts (callOuts) {
  // Ties are settled by id, so that every handset settles them alike.
  const all = [...callOuts].sort((a, b) => byText(a.id, b.id))
  const groups = [...groupBy(all.map((callOut) => withEnding(callOut, all)), endingOf).values()]
  return groups.flatMap((group) => asOne(withReopening(group, groups)))
}

/** The one call-out that `id` means among merged call-outs, with every id that means it as `ids`. */
export function findCallOut (merged, id) {
  const mainId = merged.find((callOut) => callOut.id === id)?.mergedInto ?? id
  const main = merged.find((callOut) => callOut.id === mainId)
  const ids = merged.filter((callOut) => callOut === main || callOut.mergedInto === mainId).map((callOut) => callOut.id)
  return main && { ...main, ids }
}

export const keepsTunnelClosed = (callOut) => callOut.state === 'cleared' && !callOut.reopenedAt

/** When a call-out's roll stopped following the tunnel: at its cancellation or reopening. Infinity until then. */
export const rollEndTime = ({ reopenedAt, cancelledAt }) => Date.parse(reopenedAt ?? cancelledAt) || Infinity
