import { before, describe, it } from 'node:test'
import { expect } from 'expect'

import * as rollSelectors from '../../src/store/roll/selectors'
import { runShifts, seedsUpTo } from './runShifts'
import { factsOf } from './shift/facts'
import { runShift } from './shift/runShift'
import { fakeServer } from './stage'

const SHIFTS = 300

describe(`over ${SHIFTS} shifts`, () => {
  let seedsWith
  before(async () => { seedsWith = await runShifts(seedsUpTo(SHIFTS)) })

  it('no tunnel is cleared over a person whose entry the clearing handset held', () => {
    expect(seedsWith('held')).toEqual([])
  })

  it('every queue drains', () => {
    expect(seedsWith('queueLeft')).toEqual([])
  })

  it('every handset ends with the same rolls', () => {
    expect(seedsWith('rollsDiffer')).toEqual([])
  })

  it('nearly every shift ends in a clear, so the roll is not safe merely by never clearing', () => {
    expect(seedsWith('endedInAClear').length).toBeGreaterThan(0.95 * SHIFTS)
  })
})

it('a seed plays the same shift every time', async () => {
  expect(await runShift(fakeServer, 1)).toEqual(await runShift(fakeServer, 1))
})

it('with the Unaccounted check taken out, tunnels are cleared over people whose entry the handset held', async ({ mock }) => {
  const countOnlyInside = (state, tunnelId) => rollSelectors.selectRoll(state, tunnelId).inside.length
  mock.method(rollSelectors, 'selectUndergroundCount', countOnlyInside)

  const facts = []
  for (const seed of seedsUpTo(20)) facts.push(...factsOf(await runShift(fakeServer, seed)))

  expect(facts).toContain('held')
})
