// A record is made once, and a later post of the same id can only add one of the acts listed here.
// That is why copies may arrive twice, late or in any order and still give the same record.

import { withoutBorrowedEnding } from './roll/callOuts.js'

const POSITION = ['lat', 'lng', 'accuracyM', 'usedMouthFix', 'mocked']
const ORDERING = ['handsetId', 'sequence', 'closes']

/** An act that happens once at most. `by` and `at` name the fields that say who did it and when. */
function once (name, { by, at, also = [], isDone = (record) => Boolean(record[at]), firstStands = false }) {
  const isNew = (held, posted) => isDone(posted) && !isDone(held)
  return { name, by, at, fields: [by, at, ...also], isDone, isNew, firstStands }
}

const inState = (state) => (callOut) => callOut.state === state

const RECORDS = {
  punches: {
    make: { by: 'capturedBy', at: 'at' },
    stated: ['employeeId', 'tunnelId', 'direction', 'matchScore', 'withoutOpenIn', 'rollEntryId', ...POSITION, ...ORDERING],
    later: []
  },
  sightings: {
    make: { by: 'capturedBy', at: 'at' },
    stated: ['employeeId', 'visitId', 'name', 'tunnelId', 'direction', 'reason', ...ORDERING],
    later: []
  },
  'roll-entries': {
    make: { by: 'markedBy', at: 'outAt' },
    stated: ['callOutId', 'employeeId', 'visitId', 'method', 'closes'],
    later: [once('undo', { by: 'undoneBy', at: 'undoneAt', firstStands: true })]
  },
  'call-outs': {
    make: { by: 'startedBy', at: 'ownStartedAt' },
    stated: ['tunnelId'],
    later: [
      {
        ...once('clear', {
          by: 'clearedBy', at: 'clearedAt', also: ['state', 'silentHandsets'], isDone: inState('cleared')
        }),
        needs: inState('open')
      },
      {
        ...once('cancel', { by: 'cancelledBy', at: 'cancelledAt', also: ['state'], isDone: inState('cancelled') }),
        needs: inState('open')
      },
      { ...once('reopen', { by: 'reopenedBy', at: 'reopenedAt', firstStands: true }), needs: inState('cleared') }
    ]
  },
  visits: {
    make: { by: 'signedInBy', at: 'inAt' },
    stated: ['siteId', 'kind', 'employeeId', 'name', 'company', 'vehicle', 'signatureSvg', 'hostId'],
    later: [
      {
        name: 'extend',
        by: 'extendedBy',
        fields: ['extendedBy', 'expectedOutAt'],
        isDone: (visit) => Boolean(visit.extendedBy),
        isNew: (held, posted) => Date.parse(posted.expectedOutAt) > Date.parse(held.expectedOutAt),
        firstStands: true
      },
      once('signOut', { by: 'signedOutBy', at: 'outAt', also: ['closes'], firstStands: true })
    ]
  },
  'leave-requests': {
    make: { by: 'filedBy' },
    stated: ['employeeId', 'type', 'startDate', 'endDate', 'reason'],
    later: [{
      ...once('withdraw', {
        by: 'withdrawnBy', at: 'withdrawnAt', also: ['status'], isDone: (request) => request.status === 'withdrawn'
      }),
      needs: (request) => request.status === 'pending'
    }]
  },
  'face-templates': {
    make: { by: 'enrolledBy', at: 'enrolledAt' },
    stated: ['employeeId', 'version', 'modelId', 'consentAt', 'vector'],
    later: []
  },
  alarms: {
    make: {},
    stated: [],
    later: [once('acknowledge', { by: 'acknowledgedBy', at: 'acknowledgedAt', firstStands: true })]
  }
}

export const laterActsOf = (route) => RECORDS[route].later

/** Every act that a record tells of, its making first. */
export const actsIn = (route, record) =>
  [{ name: 'make', ...RECORDS[route].make }, ...laterActsOf(route).filter((act) => act.isDone(record))]

/**
 * Adds to the `held` record what is new in a `posted` copy of it.
 * `acts` were applied. `blocked` came too late, as a withdrawal does after a decision.
 */
export function applyPost (route, held, posted) {
  const record = { ...withoutBorrowedEnding(held, posted) }
  const acts = []
  const blocked = []

  for (const act of laterActsOf(route)) {
    if (!act.isNew(record, posted)) continue
    if (act.needs && !act.needs(record)) {
      blocked.push(act)
    } else {
      for (const field of act.fields) record[field] = posted[field]
      acts.push(act)
    }
  }
  if (posted.timeInDoubt) record.timeInDoubt = true

  return { record, acts, blocked }
}

/** The fields in which a posted copy denies what the held record says. A field left empty denies nothing. */
export function contradictedFields (route, held, posted) {
  const { make, stated, later } = RECORDS[route]
  const copies = [withoutBorrowedEnding(held, posted), posted]
  const doneInBoth = later.filter((act) => !act.firstStands && copies.every(act.isDone))

  return [...stated, ...[make, ...doneInBoth].flatMap((act) => [act.by, act.at])]
    .filter((field) => posted[field] != null && JSON.stringify(posted[field]) !== JSON.stringify(held[field]))
}
