import { describe, it } from 'node:test'
import { stringify } from 'csv-stringify/sync'
import { expect } from 'expect'
import fc from 'fast-check'

import { fileOf } from '../__fixtures__/files.js'
import { readRoster } from './readRoster.js'

const HEADER = 'Employee number,Full name,Site'
const ROWS = ['00417,Inés Muñoz,North', '417,"Ruvo, Ana",South']
const PEOPLE = [
  { number: '00417', fullName: 'Inés Muñoz', site: 'North' },
  { number: '417', fullName: 'Ruvo, Ana', site: 'South' }
]

async function faultsIn (...lines) {
  const { entries } = await readRoster(fileOf(...lines))
  return entries.flatMap(({ place, faults }) => faults.map((fault) => `${place}: ${fault}`))
}

async function peopleIn (...lines) {
  expect(await faultsIn(...lines)).toEqual([])
  return (await readRoster(fileOf(...lines))).entries.map(({ person }) => person)
}

describe('a CSV roster gives the same people', () => {
  const SAVED_AS = {
    'as a clean file': [HEADER, ...ROWS],
    'with a byte-order mark, semicolons and a title above the header':
      ['\uFEFFStaff list, March;;', ';;', 'Employee number;Full name;Site',
        '00417;Inés Muñoz;North', '417;Ruvo, Ana;South'],
    'with tabs': ['Employee number\tFull name\tSite', '00417\tInés Muñoz\tNorth', '417\tRuvo, Ana\tSouth'],
    'with Windows line ends': [[HEADER, ...ROWS, ''].join('\r\n')],
    'with old Mac line ends': [[HEADER, ...ROWS].join('\r')],
    'with its titles in another case and order':
      ['SITE,full_name,EmployeeNumber', 'North,Inés Muñoz,00417', 'South,"Ruvo, Ana",417'],
    'with other words for its titles': ['Emp. No.,Name,Mine', ...ROWS],
    'with a column that counts the rows': [`No.,${HEADER}`, `1,${ROWS[0]}`, `2,${ROWS[1]}`],
    'with empty rows': ['', HEADER, ',,', ROWS[0], '', ROWS[1], ',,', ' '],
    'with spaces around its cells': [HEADER, ' 00417 , Inés\u00A0 Muñoz\u200B ,North', '417, "Ruvo, Ana", South'],
    'with accents stored apart from their letters': [HEADER, ...ROWS.map((row) => row.normalize('NFD'))],
    'with its header repeated on each page': [HEADER, ROWS[0], HEADER, ROWS[1]],
    'with totals and a footnote': [HEADER, ROWS[0], '1,,North Total', ROWS[1], 'Total,2,', 'Printed on 5 March by HR'],
    'with the marks that keep leading zeros': [HEADER, '="00417",Inés Muñoz,North', '\'417,"Ruvo, Ana",South']
  }
  for (const [how, lines] of Object.entries(SAVED_AS)) {
    it(how, async () => expect(await peopleIn(...lines)).toEqual(PEOPLE))
  }

  it('whatever the separator, and whatever a name holds', () => fc.assert(fc.asyncProperty(
    fc.stringMatching(/^[A-Z][a-zéñ"',;|.=-]{1,9}( [A-Za-z"',;|]{1,9}){1,2}$/),
    fc.constantFrom(',', ';', '\t', '|'),
    async (fullName, delimiter) => {
      const text = stringify([HEADER.split(','), ['E1', fullName, 'North']], { delimiter })

      expect(await peopleIn(text)).toEqual([{ number: 'E1', fullName, site: 'North' }])
    }), { seed: 1 }))
})

describe('a roster\'s columns', () => {
  it('joins Name and Surname', async () => {
    const [person] = await peopleIn('Staff no,Surname,Name,Site', '7,Dube,Sipho,North')

    expect(person.fullName).toBe('Sipho Dube')
  })

  it('prefers a column\'s own title to another word for it', async () => {
    const [person] = await peopleIn(`Employee ID,${HEADER}`, '9,7,Sipho Dube,North')

    expect(person.number).toBe('7')
  })

  it('refuses two columns with an equal claim', async () => {
    await expect(peopleIn('Staff no,Emp ID,Name,Site', '1,2,Ana,North')).rejects.toThrow('"Staff no" and "Emp ID"')
  })

  it('names the column that is missing', async () => {
    await expect(peopleIn('Employee number;Full name;Shaft', '1;Ana;North')).rejects.toThrow('There is no column for Site')
  })

  it('says what it read as something else, and what it passed over', async () => {
    const { notes } = await readRoster(fileOf('Employee number,Full name,Mine,Phone', '1,Ana,North,555', 'Total,1'))

    expect(notes).toEqual([
      'The column "Mine" was read as Site.',
      'Columns that were not read: "Phone".',
      'Passed over as totals or footnotes: Row 3.'
    ])
  })

  it('reads the usual spellings of yes and no', async () => {
    const words = ['Yes', 'y', 'TRUE', '1', 'x', 'Active', 'NO', 'n', 'false', '0', 'Terminated']
    const people = await peopleIn(`${HEADER},Active (Y/N)`, ...words.map((word) => `1,Ana,North,${word}`))

    expect(people.map(({ active }) => active)).toEqual([...Array(6).fill(true), ...Array(5).fill(false)])
  })
})

describe('a bad row is named', () => {
  const FAULTS = {
    ',Ana Ruvo,North': 'Employee number is missing.',
    '1,,North': 'Full name is missing.',
    ',Ana Ruvo,': 'Employee number is missing.',
    '1,Count Basie,': 'Site is missing.',
    '1,Ana,North,maybe': 'Active must be Yes or No, not "maybe".',
    '1,#N/A,North': 'Full name "#N/A" is a spreadsheet error.',
    '1.23457E+11,Ana,North': 'Employee number "1.23457E+11" looks rewritten by a spreadsheet.',
    '417.0,Ana,North': 'Employee number "417.0" looks rewritten by a spreadsheet.',
    '1,InÃ©s,North': 'Full name "InÃ©s" has a broken character.',
    '1,In\uFFFDs,North': 'Full name "In\uFFFDs" has a broken character.',
    '1,Ruvo, Ana,North,Yes': 'It has more cells than there are titles.',
    '1,"Ana,North\n2,"Ben",North': 'Full name runs on over the next rows.',
    [`${'9'.repeat(41)},Ana,North`]: 'Employee number is longer than 40 characters.'
  }
  for (const [row, fault] of Object.entries(FAULTS)) {
    it(JSON.stringify(row), async () => {
      expect((await faultsIn('Roster', `${HEADER},Active`, '', row))[0]).toContain(`Row 4: ${fault}`)
    })
  }
})

describe('a file that is no roster', () => {
  const text = [HEADER, ...ROWS].join('\n')
  const REFUSALS = {
    'is in Windows-1252': [Buffer.from(text, 'latin1'), 'not UTF-8 text. Save it as "CSV UTF-8"'],
    'is in UTF-16': [Buffer.from(HEADER, 'utf16le'), 'not UTF-8 text'],
    'is empty': [Buffer.alloc(0), 'The file is empty'],
    'has only titles': [fileOf(HEADER), 'nobody under them'],
    'has no titles': [fileOf(...ROWS), 'needs a row of titles'],
    'leaves a quotation open': [fileOf(HEADER, ROWS[0], '2,"Ben,North'), 'Row 3 opens a quotation mark'],
    'is an old Excel file': [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old Excel file (XLS)']
  }
  for (const [what, [bytes, message]] of Object.entries(REFUSALS)) {
    it(`is refused with the cause when it ${what}`, () => expect(readRoster(bytes)).rejects.toThrow(message))
  }
})
