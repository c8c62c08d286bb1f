import { decode, Parser } from 'saxen'

import { fileSize } from '../../format.js'
import { IMPORT_LIMITS } from '../limits.js'
import { tooLarge, unreadable } from '../wording.js'
import { nestedTooDeep } from './pastLimits.js'

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1)

// saxen's own decoding cuts a character beyond U+FFFF down to 16 bits, and some names have one.
const decodeReference = (reference, number) => {
  const codePoint = Number(`0${number}`)
  return codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : decode(reference)
}
const unescaped = (text) => text.includes('&') ? text.replace(/&(?:#(x[\da-f]+|\d+)|\w+);/gi, decodeReference) : text

/**
 * Reads XML from chunks of UTF-8, without building a tree. Tags and attributes are named without their prefix.
 *
 * open(tag, attribute, parentTag)   `attribute` gives an attribute's value by its name
 * close(tag, text, parentTag)       `text` is that of an element with no children
 */
export async function walkXml (chunks, { open, close }) {
  const parser = new Parser()
  const ancestors = []
  let text = ''
  let bytesSinceTag = 0

  parser.on('text', (piece) => { text += unescaped(piece) })
  parser.on('cdata', (piece) => { text += piece })
  parser.on('error', ({ message }) => {
    throw unreadable(`The file's XML is broken or cut short (${message}). Save it again from the program that made it.`)
  })

  parser.on('openTag', (name, attributes) => {
    if (ancestors.length === IMPORT_LIMITS.nesting) throw nestedTooDeep()
    const attribute = (wanted) => {
      const all = attributes()
      const value = all[wanted] ?? all[Object.keys(all).find((key) => withoutPrefix(key) === wanted)]
      return value && unescaped(value)
    }
    open?.(withoutPrefix(name), attribute, ancestors.at(-1))
    ancestors.push(withoutPrefix(name))
    text = ''
    bytesSinceTag = 0
  })

  parser.on('closeTag', () => {
    const tag = ancestors.pop()
    close?.(tag, text, ancestors.at(-1))
    text = ''
  })

  const decoder = new TextDecoder()
  for await (const chunk of chunks) {
    // The parser goes over an unfinished piece again with each chunk, so an endless one would take minutes.
    bytesSinceTag += chunk.length
    if (bytesSinceTag > IMPORT_LIMITS.xmlPieceBytes) {
      throw tooLarge(`A tag or a text in the file is longer than the limit of ${fileSize(IMPORT_LIMITS.xmlPieceBytes)}.`)
    }
    parser.write(decoder.decode(chunk, { stream: true }))
  }
  parser.end()
}
