import { randomUUID } from 'node:crypto'
import { DAY, FACE_VECTOR_LENGTH, HOUR, toInstant } from '@adit/rules'

import { AT_THE_PORTAL } from './smallMine.mjs'

const midnight = Date.now() - 23 * HOUR

/** A time such as '05:50', on a day that had reached 23:00 when the test began. */
export const at = (time, { daysAgo = 0 } = {}) => toInstant(midnight + Date.parse(`1970-01-01T${time}Z`) - daysAgo * DAY)

export const signatureOf = (bytes) => `<svg>${' '.repeat(bytes - 11)}</svg>`

/** Makers of records for the small mine, with as few fields as a terminal would send. */
export function recordsFor (mine, { tunnel = mine.tunnelA, employee = mine.ana } = {}) {
  const maker = (usual) => (particulars) => ({ id: randomUUID(), ...usual, ...particulars })
  const tunnelId = tunnel.id
  const employeeId = employee.id

  return {
    punch: maker({ employeeId, tunnelId, direction: 'in', at: at('05:50'), ...AT_THE_PORTAL }),
    sighting: maker({ employeeId, tunnelId, direction: 'in', at: at('05:50') }),
    callOut: maker({ tunnelId, startedAt: at('14:00'), state: 'open' }),
    rollEntry: maker({ employeeId, outAt: at('14:05'), method: 'manual' }),
    leaveRequest: maker({ employeeId, type: 'Annual', startDate: '2027-06-01', endDate: '2027-06-10', status: 'pending' }),
    faceTemplate: maker({
      employeeId, vector: Array(FACE_VECTOR_LENGTH).fill(0.0883883), version: 1, enrolledAt: at('05:00')
    }),
    visit: maker({
      siteId: mine.north.id,
      kind: 'external',
      name: 'Vera Lund',
      company: 'Lund Pumps',
      signatureSvg: signatureOf(100),
      inAt: at('09:00'),
      expectedOutAt: at('17:00')
    })
  }
}

/** Posts a record that a test only builds on, and answers with it as stored. */
export async function store (session, route, record) {
  const { status, body } = await session.post(`/${route}`, record)
  if (status >= 300) throw new Error(`POST /${route} answered ${status}: ${body.message}`)
  return body
}

/** Follows the feed as a handset does. Each call of the function that it returns reads on to the last page. */
export function follow (session, cursor = '') {
  return async () => {
    const pages = []
    do {
      const { body } = await session.get(`/changes?cursor=${cursor}`)
      pages.push(body)
      cursor = body.cursor
    } while (pages.at(-1).more)

    const changes = pages.flatMap((page) => page.changes)
    const recordsAt = (route) => changes.filter((change) => change.route === route).map(({ record }) => record)
    return { pages, changes, cursor, recordsAt, idsAt: (route) => recordsAt(route).map(({ id }) => id) }
  }
}

/** As `follow`, for a handset that already has everything. */
export async function followFromNow (session) {
  const readOn = follow(session)
  await readOn()
  return readOn
}
