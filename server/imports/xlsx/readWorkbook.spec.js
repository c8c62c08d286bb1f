import { describe, it } from 'node:test'
import { expect } from 'expect'
import fc from 'fast-check'

import { Refusal, refusalOr } from '../../http/Refusal.js'
import { workbookOf, zipOf } from '../__fixtures__/workbook.js'
import { readRoster } from '../roster/readRoster.js'
import { readWorkbook } from './readWorkbook.js'

const HEADER = ['Employee number', 'Full name', 'Site']

async function cellFrom (cell) {
  const [{ rows }] = await readWorkbook(workbookOf({ rows: [[cell]] }))
  return rows[0].cells[0]
}

describe('a workbook\'s cell', () => {
  const SHOWN = {
    'text with leading zeros': ['00417', '00417'],
    'a number': [417, '417'],
    'a long number': [{ type: 'n', xml: '<v>1.23456789012E+11</v>' }, '123456789012'],
    'a number that its format pads with zeros': [{ number: 417, format: '00000' }, '00417'],
    'a number longer than its format': [{ number: 123456, format: '000' }, '123456'],
    'a number that its format makes into a code': [{ number: 417, format: '"E"000\\-00' }, 'E004-17'],
    'a number formatted as an amount': [{ number: 1001, format: '#,##0.00' }, '1001'],
    'a tick box': [true, 'TRUE'],
    'a formula': [{ type: 'str', xml: '<f>A2&amp;B2</f><v>Ana Ruvo</v>' }, 'Ana Ruvo'],
    'a failed formula': [{ type: 'e', xml: '<f>NA()</f><v>#N/A</v>' }, '#N/A'],
    'text in two fonts': [{ type: 'inlineStr', xml: '<is><r><t>Ana </t></r><r><t>Ruvo</t></r></is>' }, 'Ana Ruvo'],
    'a rare character with a pronunciation guide':
      [{ type: 'inlineStr', xml: '<is><t>&#134071;&#x7530;</t><rPh><t>ヨシダ</t></rPh></is>' }, '𠮷田'],
    'text with a line break': ['Ana_x000D_\nRuvo', 'Ana\r\nRuvo']
  }
  for (const [what, [cell, text]] of Object.entries(SHOWN)) {
    it(`holds ${JSON.stringify(text)} for ${what}`, async () => expect(await cellFrom(cell)).toBe(text))
  }

  it('is not trusted once it has become a date', async () => {
    expect((await cellFrom({ number: 46024, format: 'd-mmm' })).fault).toContain('turned into a date')
  })

  it('is not trusted where a formula was never calculated', async () => {
    expect((await cellFrom({ type: 'n', xml: '<f>A2</f><v/>' })).fault).toContain('formula with no result')
  })
})

describe('a roster in a workbook', () => {
  const numbersIn = ({ entries }) => entries.map(({ person }) => person.number)

  it('gives a merged site to each of its rows', async () => {
    const rows = [HEADER, [1, 'Ana', 'North'], [2, 'Ben', null], [3, 'Eli', null]]
    const { entries } = await readRoster(workbookOf({ rows, merges: ['C2:C3'] }))

    expect(entries.map(({ person }) => person.site)).toEqual(['North', 'North', ''])
  })

  it('is read from every sheet that has its titles', async () => {
    const roster = await readRoster(workbookOf(
      { name: 'Cover', rows: [['Staff list']] },
      { name: 'North', rows: [HEADER, [1, 'Ana', 'North']] },
      { name: 'South', rows: [['South'], [], HEADER, [2, 'Ben', 'South']] }))

    expect(roster.entries.map(({ place }) => place)).toEqual(['Row 2 of "North"', 'Row 4 of "South"'])
    expect(roster.notes).toContain('The sheet "Cover" was not read: it lacks the titles of a roster.')
  })

  it('is refused when one of its sheets lacks just one column', async () => {
    const workbook =
      workbookOf({ rows: [HEADER, [1, 'Ana', 'North']] }, { name: 'South', rows: [HEADER.slice(0, 2), [2, 'Ben']] })

    await expect(readRoster(workbook)).rejects.toThrow('The sheet "South" has no column for Site')
  })

  it('is not read from a hidden sheet', async () => {
    const roster = await readRoster(workbookOf(
      { name: 'Last year', state: 'hidden', rows: [HEADER, [1, 'Ana', 'North']] },
      { rows: [HEADER, [2, 'Ben', 'North']] }))

    expect(numbersIn(roster)).toEqual(['2'])
    expect(roster.notes).toContain('The sheet "Last year" was not read: it is hidden.')
  })

  it('is read from cells that have a prefix and no address', async () => {
    const rowOf = (cells) => `<x:row>${cells.map((text) => `<x:c t="str"><x:v>${text}</x:v></x:c>`).join('')}</x:row>`

    expect(numbersIn(await readRoster(workbookOf({ xml: rowOf(HEADER) + rowOf([7, 'Ana', 'North']) })))).toEqual(['7'])
  })
})

describe('a workbook', () => {
  it('has only its filled rows, however far down they are', async () => {
    const xml = '<row r="1048576"><c r="A1048576"><v>1</v></c><c r="XFD1048576" s="0"/></row>'
    const [{ rows }] = await readWorkbook(workbookOf({ xml }))

    expect(rows).toEqual([{ number: 1048576, cells: ['1'] }])
  })

  it('is told from another kind of archive', async () => {
    await expect(readWorkbook(zipOf({ 'content.xml': '<office/>' }))).rejects.toThrow('not an Excel workbook')
  })

  it('is refused when it is cut short', async () => {
    await expect(readWorkbook(workbookOf({ rows: [HEADER] }).subarray(0, -40))).rejects.toThrow('damaged, cut short')
  })

  it('is read rightly or refused, whichever byte is damaged', async () => {
    const sound = workbookOf({ rows: [HEADER, [417, 'Ana Ruvo', 'North']] })
    const { entries } = await readRoster(sound)

    await fc.assert(fc.asyncProperty(fc.nat(sound.length - 1), fc.nat(255), async (at, byte) => {
      const result = await refusalOr(readRoster(Buffer.from(sound).fill(byte, at, at + 1)))

      expect(result instanceof Refusal ? entries : result.entries).toEqual(entries)
    }), { seed: 1, numRuns: 500 })
  })
})
