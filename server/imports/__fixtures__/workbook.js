import { strToU8, zipSync } from 'fflate'

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
const FIRST_CUSTOM_FORMAT = 164

const escaped = (text) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`)

export const zipOf = (files) => Buffer.from(zipSync(
  Object.fromEntries(Object.entries(files).map(([path, content]) => [path, content.buffer ? content : strToU8(content)])),
  { level: 1 }))

/** The same archive, with every file claiming to unpack to 100 bytes. */
export function understated (zip) {
  const forged = Buffer.from(zip)
  for (const [signature, sizeAt] of [['PK\x03\x04', 22], ['PK\x01\x02', 24]]) {
    for (let at = forged.indexOf(signature); at >= 0; at = forged.indexOf(signature, at + 1)) {
      forged.writeUInt32LE(100, at + sizeAt)
    }
  }
  return forged
}

/**
 * An XLSX file. A sheet is { name, rows, state, merges }, or has the `xml` of its rows in place of `rows`.
 * A cell is text, a number, a boolean, null, { number, format }, or { type, xml } for what is inside its <c>.
 */
export function workbookOf (...sheets) {
  const texts = []
  const formats = []

  function cellOf (cell, address) {
    if (cell === null) return ''
    if (typeof cell === 'string') return `<c r="${address}" t="s"><v>${texts.push(cell) - 1}</v></c>`
    if (typeof cell === 'boolean') return `<c r="${address}" t="b"><v>${Number(cell)}</v></c>`
    if (cell.xml) return `<c r="${address}" t="${cell.type}">${cell.xml}</c>`
    return `<c r="${address}" s="${cell.format ? formats.push(cell.format) : 0}"><v>${cell.number ?? cell}</v></c>`
  }

  function rowOf (cells, index) {
    const addressOf = (column) => `${String.fromCharCode(65 + column)}${index + 1}`
    return `<row r="${index + 1}">${cells.map((cell, column) => cellOf(cell, addressOf(column))).join('')}</row>`
  }

  const sheetOf = ({ rows, xml, merges = [] }) => `<worksheet>
    <sheetData>${xml ?? rows.map(rowOf).join('')}</sheetData>
    <mergeCells>${merges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells></worksheet>`
  const each = (items, xmlOf) => items.map(xmlOf).join('')

  return zipOf({
    ...Object.fromEntries(sheets.map((sheet, index) => [`xl/worksheets/sheet${index}.xml`, sheetOf(sheet)])),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><sheets>
      ${each(sheets, ({ name = 'Roster', state = 'visible' }, index) =>
        `<sheet name="${name}" state="${state}" r:id="s${index}"/>`)}
      </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${each(sheets, (_, index) =>
        `<Relationship Id="s${index}" Type="${RELATION}/worksheet" Target="worksheets/sheet${index}.xml"/>`)}
      <Relationship Id="texts" Type="${RELATION}/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="styles" Type="${RELATION}/styles" Target="/xl/styles.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${each(texts, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts>${each(formats, (code, index) =>
        `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT + index}" formatCode="${escaped(code)}"/>`)}</numFmts>
      <cellXfs><xf numFmtId="0"/>${each(formats, (_, index) =>
        `<xf numFmtId="${FIRST_CUSTOM_FORMAT + index}"/>`)}</cellXfs></styleSheet>`
  })
}
