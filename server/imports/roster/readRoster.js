import { plural } from '../../format.js'
import { listed, quoted, unreadable } from '../wording.js'
import { columnsOf, fieldsMissingFrom, HEADER_WITHIN_ROWS, REQUIRED_FIELDS, titleOf } from './header.js'
import { personIn, tidied } from './personIn.js'
import { readSheets } from './readSheets.js'

const LONGEST_CELL = 500
const TOTAL = /^((grand |sub-? ?)?totals?|sum|(head ?|row |record )?count)\b|\btotal:?$/i
const COUNT = /^\(?\d+ (rows?|records?|employees|people)\b/i
const FOOTNOTE = /^(# |\*|(notes?|source) ?:|page \d|end of |(report )?(generated|printed|exported|prepared)\b)/i

// One text of a megabyte can stand in every cell of a workbook, and tidying each would take hours.
const unlessEndless = (cell) => cell.length > LONGEST_CELL ? { fault: 'is far too long' } : cell

const isFilled = (cell) => Boolean(cell?.fault ?? (cell && tidied(cell)))
const isTitle = (cell) => typeof cell === 'string' && isFilled(cell)
const hasLetters = (text) => /\p{L}/u.test(text ?? '')

// A row that names a person and a site is never taken for a footer, whatever the person is called.
function isFooter (cells, { number, fullName, site }) {
  if ([number, fullName, site].filter(hasLetters).length > 1) return false
  const words = tidied(cells.find((cell) => typeof cell === 'string' && hasLetters(cell)) ?? '')
  const isNumberedName = words === fullName && /\d/.test(number) && !/total/i.test(words)
  return !isNumberedName && [TOTAL, COUNT, FOOTNOTE].some((pattern) => pattern.test(words))
}

const NO_HEADER = { missing: REQUIRED_FIELDS }
const nearer = (best, next) => next.missing.length < best.missing.length ? next : best

function noHeader ({ number, cells, missing }) {
  const needed = 'A roster needs a row of titles with Employee number, Full name and Site'
  if (!cells) return unreadable(`${needed}, within its first ${HEADER_WITHIN_ROWS} rows. The file has none.`)

  const titles = cells.filter(isTitle).map(quoted)
  return unreadable(`There is no column for ${missing.map(titleOf).join(' or ')}. ` +
    `Row ${number} has ${listed(titles)}. ${needed}.`)
}

function addRow ({ name, header, columns, entries, footers }, { number, cells }) {
  const repeatsHeader = Object.values(columns).every(({ index }) => cells[index] === header.cells[index])
  if (repeatsHeader || !cells.some(isFilled)) return

  const isCsv = name === undefined
  const place = isCsv ? `Row ${number}` : `Row ${number} of ${quoted(name)}`
  const { person, faults } = personIn(cells, columns)
  if (isCsv && cells.slice(header.cells.length).some(isFilled)) {
    faults.unshift('It has more cells than there are titles. Put quotation marks around a name that holds the separator.')
  }

  if (isFooter(cells, person)) footers.push(place)
  else entries.push({ place, person, faults })
}

/** A sheet that is no roster has no `columns`, and its `header` is the row that came nearest. */
async function readSheet ({ name, isHidden, rows }) {
  const sheet = { name, isHidden, header: NO_HEADER, columns: null, entries: [], footers: [] }
  let rowsTried = 0

  for await (const { number, cells } of rows) {
    const row = { number, cells: cells.map(unlessEndless) }
    if (sheet.columns) {
      addRow(sheet, row)
    } else if (rowsTried++ < HEADER_WITHIN_ROWS) {
      sheet.header = nearer(sheet.header, { ...row, missing: fieldsMissingFrom(row.cells) })
      if (sheet.header.missing.length === 0) sheet.columns = columnsOf(row.cells)
    }
  }
  return sheet
}

// To pass over a sheet of names would leave those people off the roster.
function refuseNearMiss ({ name, header: { missing } }) {
  if (missing.length !== 1 || missing[0] === 'fullName') return
  throw unreadable(`The sheet ${quoted(name)} has no column for ${titleOf(missing[0])}. Add one, or hide the sheet.`)
}

function noteOnSheet ({ name, isHidden, columns, entries }) {
  if (columns) return `The sheet ${quoted(name)} has ${plural(entries.length, 'person', 'people')}.`
  return `The sheet ${quoted(name)} was not read: ${isHidden ? 'it is hidden' : 'it lacks the titles of a roster'}.`
}

function notesOnRoster ({ header, columns, footers }) {
  const used = Object.values(columns).map(({ index }) => index)
  const unread = header.cells.filter((cell, index) => isTitle(cell) && !used.includes(index))
  const renamed = Object.entries(columns).filter(([, { doubt }]) => doubt > 0)
  return [
    ...renamed.map(([field, { title }]) => `The column ${quoted(title)} was read as ${titleOf(field)}.`),
    unread.length > 0 && `Columns that were not read: ${listed(unread.map(quoted))}.`,
    footers.length > 0 && `Passed over as totals or footnotes: ${listed(footers)}.`
  ].filter(Boolean)
}

/**
 * What a CSV or XLSX file says, before it is held against the database.
 *
 * entries   { place, person, faults } for each row
 * notes     whatever was passed over, or read as something else
 */
export async function readRoster (bytes) {
  const sheets = await Promise.all((await readSheets(bytes)).map(readSheet))
  const rosters = sheets.filter((sheet) => sheet.columns)
  if (rosters.length === 0) throw noHeader(sheets.map((sheet) => sheet.header).reduce(nearer, NO_HEADER))
  sheets.forEach(refuseNearMiss)

  const entries = rosters.flatMap((roster) => roster.entries)
  if (entries.length === 0) throw unreadable('The file has the titles of a roster, but nobody under them.')

  const sheetNotes = sheets.length > 1 ? sheets.map(noteOnSheet) : []
  return { entries, notes: [...new Set([...sheetNotes, ...rosters.flatMap(notesOnRoster)])] }
}
