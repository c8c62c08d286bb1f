import { MINUTE, SECOND, toInstant } from '@adit/rules'

/** A call-out at the end of a shift: `lastOut` are marked out on the roll, and the tunnel is cleared and reopened. */
export function blastAt (time, portal, lastOut) {
  const started = portal.act('call-outs', time, { startedAt: toInstant(time), state: 'open' })

  const markOuts = lastOut.flatMap((person, index) => {
    const outTime = time + 11 * MINUTE + index * 47 * SECOND
    const method = index % 3 === 2 ? 'manual' : 'face'
    const entry = portal.act('roll-entries', outTime, {
      callOutId: started.record.id, employeeId: person.id, outAt: toInstant(outTime), method
    })
    const particulars = { rollEntryId: entry.record.id, ...(method === 'manual' && { matchScore: null }) }
    return [entry, portal.punch(person, 'out', outTime, particulars)]
  })

  const clearTime = time + 18 * MINUTE
  const cleared = portal.act('call-outs', clearTime, {
    ...started.record, state: 'cleared', clearedAt: toInstant(clearTime), silentHandsets: []
  })

  const reopenTime = time + 43 * MINUTE
  const reopened = portal.act('call-outs', reopenTime, { ...cleared.record, reopenedAt: toInstant(reopenTime) })

  return [started, ...markOuts, cleared, reopened]
}
