import { after, before, it } from 'node:test'
import { expect } from 'expect'

import { NO_FINDINGS, runShifts } from './stage/runShifts'
import { startServers } from './stage/servers'

let servers

before(async () => { servers = await startServers(2) })
after(() => servers.stop())

it('loses and doubles nothing while four handsets and two servers meet the long run\'s faults', async () => {
  const shifts = { seed: 0, crewCount: 4, crewSize: 40, stretchLength: 25 }

  const { findings, struck } = await runShifts(servers, shifts)

  expect(findings).toEqual(NO_FINDINGS)
  expect(struck.length).toBeGreaterThan(20)
})
