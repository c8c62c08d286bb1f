// A field turns what a browser sent into a value, or throws a Refusal to show beside the input.
// `matches(value, schema)` is the API's own validator, so an id, a date and storable text mean the same in both.

import { LIMITS } from '@adit/rules'

import { malformed } from '../../http/Refusal.js'
import * as schemas from '../../http/schemas.js'

const STORABLE_TEXT = schemas.text(Number.MAX_SAFE_INTEGER)
const CHOOSE = 'Choose one from the list.'

function need (isMet, message) {
  if (!isMet) throw malformed(message)
}

const trimmed = (sent) => typeof sent === 'string' ? sent.trim() : ''

const exactText = (longest) => (sent, matches) => {
  need(typeof sent === 'string' && sent !== '', 'Fill this in.')
  need(sent.length <= longest, `Use at most ${longest} characters. This has ${sent.length}.`)
  need(matches(sent, STORABLE_TEXT), 'This holds a null or broken character. Type it again.')
  return sent
}

export const lines = (longest = LIMITS.reasonLength) => (sent, matches) =>
  exactText(longest)(trimmed(sent).replaceAll('\r\n', '\n'), matches)

/** One line. Names that look the same come out the same, however they were spaced or pasted. */
export const text = (longest = LIMITS.nameLength) => (sent, matches) =>
  exactText(longest)(trimmed(sent).replace(/\s+/g, ' ').normalize(), matches)

export const password = exactText(LIMITS.longestPassword)

export function newPassword (sent, matches) {
  need(password(sent, matches).length >= LIMITS.shortestPassword, `Use at least ${LIMITS.shortestPassword} characters.`)
  return sent
}

export const wholeNumber = (least, most) => (sent) => {
  const number = /^\d+$/.test(trimmed(sent)) ? Number(sent) : NaN
  need(number >= least && number <= most, `Give a whole number from ${least} to ${most}.`)
  return number
}

export const oneOf = (values) => (sent) => {
  need(values.includes(sent), CHOOSE)
  return sent
}

export function id (sent, matches) {
  need(matches(sent, schemas.uuid), CHOOSE)
  return sent.toLowerCase()
}

export function day (sent, matches) {
  need(matches(sent, schemas.day), 'Give a date such as 2027-03-05.')
  return sent
}

export const checkbox = (sent) => sent !== undefined

/** { filename, bytes } */
export function file (sent, matches) {
  need(sent?.filename && Buffer.isBuffer(sent.bytes), 'Choose a file.')
  need(matches(sent.filename, STORABLE_TEXT), 'Rename the file: its name holds a null or broken character.')
  return sent
}

/** Null when left empty. */
export const optional = (field) => (sent, matches) => trimmed(sent?.filename ?? sent) ? field(sent, matches) : null

/** Checkboxes that share a name. */
export const many = (field) => (sent, matches) => [...new Set([sent ?? []].flat().map((one) => field(one, matches)))]
