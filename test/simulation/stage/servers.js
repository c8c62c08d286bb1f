// Either server is used through `open(now)`, which answers with { mine, answer } for a mine that has no records yet.

import { sql } from '../../../server/database/index.js'
import * as canned from '../../fakeServer/cannedMine'
import { createFakeApi } from '../../fakeServer/fakeApi'
import { startClockedServer } from '../../support/clockedServer.mjs'

const MORE_MINERS = ['Chipo Banda', 'Dawid Smit', 'Esi Mensah', 'Femi Ade', 'Gugu Zulu', 'Hugo Brandt']

const asMiner = ({ id, fullName }) => ({ employeeId: id, name: fullName })

const cannedMiners = MORE_MINERS.map((name) => canned.newEmployee(name))

export const fakeServer = {
  async open (now) {
    const { CANNED_RECORDS, PASSWORD, ana, ben, north, tunnelA } = canned
    const employees = [...CANNED_RECORDS.employees, ...cannedMiners]
    const api = createFakeApi({ now, startingRecords: { ...CANNED_RECORDS, employees, 'face-templates': [] } })

    const users = {
      supervisor: canned.supervisor.employee,
      otherSupervisor: canned.otherSupervisor.employee,
      superintendentA: canned.superintendentA.employee,
      gate: canned.gateOfficer.employee
    }
    const miners = [ana, ben, ...cannedMiners].map(asMiner)

    return {
      mine: { password: PASSWORD, siteId: north.id, tunnelId: tunnelA.id, users, miners },
      answer: async (url, { headers: { authorization }, body }) =>
        JSON.parse(JSON.stringify(api.answer({ url, authorization, body: body && JSON.parse(body) })))
    }
  }
}

export async function startRealServer () {
  let timeNow
  const { db, mine, fetch, stop } = await startClockedServer(() => timeNow())
  const { password, accounts, ana, ben, north, tunnelA } = mine
  const miners = [ana, ben, ...await Promise.all(MORE_MINERS.map((name) => mine.addEmployee(name)))].map(asMiner)

  async function answer (url, request) {
    const response = await fetch(url, request)
    return { status: response.status, body: await response.json() }
  }

  async function open (now) {
    timeNow = now
    await db.rows(sql`truncate punches, sightings, call_outs, visits, handsets cascade`)
    await db.rows(sql`update sites set tolerance_m = default`)
    return { mine: { password, siteId: north.id, tunnelId: tunnelA.id, users: accounts, miners }, answer, db }
  }

  return { open, stop }
}
