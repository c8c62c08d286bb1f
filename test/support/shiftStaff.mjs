import { randomUUID } from 'node:crypto'
import { HOUR, toInstant } from '@adit/rules'

import { sql } from '../../server/database/index.js'
import { store } from './apiRecords.mjs'
import { AT_THE_PORTAL } from './smallMine.mjs'
import { newHandset } from './testServer.mjs'

const SIGNATURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="40"><path d="M0 0L90 40" stroke="black"/></svg>'

export const NO_FIX = { lat: null, lng: null, accuracyM: null }

export const hoursAgo = (hours) => toInstant(Date.now() - hours * HOUR)

/** Removes all that the staff have uploaded, which is far quicker than a new database for each test. */
export const emptyRecords = (db) =>
  db.row(sql`truncate punches, sightings, call_outs, roll_entries, alarms, visits, leave_requests cascade`)

/**
 * A supervisor, Tunnel A's superintendent and a gate officer of the small mine, each on a handset of their own.
 * Every function uploads one record, and answers with it as stored.
 */
export async function signInStaff ({ mine, signIn }) {
  async function uploader (account, handsetName) {
    const session = await signIn(account, newHandset(handsetName))
    return { ...session, upload: (route, record) => store(session, route, { id: randomUUID(), ...record }) }
  }

  const supervisor = await uploader(mine.accounts.supervisor, 'Portal handset')
  const superintendent = await uploader(mine.accounts.superintendentA, 'Blast handset')
  const gate = await uploader(mine.accounts.gate, 'Gate handset')
  const tunnelId = mine.tunnelA.id

  return {
    supervisor,
    superintendent,
    gate,

    punch: (employee, direction, at, particulars) =>
      supervisor.upload('punches', { employeeId: employee.id, tunnelId, direction, at, ...AT_THE_PORTAL, ...particulars }),

    see: (employee, direction, at, particulars) =>
      supervisor.upload('sightings', { employeeId: employee.id, tunnelId, direction, at, ...particulars }),

    startCallOut: (startedAt) => superintendent.upload('call-outs', { tunnelId, startedAt, state: 'open' }),

    markOut: (callOut, employee, outAt, method = 'manual') =>
      supervisor.upload('roll-entries', { callOutId: callOut.id, employeeId: employee.id, outAt, method }),

    undo: (entry, undoneAt) => supervisor.upload('roll-entries', { ...entry, undoneAt }),

    clear: (callOut, clearedAt, silentHandsets) =>
      superintendent.upload('call-outs', { ...callOut, state: 'cleared', clearedAt, silentHandsets }),

    fileLeave: (employee, startDate, endDate) =>
      supervisor.upload('leave-requests', {
        employeeId: employee.id, type: 'Annual', startDate, endDate, status: 'pending'
      }),

    signInVisitor: (name, inAt, particulars) => gate.upload('visits', {
      siteId: mine.north.id,
      kind: 'external',
      name,
      company: 'Drillco',
      signatureSvg: SIGNATURE,
      inAt,
      expectedOutAt: toInstant(Date.parse(inAt) + 2 * HOUR),
      ...particulars
    })
  }
}
