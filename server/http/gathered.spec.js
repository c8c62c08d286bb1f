import { it } from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect } from 'expect'

import { gathered } from './gathered.js'

/** A gathered function that doubles. Its first call is under way, and lasts until the test ends it. */
async function withACallUnderWay () {
  const calls = []
  const first = {}
  const double = gathered(async (numbers) => {
    calls.push(numbers)
    if (calls.length === 1) await new Promise((resolve, reject) => Object.assign(first, { resolve, reject }))
    return numbers.map((number) => 2 * number)
  })

  double(0).catch(() => {})
  while (calls.length === 0) await nextTurn()
  return { double, calls, first }
}

it('makes one call for all that arrived during the last', async () => {
  const { double, calls, first } = await withACallUnderWay()
  const early = double(1)
  await nextTurn()
  const late = double(2)
  first.resolve()

  expect([await early, await late]).toEqual([2, 4])
  expect(calls).toEqual([[0], [1, 2]])
})

it('does not wait for a call that hangs', async () => {
  const { double } = await withACallUnderWay()

  expect(await double(1)).toBe(2)
})

it('goes on after a call that fails', async () => {
  const { double, first } = await withACallUnderWay()
  const waiting = double(1)
  first.reject(new Error('The database is down'))

  expect(await waiting).toBe(2)
})
