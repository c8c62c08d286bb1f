import { count } from '../format.js'
import { Refusal } from '../http/Refusal.js'

const LONGEST_QUOTE = 80
const LONGEST_LIST = 12

export const unreadable = (message) => new Refusal(422, 'unreadable', message)
export const tooLarge = (message) => new Refusal(413, 'tooLarge', message)

/** Text from a file, fit for a message: short, and with nothing that a terminal would obey. */
export function quoted (text) {
  const short = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text
  return `"${short.replace(/\p{Cc}/gu, ' ').toWellFormed()}"`
}

export function listed (items) {
  const more = items.length > LONGEST_LIST ? ` and ${count(items.length - LONGEST_LIST)} more` : ''
  return items.slice(0, LONGEST_LIST).join(', ') + more
}
