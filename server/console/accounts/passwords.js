import { randomInt } from 'node:crypto'

import { field } from '../forms/index.js'

// Small letters only, and none that is misread on paper: it is typed on a phone, often in gloves.
const LETTERS = 'abcdefghjkmnpqrstuvwxyz'

const fourLetters = () => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('')

export const suggestPassword = () => Array.from({ length: 3 }, fourLetters).join('-')

/** The administrator reads it off the screen, where a space at either end would not show. */
export const issuedPassword = (sent, matches) => field.newPassword(field.lines()(sent, matches), matches)
