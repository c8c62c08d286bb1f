// A clocking is one In or Out as the timesheet sees it: a punch, a sighting, or one that an administrator added.

// At the same instant an Out comes before an In, so that an added pair splits a shift in two.
const inOrder = (a, b) =>
  a.time - b.time ||
  (a.sequence ?? 0) - (b.sequence ?? 0) ||
  b.direction.localeCompare(a.direction) ||
  a.id.localeCompare(b.id)

function whyLeftOut ({ source, geoStatus, isUndone }, correction) {
  if (isUndone) return 'undone'
  if (correction) return correction.kind === 'setAside' ? 'setAside' : null
  if (source === 'sighting') return 'sightingOnly'
  return geoStatus === 'accepted' ? null : geoStatus
}

/** The flags that an administrator must see. A repeat is not one: the pairing finds those for itself. */
export function doubtsAbout ({ flags, timeInDoubt }) {
  const doubts = flags?.filter((flag) => flag !== 'repeat') ?? []
  return timeInDoubt ? [...doubts, 'timeInDoubt'] : doubts
}

function clockingOf (record, correction) {
  const { id, source, direction, time, sequence, tunnelId } = record
  const leftOut = whyLeftOut(record, correction)
  return { id, source, direction, time, sequence, tunnelId, correction, leftOut, doubts: doubtsAbout(record) }
}

/**
 * One person's clockings, oldest first. Each of `records` has the `source` 'punch', 'markOut' or 'sighting', and
 * `corrections` are those not taken back. A clocking counts towards hours unless `leftOut` says why not.
 */
export function clockingsOf (records, corrections) {
  const correctionOf = new Map(corrections.map((correction) => [correction.recordId, correction]))
  const additions = corrections.filter(({ kind }) => kind === 'add')

  return [
    ...records.map((record) => clockingOf(record, correctionOf.get(record.id))),
    ...additions.map((addition) => clockingOf({ ...addition, source: 'added' }, addition))
  ].sort(inOrder)
}
