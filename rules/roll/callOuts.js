import { groupBy } from '../groupBy.js'

// `ownStartedAt` is the start that a call-out's own handset gave it. Its `startedAt` moves earlier when others merge in.
const startOf = (callOut) => callOut.ownStartedAt ?? callOut.startedAt
const endOf = (callOut) => callOut.clearedAt ?? callOut.cancelledAt

const timeOrLast = (instant) => instant ? Date.parse(instant) : Number.MAX_SAFE_INTEGER
const by = (instantOf) => (a, b) => timeOrLast(instantOf(a)) - timeOrLast(instantOf(b))
const earliest = (callOuts, instantOf) => [...callOuts].sort(by(instantOf))[0]
const isBefore = (instant, other) => Date.parse(instant) < Date.parse(other)

function withEnding (callOut, all) {
  // With a clock in doubt nobody knows which came first, and a roll that stays open is the safe mistake.
  if (callOut.state !== 'open' || callOut.timeInDoubt) return callOut
  const ended = earliest(all.filter((other) => !other.timeInDoubt && isBefore(startOf(callOut), endOf(other))), endOf)
  if (!ended) return callOut

  const { state, clearedAt, clearedBy, silentHandsets, cancelledAt, cancelledBy } = ended
  return { ...callOut, state, clearedAt, clearedBy, silentHandsets, cancelledAt, cancelledBy }
}

function withReopening (callOut, all) {
  if (!keepsTunnelClosed(callOut)) return callOut
  const isSameOrLaterClear = (other) =>
    other.clearedAt === callOut.clearedAt ||
    (isBefore(callOut.clearedAt, other.clearedAt) && !callOut.timeInDoubt && !other.timeInDoubt)

  const reopened = earliest(all.filter((other) => other.reopenedAt && isSameOrLaterClear(other)), endOf)
  return reopened ? { ...callOut, reopenedAt: reopened.reopenedAt, reopenedBy: reopened.reopenedBy } : callOut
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
 * Makes one tunnel's call-outs agree. A clear or a cancellation ends those that were started before it. Those that
 * are open together, or ended together, merge into the first that reached the server, which takes the earliest start.
 */
export function mergeCallOuts (callOuts) {
  const settled = callOuts.map((callOut) => withReopening(withEnding(callOut, callOuts), callOuts))
  return [...groupBy(settled, (callOut) => `${callOut.state} ${endOf(callOut) ?? ''}`).values()].flatMap(asOne)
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
