// The simulation's own record of where each person really is, and of which records have reached which handset.
// It imports nothing from the app or its rules.
//
// A crossing   is one real passing of the portal: { direction, notes, misTaps }
// A note       is what a handset was told about it: { says: 'in' or 'out', isPunch, wasWarned, id, madeOn, time }

const MINUTE = 60_000

// Each of two clocks may be 30 s out unnoticed.
const UNNOTICED_DRIFT_MS = MINUTE

const undoIdOf = (rollEntryId) => `undo of ${rollEntryId}`
const saysIn = (note) => note.says === 'in'
const isOutPunch = (note) => note?.says === 'out' && note.isPunch

const isRecordedOnce = ({ direction, notes: [first, ...later] }) =>
  (first?.says === direction || isOutPunch(first)) && !later.some(isOutPunch)

/** People do clock Out twice in 2 minutes, or up to 30 minutes after someone saw them come out. */
function passesForSameExit (note, last) {
  const usualMs = last.isPunch || note.wasWarned ? 2 * MINUTE : 30 * MINUTE
  return isOutPunch(note) && note.time - last.time <= usualMs + UNNOTICED_DRIFT_MS
}

/** Whether each crossing has its note, and each Out punch can only be read as a crossing of its own. */
function isUnbroken (trail) {
  const outs = trail.flatMap(({ notes }) => notes).filter((note) => !saysIn(note))
  return trail.every(isRecordedOnce) && !outs.slice(1).some((note, index) => passesForSameExit(note, outs[index]))
}

/** Each set of notes that would show that someone who is inside went in, with the mis-taps that could hide it. */
function signsOf (crossings) {
  const { notes, misTaps } = crossings.at(-1)
  const signs = notes.filter(saysIn).map((note) => ({ notes: [note], misTaps }))

  // An Out punch made on the way in looks like any other, except beside the crossings since the last that said In.
  const trail = crossings.slice(Math.max(0, crossings.slice(0, -1).findLastIndex((each) => each.notes.some(saysIn))))
  if (isOutPunch(notes[0]) && isUnbroken(trail)) {
    signs.push({ notes: trail.flatMap((each) => each.notes), misTaps: trail.flatMap((each) => each.misTaps) })
  }
  return signs
}

const isShownBy = (isKnown) => ({ notes, misTaps }) =>
  notes.every(isKnown) && misTaps.every((misTap) => !isKnown(misTap) || (misTap.undo && isKnown(misTap.undo)))

function whyNoEvidence ({ notes }, signs) {
  if (signs.length > 0) return 'misTapped'
  return notes.length > 0 ? 'readsAsAnExit' : 'neverRecorded'
}

export function createOracle (now) {
  const crossingsByPerson = new Map()
  const deliveries = new Set()

  const crossingsOf = (person) => crossingsByPerson.get(person) ?? []
  const deliver = (handset, id) => deliveries.add(`${id} to ${handset.name}`)

  return {
    isInside: (person) => crossingsOf(person).at(-1)?.direction === 'in',

    crossed (person, direction) {
      crossingsByPerson.set(person, [...crossingsOf(person), { direction, notes: [], misTaps: [] }])
    },
    noted (person, note) {
      crossingsOf(person).at(-1).notes.push({ ...note, time: now() })
    },

    /** Someone who is inside was marked out. Answers with the function to call when that is undone. */
    misTapped (person, { id, madeOn }) {
      const misTap = { id, madeOn }
      crossingsOf(person).at(-1).misTaps.push(misTap)
      return () => { misTap.undo = { id: undoIdOf(id), madeOn, time: now() } }
    },

    downloaded (handset, record) {
      deliver(handset, record.id)
      if (record.undoneAt) deliver(handset, undoIdOf(record.id))
    },
    scanned (handset, entry) {
      deliver(handset, entry.reason === 'markOutUndone' ? undoIdOf(entry.id) : entry.id)
    },

    /** For someone inside, the `evidence` is 'held' here, or 'elsewhere' in the `missing` notes, or says why not. */
    evidenceOf (person, handset) {
      const signs = signsOf(crossingsOf(person))
      const isHeld = ({ id, madeOn }) => madeOn === handset || deliveries.has(`${id} to ${handset.name}`)
      if (signs.some(isShownBy(isHeld))) return { evidence: 'held' }

      const sign = signs.find(isShownBy(() => true))
      if (!sign) return { evidence: whyNoEvidence(crossingsOf(person).at(-1), signs) }
      const needed = [...sign.notes, ...sign.misTaps.filter(isHeld).map(({ undo }) => undo)]
      return { evidence: 'elsewhere', missing: needed.filter((note) => !isHeld(note)) }
    },

    crossingsOf
  }
}
