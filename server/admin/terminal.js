import { createReadStream } from 'node:fs'
import { basename, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { buffer } from 'node:stream/consumers'
import { getSystemErrorMap } from 'node:util'

import { malformed } from '../http/Refusal.js'
import { IMPORT_LIMITS } from '../imports/index.js'

export const DRY_RUN = 'This was a dry run. Nothing was changed.'

export const print = (...lines) => console.log(lines.flat().join('\n'))

export const section = (heading, lines) => lines.length > 0 ? [`${heading}:`, ...lines.map((line) => `  ${line}`), ''] : []

/** On standard error, so that a file gives the same output however it was saved. */
export function printNotes (notes) {
  for (const note of notes) console.error(`Note: ${note}`)
}

/** { filename, bytes }, as the console has an upload. Of a file that is too large, it reads only enough to tell. */
export async function readNamedFile (name) {
  // npm runs a script in the project's root, and says in INIT_CWD where the user was.
  const path = resolve(process.env.INIT_CWD ?? '', name)
  try {
    return { filename: basename(path), bytes: await buffer(createReadStream(path, { end: IMPORT_LIMITS.fileBytes })) }
  } catch (error) {
    const [, cause] = getSystemErrorMap().get(error.errno)
    throw malformed(`Cannot read ${path}: ${cause}.`)
  }
}

/** The first line of standard input. A terminal does not show what is typed. */
export async function readPassword () {
  const { isTTY } = process.stdin
  const lines = createInterface({ input: process.stdin, terminal: Boolean(isTTY) })
  if (isTTY) process.stderr.write('Password: ')

  const { value = '' } = await lines[Symbol.asyncIterator]().next()
  lines.close()
  if (isTTY) process.stderr.write('\n')
  return value
}
