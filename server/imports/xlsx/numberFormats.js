import { walkXml } from '../files/walkXml.js'

const isBuiltInDate = (id) => (id >= 14 && id <= 22) || (id >= 45 && id <= 47)

// Excel's own limits.
const MOST_STYLES = 65_490
const LONGEST_FORMAT = 255

const LITERAL_OR_ZERO = /"([^"]*)"|\\(.)|0/g

/** The number format of each cell style, by the style's index. */
export async function readNumberFormats (chunks) {
  const customFormats = new Map()
  const formats = []
  await walkXml(chunks, {
    open (tag, attribute, parentTag) {
      if (formats.length > MOST_STYLES || customFormats.size > MOST_STYLES) return
      const id = Number(attribute('numFmtId'))
      if (parentTag === 'numFmts') customFormats.set(id, attribute('formatCode')?.slice(0, LONGEST_FORMAT))
      if (parentTag === 'cellXfs') formats.push(customFormats.get(id) ?? (isBuiltInDate(id) ? 'yyyy-mm-dd' : 'General'))
    }
  })
  return formats
}

function inPattern (digits, pattern) {
  const places = pattern.match(LITERAL_OR_ZERO).filter((piece) => piece === '0').length
  const padded = digits.padStart(places, '0')
  const overflow = padded.length - places + 1
  const fillings = [padded.slice(0, overflow), ...padded.slice(overflow)]
  return pattern.replace(LITERAL_OR_ZERO, (_, inQuotes, escaped) => inQuotes ?? escaped ?? fillings.shift())
}

/** A number as the clerk sees it under a format for codes, such as 00000 or "E"000-00. Other formats change nothing. */
export function shownNumber (stored, format = 'General') {
  const number = String(Number(stored))
  const [pattern] = format.replace(/\[.*?\]|_./g, '').split(';')
  const symbols = pattern.replace(/"[^"]*"|\\./g, '')

  if (/[dmyhs]/i.test(symbols)) return { fault: 'has been turned into a date. Format the column as text and type it again' }
  return /^\d+$/.test(number) && /^[-/ ]*0[-/ 0]*$/.test(symbols) ? inPattern(number, pattern) : number
}
