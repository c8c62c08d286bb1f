import { LIMITS } from '@adit/rules'

import { quoted } from '../wording.js'
import { REQUIRED_FIELDS, titleOf } from './header.js'

const YES = ['yes', 'y', 'true', 't', '1', '1.0', 'x', '✓', '✔', 'ja', 'si', 'sí', 'sim', 'oui']
const NO = ['no', 'n', 'false', 'f', '0', '0.0', 'nee', 'nein', 'não', 'non']
const answers = (yes, no) => new Map([...yes.map((word) => [word, true]), ...no.map((word) => [word, false])])
const ANSWERS = {
  isContractor: answers([...YES, 'contractor'], [...NO, 'employee', 'staff', 'permanent']),
  active: answers([...YES, 'active'], [...NO, 'inactive', 'not active', 'terminated', 'resigned', 'retired', 'left'])
}

const MEANS_BLANK = /^([-–—]+|n\/a|none|null|nan|\\N|\(blank\))$/i

const FAULTS = [
  [/^#(N\/A|NAME\?|[A-Z/0]+!|#+)$/, 'is a spreadsheet error'],
  [/[\uFFFD\p{Cc}\p{Cs}]|[ÂÃ][\u00A1-\u00BF]|â€/u, 'has a broken character. Type it again, and save the file as UTF-8']
]
const REWRITTEN_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d+[.,]00?|\d{1,3}(,\d{3})+)$/i

/** One line, with single spaces and nothing invisible, so that texts which look the same are the same. */
export const tidied = (text) =>
  text.replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '').replace(/\s+/g, ' ').trim().normalize()

/** Numbers, sites and crews are the same in any letter case. */
export const matchKey = (text) => tidied(text).toLowerCase()

// '00417 and ="00417" are how people make a spreadsheet keep the zeros.
const withoutTextMark = (number) => number.replace(/^'(.*)$|^="(.*)"$/, '$1$2')

function faultIn (field, cell, text) {
  if (cell.fault) return cell.fault
  if (/[\r\n]/.test(cell) && cell.includes('"')) return 'runs on over the next rows. Look for a stray quotation mark (")'

  const longest = field === 'number' ? LIMITS.numberLength : LIMITS.nameLength
  if (text.length > longest) return `is longer than ${longest} characters`

  const [, fault] = FAULTS.find(([pattern]) => pattern.test(text)) ?? []
  if (fault) return `${quoted(text)} ${fault}`
  if (field === 'number' && REWRITTEN_NUMBER.test(text)) {
    return `${quoted(text)} looks rewritten by a spreadsheet. Format the column as text and type it again`
  }
  if (text && ANSWERS[field]?.has(text.toLowerCase()) === false) return `must be Yes or No, not ${quoted(text)}`
}

function textIn (field, cell) {
  const text = cell.fault ? '' : tidied(cell)
  // Nan and Null are names too.
  if (field === 'firstName' || field === 'surname') return text
  if (MEANS_BLANK.test(text)) return ''
  return field === 'number' ? withoutTextMark(text) : text
}

/**
 * The person on one row, and the row's faults. `crew` is '' for no crew. It is undefined, as are `isContractor` and
 * `active`, where the file says nothing.
 */
export function personIn (cells, columns) {
  const texts = {}
  const faults = {}
  function read (field, cell) {
    texts[field] = textIn(field, cell)
    faults[field] = faultIn(field, cell, texts[field])
  }

  for (const field in columns) read(field, cells[columns[field].index] ?? '')
  if (columns.surname && !faults.firstName && !faults.surname) read('fullName', `${texts.firstName} ${texts.surname}`)
  for (const field of REQUIRED_FIELDS) {
    if (texts[field] === '') faults[field] ??= 'is missing'
  }

  const { number, fullName, site, crew } = texts
  const answer = (field) => ANSWERS[field].get(texts[field]?.toLowerCase())
  return {
    person: { number, fullName, site, crew, isContractor: answer('isContractor'), active: answer('active') },
    faults: Object.keys(faults).filter((field) => faults[field]).map((field) => `${titleOf(field)} ${faults[field]}.`)
  }
}
