// One QR code carries one part of a hand-over: { tunnelId, handsetId, shownSince, madeAt, index, count, entries }.
// README.md in this folder gives the layout.

import { fromByteArray, toByteArray } from 'base64-js'
import { deflateSync, gzipSync, inflateSync, strFromU8, strToU8 } from 'fflate'

import { Failure } from '../tools/Failure'
import { isPartRow, partToRow, rowToPart } from './rows'

const MARK = 'ADIT'
const VERSION = '1'

/** What a QR code of 97 squares a side holds at error correction M. A denser one is hard to read off a small phone. */
export const LONGEST_CODE = 666
export const MOST_ENTRIES_IN_A_CODE = 8

const MOST_UNPACKED_BYTES = 8 * 1024

// fflate checks no sum when it unpacks, and gives its CRC-32 only in the trailer of a gzip file.
const checksumOf = (text) => fromByteArray(gzipSync(strToU8(text), { level: 0 }).subarray(-8, -4))

export function writeCode (part) {
  const body = fromByteArray(deflateSync(strToU8(JSON.stringify(partToRow(part)))))
  return [MARK, VERSION, checksumOf(body), body].join(':')
}

function orDamaged (read) {
  try {
    return read()
  } catch {
    throw new Failure('codeDamaged')
  }
}

/** The part in a scanned text. It throws a Failure for anything but a whole, well-formed code. */
export function readCode (text) {
  if (!text.startsWith(`${MARK}:`)) throw new Failure('codeForeign')
  const [, version, checksum, body] = text.split(':', 4)
  if (/^\d+$/.test(version) && version !== VERSION) throw new Failure('codeOfOtherVersion')
  if (text.length > LONGEST_CODE) throw new Failure('codeOversized')
  if (version !== VERSION || !body || checksumOf(body) !== checksum) throw new Failure('codeDamaged')

  const bytes = orDamaged(() => inflateSync(toByteArray(body)))
  if (bytes.length > MOST_UNPACKED_BYTES) throw new Failure('codeOversized')

  const row = orDamaged(() => JSON.parse(strFromU8(bytes)))
  const part = isPartRow(row) && rowToPart(row)
  if (!part || part.index >= part.count) throw new Failure('codeDamaged')
  return part
}
