import { damaged } from '../files/archive.js'
import { tooManyColumns, tooManyRows } from '../files/pastLimits.js'
import { walkXml } from '../files/walkXml.js'
import { IMPORT_LIMITS } from '../limits.js'
import { shownNumber } from './numberFormats.js'
import { withPiece } from './cellText.js'

const NEVER_CALCULATED = { fault: 'is a formula with no result. Open the workbook in a spreadsheet and save it again' }

/** 0 for A7, 27 for AB7. */
function columnOf (address) {
  let column = 0
  for (let at = 0; address[at] >= 'A'; at++) column = column * 26 + parseInt(address[at], 36) - 9
  return column - 1
}

const rowOf = (address) => Number(address.replace(/^\D+/, ''))

function valueOf ({ type, style, stored, isFormula }, { texts, formats }) {
  if (stored === '') return isFormula && type !== 'str' ? NEVER_CALCULATED : ''
  if (type === 'n') return shownNumber(stored, formats[style])
  if (type === 'b') return /^(1|true)$/.test(stored) ? 'TRUE' : 'FALSE'
  if (type !== 's') return stored
  if (texts[Number(stored)] === undefined) throw damaged()
  return texts[Number(stored)]
}

// A site or crew merged down over many rows is stored in the first of them only.
function fillDown (rows, range) {
  const [first, last = first] = range.split(':')
  const column = columnOf(first)
  const value = rows.get(rowOf(first))?.[column]
  if (!value) return

  for (let number = rowOf(first) + 1; number <= rowOf(last); number++) {
    const cells = rows.get(number)
    if (!cells || cells[column]) return
    cells[column] = value
  }
}

/** A sheet's filled rows, as { number, cells }. A cell is its text, or { fault } where it has none to trust. */
export async function readSheet (chunks, workbook) {
  const rows = new Map()
  let rowNumber = 0
  let cell = { column: -1 }

  function keep (value) {
    if (!(cell.column >= 0 && cell.column < IMPORT_LIMITS.columns)) throw tooManyColumns(rowNumber)
    if (!rows.has(rowNumber)) rows.set(rowNumber, [])
    if (rows.size > workbook.mostRows) throw tooManyRows()
    rows.get(rowNumber)[cell.column] = value
  }

  await walkXml(chunks, {
    open (tag, attribute) {
      if (tag === 'row') {
        rowNumber = Number(attribute('r') ?? rowNumber + 1)
        cell = { column: -1 }
      } else if (tag === 'c') {
        const address = attribute('r')
        const column = address ? columnOf(address) : cell.column + 1
        cell = { column, type: attribute('t') ?? 'n', style: Number(attribute('s') ?? 0), stored: '', isFormula: false }
      } else if (tag === 'mergeCell') {
        fillDown(rows, attribute('ref') ?? '')
      }
    },

    close (tag, text, parentTag) {
      cell.stored = tag === 'v' ? text : withPiece(cell.stored, tag, text, parentTag)
      if (tag === 'f') cell.isFormula = true
      const value = tag === 'c' && valueOf(cell, workbook)
      if (value) keep(value)
    }
  })
  return Array.from(rows, ([number, cells]) => ({ number, cells }))
}
