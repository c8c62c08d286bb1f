import { HANDED_OVER, personIdOf } from '../movements.js'
import { rollOf, standingsIn } from '../roll.js'

export const TUNNEL = 'Tunnel A'

// A person's id is their name, so that a list of ids reads as a roll.
export const ana = { employeeId: 'Ana Ruvo' }
export const ben = { employeeId: 'Ben Okoro' }
export const visitor = { visitId: 'Vera Lund' }

const DAYS = { Mon: '2027-03-01', Tue: '2027-03-02', Wed: '2027-03-03' }

/** '05:50' on Wednesday, or 'Mon 05:50'. */
export function at (when) {
  const [time, day = 'Wed'] = when.split(' ').reverse()
  return new Date(`${DAYS[day]}T${time}Z`).toISOString()
}

export const timeAt = (when) => Date.parse(at(when))

export const callOutAt = (when, particulars) =>
  ({ id: when, ids: [when], tunnelId: TUNNEL, state: 'open', startedAt: at(when), ...particulars })

export const cleared = (when) => ({ state: 'cleared', clearedAt: at(when), clearedBy: 'Thandi' })
export const cancelled = (when) => ({ state: 'cancelled', cancelledAt: at(when), cancelledBy: 'Thandi' })
export const reopened = (when) => ({ reopenedAt: at(when), reopenedBy: 'Thandi' })

export const ON_H2 = { handsetId: 'H2' }
export const NOT_SYNCED = { receivedAt: undefined }
export const having = (...entries) => ({ closes: entries.map(({ record }) => record.id) })

let sequence = 0

/** Made on handset H1 after every record made so far, and on the server at once, unless `fields` say otherwise. */
function item (route, when, fields) {
  sequence++
  const usual = { id: `record ${sequence}`, tunnelId: TUNNEL, handsetId: 'H1', sequence, receivedAt: at(when) }
  return { route, record: { ...usual, ...fields } }
}

const recorder = (route, usual) => (person, when, particulars) =>
  item(route, when, { ...person, at: at(when), capturedBy: 'Sipho', ...usual, ...particulars })

export const punchIn = recorder('punches', { direction: 'in', geoStatus: 'accepted' })
export const punchOut = recorder('punches', { direction: 'out', geoStatus: 'accepted' })
export const seenGoingIn = recorder('sightings', { direction: 'in' })
export const seenComingOut = recorder('sightings', { direction: 'out' })

/** On the superintendent's handset, in the call-out of 14:00. */
export const markOut = (person, when, particulars) => item('roll-entries', when, {
  ...person, callOutId: '14:00', outAt: at(when), method: 'manual', markedBy: 'Thandi', handsetId: 'S', ...particulars
})

export const signOutAtGate = ({ visitId }, when, particulars) =>
  item('visits', when, { id: visitId, tunnelId: undefined, outAt: at(when), outReceivedAt: at(when), ...particulars })

/** What another handset keeps of an entry after scanning it. */
export const scanOf = ({ record: { id, tunnelId, employeeId, visitId, at, undoneAt } }, reason = 'clockedIn') =>
  ({ route: HANDED_OVER, record: { id, tunnelId, employeeId, visitId, at: at ?? undoneAt, reason } })

export const rollFrom = (items, callOut = callOutAt('14:00')) => rollOf(standingsIn(TUNNEL, items), callOut)

/** The names on each list that has any. */
export const namesOn = (items, callOut) => Object.fromEntries(Object.entries(rollFrom(items, callOut))
  .filter(([, rows]) => rows.length > 0)
  .map(([list, rows]) => [list, rows.map(personIdOf).sort()]))
