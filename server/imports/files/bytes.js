import { isUtf8 } from 'node:buffer'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { IMPORT_LIMITS } from '../limits.js'
import { unreadable } from '../wording.js'
import { fileTooLarge } from './pastLimits.js'

const SLICE_BYTES = 64 * 1024

export function checkFileSize (bytes, limit = IMPORT_LIMITS.fileBytes) {
  if (bytes.length === 0) throw unreadable('The file is empty.')
  if (bytes.length > limit) throw fileTooLarge(limit)
}

export const startsWithBytes = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex

/** `remedy` tells the user how to save this kind of file as UTF-8. */
export function textOf (bytes, remedy) {
  if (!isUtf8(bytes) || bytes.includes(0)) throw unreadable(`The file is not UTF-8 text. ${remedy}`)
  return new TextDecoder().decode(bytes)
}

/** Lets the server answer handsets between one slice of a long file and the next. */
export async function * inSlices (bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES)
    await nextTurn()
  }
}
