import { SECOND } from '@adit/rules'
import { expect } from 'expect'

import { loseSignal, namesOn, regainSignal, scenario } from './scenario'

scenario('an In that waits on H2 until 14:07 joins Inside at 14:07', async ({ H2, S, ana, at }) => {
  await at('13:50')
  loseSignal(H2)
  await H2.clock(ana, 'in')
  await at('14:00')
  await S.startCallOut()
  await at('14:07')
  expect(await namesOn(S)).toEqual({})

  regainSignal(H2)
  await at('14:07:02')

  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
})

scenario('an In after a mark-out is Inside again, and stops the clear', async ({ H1, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('14:00')
  const callOut = await S.startCallOut()
  await at('14:05')
  await S.markOut(callOut, ana)
  await at('14:09')
  await H1.clock(ana, 'in')
  await at('14:09:02')

  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
  await expect(S.clear(callOut)).rejects.toThrow('rollNotEmpty')
})

scenario('a mark-out that is undone is Inside, and both acts are kept', async ({ H1, S, ana, at, mine, stored }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('14:00')
  const mistake = await S.markOut(await S.startCallOut(), ana)
  await at('14:01')
  await S.undo(mistake)
  await at('14:02')

  const { id } = mine.users.superintendentA
  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
  expect(await namesOn(H1)).toEqual({ inside: ['Ana Ruvo'] })
  expect(await stored('roll_entries')).toMatchObject([
    { outAt: '2027-03-01T14:00:00.000Z', markedBy: id, undoneAt: '2027-03-01T14:01:00.000Z', undoneBy: id }
  ])
})

scenario('a mark-out with no fix is out at once, and not on the roll at 22:00', async ({ H1, S, ana, at, stored }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('14:00')
  const callOut = await S.startCallOut()
  await S.markOut(callOut, ana)
  expect(await namesOn(S)).toEqual({ confirmedOut: ['Ana Ruvo'] })

  await S.clear(callOut)
  await at('15:00')
  await S.reopen()
  await at('22:00')
  await S.startCallOut()

  expect(await stored('punches')).toMatchObject([{ direction: 'in' }, { direction: 'out', geoStatus: 'noFix' }])
  expect(await namesOn(S)).toEqual({})
})

scenario('a mark-out on one online handset shows on another within 3 s', async ({ H1, S, at, mine, timeline }) => {
  await at('05:50')
  for (const miner of mine.miners) await H1.clock(miner, 'in')
  await at('14:00')
  const callOut = await S.startCallOut()
  await at('14:01')
  for (const { link } of [H1, S]) link.fateOf = () => ({ upMs: 100, downMs: 100 })

  // In steps so short that every timer fires when it is due.
  const STEP_MS = 10
  async function pass (ms) {
    for (let passed = 0; passed < ms; passed += STEP_MS) await timeline.wait(STEP_MS)
  }

  for (const miner of mine.miners) {
    await H1.markOut(callOut, miner)
    await pass(3 * SECOND)
    expect((await namesOn(S)).confirmedOut).toContain(miner.name)

    // A round of S and its pause take 2.2 s, so each mark-out falls an eighth of that later in the cycle.
    await pass(1680)
  }
})
