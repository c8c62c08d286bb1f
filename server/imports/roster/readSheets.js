import { isArchive } from '../files/archive.js'
import { checkFileSize, startsWithBytes, textOf } from '../files/bytes.js'
import { firstLines, readCsv, SEPARATORS } from '../files/readCsv.js'
import { IMPORT_LIMITS } from '../limits.js'
import { unreadable } from '../wording.js'
import { readWorkbook } from '../xlsx/readWorkbook.js'
import { fieldsMissingFrom, HEADER_WITHIN_ROWS } from './header.js'

const OLD_OR_LOCKED_WORKBOOK = 'd0cf11e0'

// Counting separators would be misled by names such as "Ruvo, Ana". The right one is the one that gives a header.
function separatorOf (text) {
  const lines = firstLines(text, HEADER_WITHIN_ROWS)
  const missing = SEPARATORS.map((separator) =>
    Math.min(...lines.map((line) => fieldsMissingFrom(line.split(separator, IMPORT_LIMITS.columns)).length)))
  return SEPARATORS[missing.lastIndexOf(Math.min(...missing))]
}

/** A workbook's sheets, or a CSV file as one sheet with no name. The file's content says which it is. */
export async function readSheets (bytes) {
  checkFileSize(bytes)
  if (isArchive(bytes)) return readWorkbook(bytes)
  if (startsWithBytes(bytes, OLD_OR_LOCKED_WORKBOOK)) {
    throw unreadable('This is an old Excel file (XLS), or one with a password. Save it as XLSX or CSV, with no password.')
  }

  const text = textOf(bytes, 'Save it as "CSV UTF-8" or as an Excel workbook (XLSX).')
  return [{ rows: readCsv(text, separatorOf(text)) }]
}
