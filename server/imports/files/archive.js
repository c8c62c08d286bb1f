import { crc32 } from 'node:zlib'
import { Open } from 'unzipper-esm'

import { fileSize } from '../../format.js'
import { Refusal } from '../../http/Refusal.js'
import { tooLarge, unreadable } from '../wording.js'
import { startsWithBytes } from './bytes.js'

export const isArchive = (bytes) => startsWithBytes(bytes, '504b0304')

export const damaged = () =>
  unreadable('The file is damaged, cut short or locked with a password. Save it again from the program that made it.')

/** A zip archive, from which at most `mostBytes` can be read in all. */
export async function openArchive (bytes, mostBytes) {
  const { files } = await Open.buffer(bytes).catch(() => { throw damaged() })
  const unpacksTooFar = () => tooLarge(`The file unpacks to more than the limit of ${fileSize(mostBytes)}.`)
  let bytesLeft = mostBytes

  async function * read (path) {
    const file = files.find((file) => file.path === path)
    if (!file) throw damaged()
    if (file.uncompressedSize > bytesLeft) throw unpacksTooFar()

    let checksum = 0
    try {
      // The stated size may be a lie, so what comes out is counted too.
      for await (const chunk of file.stream()) {
        bytesLeft -= chunk.length
        if (bytesLeft < 0) throw unpacksTooFar()
        checksum = crc32(chunk, checksum)
        yield chunk
      }
    } catch (error) {
      throw error instanceof Refusal ? error : damaged()
    }
    if (checksum !== file.crc32) throw damaged()
  }

  return { paths: files.map((file) => file.path), read }
}
