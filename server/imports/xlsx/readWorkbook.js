import { posix } from 'node:path'

import { count } from '../../format.js'
import { openArchive } from '../files/archive.js'
import { walkXml } from '../files/walkXml.js'
import { IMPORT_LIMITS } from '../limits.js'
import { tooLarge, unreadable } from '../wording.js'
import { readNumberFormats } from './numberFormats.js'
import { readSheet } from './readSheet.js'
import { withPiece } from './cellText.js'

// read-excel-file would be shorter, but it reads a number shown as 00417 as 417, which is another employee, and #N/A
// as a blank. It also pads a sheet out to its furthest cell, so that one stray cell exhausts the memory.

const WORKBOOK = 'xl/workbook.xml'

async function readParts (archive) {
  const parts = []
  await walkXml(archive.read('xl/_rels/workbook.xml.rels'), {
    open (tag, attribute) {
      if (tag !== 'Relationship' || !attribute('Target')) return
      parts.push({ id: attribute('Id'), type: attribute('Type'), path: posix.resolve('/xl', attribute('Target')).slice(1) })
    }
  })
  return parts
}

async function readTabs (archive) {
  const tabs = []
  await walkXml(archive.read(WORKBOOK), {
    open (tag, attribute) {
      if (tag !== 'sheet') return
      if (tabs.length === IMPORT_LIMITS.sheets) {
        throw tooLarge(`The workbook has more than the limit of ${IMPORT_LIMITS.sheets} sheets.`)
      }
      tabs.push({ name: attribute('name') ?? '', partId: attribute('id'), isHidden: /hidden/i.test(attribute('state')) })
    }
  })
  return tabs
}

async function readSharedTexts (chunks) {
  const texts = []
  let pieces = ''
  await walkXml(chunks, {
    close (tag, text, parentTag) {
      pieces = withPiece(pieces, tag, text, parentTag)
      if (tag !== 'si') return
      if (texts.length === IMPORT_LIMITS.workbookTexts) {
        throw tooLarge(`The workbook has more than the limit of ${count(IMPORT_LIMITS.workbookTexts)} different texts.`)
      }
      texts.push(pieces)
      pieces = ''
    }
  })
  return texts
}

/** An XLSX file's sheets that are not empty, as { name, isHidden, rows }. A hidden sheet's rows are not read. */
export async function readWorkbook (bytes) {
  const archive = await openArchive(bytes, IMPORT_LIMITS.workbookBytes)
  if (!archive.paths.includes(WORKBOOK)) throw unreadable('The file is not an Excel workbook. Save it as XLSX or CSV.')

  const parts = await readParts(archive)
  function readPart (type, read) {
    const part = parts.find((part) => part.type?.endsWith(`/${type}`))
    return archive.paths.includes(part?.path) ? read(archive.read(part.path)) : []
  }
  const texts = await readPart('sharedStrings', readSharedTexts)
  const formats = await readPart('styles', readNumberFormats)

  const sheets = []
  let mostRows = IMPORT_LIMITS.rows
  for (const { name, partId, isHidden } of await readTabs(archive)) {
    const path = parts.find((part) => part.id === partId)?.path
    const rows = isHidden ? [] : await readSheet(archive.read(path), { texts, formats, mostRows })
    mostRows -= rows.length
    if (isHidden || rows.length > 0) sheets.push({ name, isHidden, rows })
  }
  return sheets
}
