// These run on the simulation's clock, so that the app's own timeouts and backoff decide when it tries again.

import { after, before, it } from 'node:test'
import { MINUTE, SECOND } from '@adit/rules'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { selectQueue } from '../../src/store/records'
import { ANSWER_LOST, AT_ONCE, play, startRealServer } from '../simulation/stage'

let realServer

before(async () => { realServer = await startRealServer() })
after(() => realServer.stop())

const SLOW_UPLOADS = [
  ['its answer takes 59 s', [{ upMs: 0, downMs: 59 * SECOND }], 1],
  ['its answer comes after the handset has given up', [{ upMs: 0, downMs: 61 * SECOND }], 2],
  ['it arrives after its own second try', [{ upMs: 3 * MINUTE, downMs: 0 }], 2],
  ['two answers in a row never come', [ANSWER_LOST, ANSWER_LOST], 3]
]

for (const [what, fates, expectedTries] of SLOW_UPLOADS) {
  it(`stores a punch once, with nobody's help, when ${what}`, () => play(realServer, async ({ H1, server, timeline }) => {
    let tries = 0
    H1.link.fateOf = ({ body }) => (body && fates[tries++]) ?? AT_ONCE

    await H1.clock(server.mine.miners[0], 'in')
    for (let passed = 0; passed < 5 * MINUTE; passed += SECOND) await timeline.wait(SECOND)

    const punches = await timeline.outside(() => server.db.rows(sql`select id from punches`))
    expect([tries, punches.length, await H1.select(selectQueue)]).toEqual([expectedTries, 1, []])
  }))
}
