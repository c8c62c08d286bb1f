import { Readable } from 'node:stream'
import { CsvError, parse } from 'csv-parse'

import { IMPORT_LIMITS } from '../limits.js'
import { unreadable } from '../wording.js'
import { inSlices } from './bytes.js'
import { tooManyColumns, tooManyRows } from './pastLimits.js'

export const SEPARATORS = ['\t', ';', '|', ',']

// The first is what a Windows program writes when it translates line ends twice.
const LINE_ENDS = ['\r\r\n', '\r\n', '\n', '\r']

export const firstLines = (text, count) => text.split(new RegExp(LINE_ENDS.join('|')), count)

// A spreadsheet saves every row that was ever formatted, and that can be a million empty ones.
function withoutEmptyTail (text, separator) {
  let end = text.length
  while (end > 0 && `${separator} \r\n`.includes(text[end - 1])) end--
  return text.slice(0, end)
}

/** Each row as { number, cells }, numbered as a spreadsheet shows them. */
export async function * readCsv (text, separator) {
  const parser = parse({
    delimiter: separator,
    record_delimiter: LINE_ENDS,
    ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
    ltrim: separator !== '\t',
    relax_column_count: true,
    relax_quotes: true
  })
  const slices = inSlices(Buffer.from(withoutEmptyTail(text, separator)))
  let number = 0

  try {
    for await (const cells of Readable.from(slices).pipe(parser)) {
      if (++number > IMPORT_LIMITS.rows) throw tooManyRows()
      if (cells.length > IMPORT_LIMITS.columns && withoutEmptyTail(cells.pop(), separator)) throw tooManyColumns(number)
      yield { number, cells }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw unreadable(`Row ${parser.info.records + 1} opens a quotation mark (") that is never closed.`)
  }
}
