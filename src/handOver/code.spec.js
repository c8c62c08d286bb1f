import { crc32, deflateRawSync } from 'node:zlib'
import fc from 'fast-check'

import { Failure } from '../tools/Failure'
import { anyHandOver, handOverOf, SEEDED } from './__fixtures__/handOvers'
import { readCode, writeCode } from './code'
import { partToRow } from './rows'

const asOnlyPart = (handOver) => ({ ...handOver, shownSince: handOver.madeAt, index: 0, count: 1 })
const PART = asOnlyPart(handOverOf(1))
const CODE = writeCode(PART)

/** A code with a true checksum around any text, made with Node's zlib as the README lays it out. */
function codeAround (text) {
  const body = deflateRawSync(text).toString('base64')
  const checksum = Buffer.alloc(4)
  checksum.writeUInt32LE(crc32(body))
  return `ADIT:1:${checksum.toString('base64')}:${body}`
}

it('reads back what was written, whatever the letters in a name', () => {
  fc.assert(fc.property(anyHandOver({ most: 1 }).map(asOnlyPart), (part) => {
    expect(readCode(writeCode(part))).toEqual(part)
  }), SEEDED)
})

it('reads a code that another program made to the layout', () => {
  expect(readCode(codeAround(JSON.stringify(partToRow(PART))))).toEqual(PART)
})

it('shortens a long name between letters, not within one', () => {
  const code = writeCode({ ...PART, entries: [{ ...PART.entries[0], name: `A${'𠮷'.repeat(99)}` }] })

  expect(readCode(code).entries[0].name).toBe(`A${'𠮷'.repeat(39)}`)
})

it.each([
  ['a web address', 'https://example.com/menu', 'codeForeign'],
  ['an empty text', '', 'codeForeign'],
  ['a later version', CODE.replace('ADIT:1:', 'ADIT:2:'), 'codeOfOtherVersion'],
  ['a code that is cut short', CODE.slice(0, -8), 'codeDamaged'],
  ['a code with no body', 'ADIT:1', 'codeDamaged'],
  ['a body that is not JSON', codeAround('Ana Ruvo'), 'codeDamaged'],
  ['a code numbered past the last', writeCode({ ...PART, index: 1 }), 'codeDamaged'],
  ['a claim of a million codes', writeCode({ ...PART, count: 1e6 }), 'codeDamaged'],
  ['a text longer than any code', CODE.padEnd(3000, 'A'), 'codeOversized'],
  ['a short code that unpacks to 300 KB', codeAround(' '.repeat(300_000)), 'codeOversized']
])('refuses %s', (_, text, kind) => {
  expect(() => readCode(text)).toThrow(kind)
})

it('refuses a code in which any one character is changed', () => {
  for (let index = 0; index < CODE.length; index++) {
    const changed = CODE.slice(0, index) + (CODE[index] === 'A' ? 'B' : 'A') + CODE.slice(index + 1)

    expect(() => readCode(changed)).toThrow(Failure)
  }
})

it('refuses a value of the wrong kind at any place in a row', () => {
  const wrongValue = fc.oneof(fc.object(), fc.boolean(), fc.constantFrom(0.5, 9e15, 'x'.repeat(41), [[]]))

  fc.assert(fc.property(wrongValue, fc.nat(6), fc.boolean(), (value, place, isInEntry) => {
    const row = partToRow(PART)
    const spoilt = isInEntry ? row.at(-1)[0] : row
    spoilt[place] = value

    expect(() => readCode(codeAround(JSON.stringify(row)))).toThrow(Failure)
  }), { ...SEEDED, numRuns: 400 })
})
