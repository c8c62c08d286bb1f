// Most shifts are played against the fake server, for speed. These show that the real one would play them no differently.

import { after, before, it } from 'node:test'
import { expect } from 'expect'

import { seedsUpTo } from './runShifts'
import { runShift } from './shift/runShift'
import { fakeServer, startRealServer } from './stage'

let realServer
before(async () => { realServer = await startRealServer() })
after(() => realServer.stop())

for (const seed of seedsUpTo(8)) {
  it(`shift ${seed} has the same clears, queues and rolls on the real server as on the fake`, async () => {
    const { clears, stillQueued, rollsByHandset } = await runShift(fakeServer, seed)

    expect(await runShift(realServer, seed)).toMatchObject({ clears, stillQueued, rollsByHandset })
  })
}

async function firstClearOverSomeoneOnASilentHandset () {
  for (const seed of seedsUpTo(300)) {
    const missed = (await runShift(fakeServer, seed)).clears.flat().find(({ verdict }) => verdict === 'onNamedHandset')
    if (missed) return { seed, name: missed.name }
  }
}

it('the alarm names someone who was inside at a clear, once the silent handset has synced', async () => {
  const { seed, name } = await firstClearOverSomeoneOnASilentHandset()

  expect((await runShift(realServer, seed)).namedInAlarms).toContain(name)
})
