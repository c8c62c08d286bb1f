import { MINUTE, toInstant } from '@adit/rules'
import fc from 'fast-check'

import { anyHandOver, handOverOf, NOW, oneRound, SEEDED } from './__fixtures__/handOvers'
import { LONGEST_CODE, readCode } from './code'
import { startShowing } from './showing'

const codesOf = (handOver) => oneRound(startShowing(handOver), handOver)
const entriesIn = (codes) => codes.flatMap((code) => readCode(code).entries)
const byId = (entries) => [...entries].sort((a, b) => a.id.localeCompare(b.id))

it('shows every entry once in a round of codes', () => {
  fc.assert(fc.property(anyHandOver(), (handOver) => {
    expect(byId(entriesIn(codesOf(handOver)))).toEqual(byId(handOver.entries))
  }), SEEDED)
})

it('keeps each code small enough to read off a screen, however long it has been showing', () => {
  fc.assert(fc.property(anyHandOver(), fc.nat(), (handOver, laterByMs) => {
    const codes = oneRound(startShowing(handOver), { ...handOver, madeAt: toInstant(NOW + laterByMs) })

    expect(Math.max(...codes.map(({ length }) => length))).toBeLessThanOrEqual(LONGEST_CODE)
  }), SEEDED)
})

it('fits a crew of 40 in 8 codes', () => {
  const { entries, ...handOver } = handOverOf(40)
  const crew = entries.map((entry, index) =>
    ({ ...entry, reason: 'clockedIn', capturedBy: handOver.handsetId, name: `Noluthando Nkomo ${index}` }))

  expect(codesOf({ ...handOver, entries: crew }).length).toBeLessThanOrEqual(8)
})

it('shows one code when nobody is underground', () => {
  expect(codesOf(handOverOf(0)).map(readCode)).toMatchObject([{ index: 0, count: 1, entries: [] }])
})

it('dates each code when it is drawn', () => {
  const handOver = handOverOf(1)
  const madeAt = toInstant(NOW + 10 * MINUTE)

  const [code] = oneRound(startShowing(handOver), { ...handOver, madeAt })

  expect(readCode(code).madeAt).toBe(madeAt)
})

it('follows entries that open and close while it shows', () => {
  const { entries, ...handOver } = handOverOf(20)
  const showing = startShowing({ ...handOver, entries: entries.slice(0, 15) })

  const codes = oneRound(showing, { ...handOver, entries: entries.slice(5) })

  expect(byId(entriesIn(codes))).toEqual(byId(entries.slice(5)))
})
