// A movement is what one record says about one person going into or coming out of a tunnel.
// Turning every kind of record into this one shape keeps the roll's rule short.

export const MOVEMENT_ROUTES = ['punches', 'sightings', 'roll-entries']

/** The route, on a handset only, of an entry that was scanned from another handset. */
export const HANDED_OVER = 'handed-over'

const PUNCH_IN_REASONS = { accepted: 'clockedIn', rejected: 'outsideFence', noFix: 'noFix' }
const SIGHTING_IN_REASONS = ['notRecognised', 'visitor', 'addedAtRoll', 'alreadyClocked']

/** Visitors are known by their visit, everyone else by their employee id. */
export const personIdOf = (record) => record.visitId ?? record.employeeId

/** When a punch, sighting or roll entry is dated. */
export const timeOfRecord = (record) => Date.parse(record.at ?? record.outAt ?? record.receivedAt)

function movement (record, particulars) {
  const at = particulars.at ?? record.at
  return {
    id: record.id,
    employeeId: record.employeeId,
    visitId: record.visitId,
    at,
    time: Date.parse(at),
    receivedAt: record.receivedAt,
    timeInDoubt: record.timeInDoubt,
    handsetId: Number.isInteger(record.sequence) ? record.handsetId : null,
    sequence: record.sequence ?? 0,
    closes: record.closes ?? [],
    isMadeWithoutRights: Boolean(record.flags?.includes('madeWithoutRights')),
    direction: record.direction,
    recordedBy: record.capturedBy,
    isPunch: false,
    isAcceptedPunch: false,
    ...particulars
  }
}

function reasonOfSighting ({ direction, reason }) {
  if (direction === 'out') return 'seenComingOut'
  return SIGHTING_IN_REASONS.includes(reason) ? reason : 'seenGoingIn'
}

const READERS = {
  // The punch that a mark-out writes is for the timesheet. Its roll entry speaks for it here.
  punches: (punch) => !punch.rollEntryId && movement(punch, {
    isPunch: true,
    isAcceptedPunch: punch.geoStatus === 'accepted',
    // Its handset had nobody of that name on the roll, and offered to switch to In.
    wasWarned: Boolean(punch.withoutOpenIn) && punch.closes?.length === 0,
    reason: punch.direction === 'in' ? PUNCH_IN_REASONS[punch.geoStatus] : 'clockedOut'
  }),

  sightings: (sighting) => movement(sighting, { reason: reasonOfSighting(sighting) }),

  'roll-entries': (entry) => entry.outAt && !entry.undoneAt && movement(entry, {
    at: entry.outAt,
    direction: 'out',
    reason: entry.method === 'face' ? 'markedOutByFace' : 'markedOutByTap',
    recordedBy: entry.markedBy,
    callOutId: entry.callOutId
  }),

  // A visit's handset and sequence belong to its sign-in, so they say nothing of when it was signed out.
  visits: (visit) => visit.outAt && movement(visit, {
    employeeId: undefined,
    visitId: visit.id,
    at: visit.outAt,
    receivedAt: visit.outReceivedAt,
    handsetId: null,
    direction: 'out',
    reason: 'signedOutAtGate',
    recordedBy: visit.signedOutBy
  }),

  [HANDED_OVER]: (entry) => movement(entry, {
    direction: 'in',
    reason: entry.reason,
    isAcceptedPunch: entry.reason === 'clockedIn',
    isHandedOver: true
  })
}

// A scanned entry only stands in for its record until that arrives.
function withoutSpentScans (items) {
  if (!items.some(({ route }) => route === HANDED_OVER)) return items
  const heldIds = new Set(items.filter(({ route, record }) => mayBeAnEntry(route, record)).map(({ record }) => record.id))
  return items.filter(({ route, record }) => route !== HANDED_OVER || !heldIds.has(record.id))
}

/** The movements in one tunnel among `items`, each a { route, record }, with its visitors' sign-outs at the gate. */
export function movementsIn (tunnelId, items) {
  const inTunnel = items.filter(({ route, record }) => record.tunnelId === tunnelId && route in READERS)
  const visitIds = new Set(inTunnel.map(({ record }) => record.visitId))
  const visits = items.filter(({ route, record }) => route === 'visits' && visitIds.has(record.id))

  return [...withoutSpentScans(inTunnel), ...visits].map(({ route, record }) => READERS[route](record)).filter(Boolean)
}

/** Whether a record could put a name on someone's roll. Any Out punch could, for it may turn out suspect. */
export function mayBeAnEntry (route, record) {
  if (route === 'punches') return !record.rollEntryId
  if (route === 'sightings') return record.direction === 'in'
  return route === 'roll-entries' && Boolean(record.undoneAt)
}
