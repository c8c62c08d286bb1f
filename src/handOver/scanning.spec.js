import { MINUTE, toInstant } from '@adit/rules'
import fc from 'fast-check'

import { anyHandOver, handOverOf, NOW, oneRound, SEEDED } from './__fixtures__/handOvers'
import { readCode } from './code'
import { advanceScan, NOTHING_SCANNED } from './scanning'
import { advanceShowing, codeOnShow, startShowing } from './showing'

const HAND_OVER = handOverOf(20)
const SHOWING = startShowing(HAND_OVER)
const CODES = oneRound(SHOWING, HAND_OVER)

const scanAll = (codes, now = NOW, scanned = NOTHING_SCANNED) =>
  codes.reduce((scan, code) => advanceScan(scan.scanned, readCode(code), now), { scanned })

it('is complete exactly when every code has been read, in any order and however often', () => {
  fc.assert(fc.property(fc.array(fc.constantFrom(...CODES), { minLength: 1, maxLength: 50, size: 'max' }), (codes) => {
    expect(scanAll(codes).isComplete).toBe(new Set(codes).size === CODES.length)
  }), SEEDED)
})

it('does not fill a gap with a code from an older showing', () => {
  const older = { ...HAND_OVER, madeAt: toInstant(NOW - MINUTE) }
  const [olderFirst] = oneRound(startShowing(older), older)

  expect(scanAll([olderFirst, ...CODES.slice(1)])).toMatchObject({ readCount: CODES.length - 1, isComplete: false })
})

it('keeps its progress when a code from another showing comes between', () => {
  const other = codeOnShow(startShowing({ ...HAND_OVER, madeAt: toInstant(NOW - MINUTE) }))

  expect(scanAll([CODES[0], other, ...CODES.slice(1)]).isComplete).toBe(true)
})

it.each([
  ['old', 2 * MINUTE],
  ['ahead of the clock', -2 * MINUTE]
])('is not complete on codes that are 2 minutes %s', (_, ageMs) => {
  expect(scanAll(CODES, NOW + ageMs)).toMatchObject({ isStale: true, isComplete: false })
})

it('can be finished ten minutes after it was begun', () => {
  const later = NOW + 10 * MINUTE
  const { scanned } = scanAll(CODES.slice(1))

  const [missed] = oneRound(SHOWING, { ...HAND_OVER, madeAt: toInstant(later) })

  expect(scanAll([missed], later, scanned).isComplete).toBe(true)
})

it('has every open entry whenever it is complete, however they opened and closed meanwhile', () => {
  const anyStep = fc.record({ flips: fc.option(fc.nat(19), { freq: 2 }), isRead: fc.nat(4).map(Boolean) })
  const steps = fc.array(anyStep, { minLength: 80 })
  let completions = 0

  fc.assert(fc.property(anyHandOver({ fewest: 20, most: 20 }), steps, ({ entries, ...handOver }, steps) => {
    const open = new Set(entries.slice(0, 14))
    const readIds = []
    let showing = startShowing({ ...handOver, entries: [...open] })
    let scan = { scanned: NOTHING_SCANNED }

    for (const { flips, isRead } of steps) {
      if (flips !== null && !open.delete(entries[flips])) open.add(entries[flips])
      showing = advanceShowing(showing, { ...handOver, entries: [...open] })
      if (!isRead) continue

      const part = readCode(codeOnShow(showing))
      readIds.push(...part.entries.map(({ id }) => id))
      scan = advanceScan(scan.scanned, part, NOW)
      if (!scan.isComplete) continue

      completions++
      expect([...open].filter(({ id }) => !readIds.includes(id))).toEqual([])
    }
  }), SEEDED)

  expect(completions).toBeGreaterThan(50)
})
