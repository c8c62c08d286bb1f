import { Readable } from 'node:stream'
import { stringify } from 'csv-stringify/sync'

// Without it, Excel reads the file in a local code page and spoils every accent.
const BYTE_ORDER_MARK = '\uFEFF'

const FAILURE_ROW = ['EXPORT FAILED: this file is not complete. Download it again.']

// A spreadsheet splits a file by its own region's separator, and where that is a semicolon the decimal mark is a comma.
export const SEPARATORS = {
  comma: { delimiter: ',' },
  semicolon: { delimiter: ';', cast: { number: (number) => String(number).replace('.', ',') } }
}

const SURVIVES_AS_A_NUMBER = /^[1-9]\d{0,10}$/
const MONTH = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/i
const READS_AS_A_NUMBER_OR_TIME = /^(?=.*\d)\P{Letter}+(e\P{Letter}+|[ap]m?)?$/iu

/** A spreadsheet would open a name such as 00417 as 417, 12E3 as 12000 and 3-4 as a date. An apostrophe keeps it text. */
export function asText (name) {
  const wouldChange = name && READS_AS_A_NUMBER_OR_TIME.test(name.replace(MONTH, '')) && !SURVIVES_AS_A_NUMBER.test(name)
  return wouldChange ? `'${name}` : name
}

/** Streams `batches`, an async iterator of lists of things. `columns` is { heading: (thing) => cell }. */
export async function sendCsv (reply, { filename, separator, columns, batches }) {
  const options = {
    ...SEPARATORS[separator], record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\t\r\n]/
  }
  const cellReaders = Object.values(columns)
  const linesOf = (things) => stringify(things.map((thing) => cellReaders.map((cellOf) => cellOf(thing))), options)

  // Read before the download starts, so that an early failure is an error page and no file at all.
  const first = await batches.next()

  async function * chunks () {
    yield BYTE_ORDER_MARK + stringify([Object.keys(columns)], options) + linesOf(first.value ?? [])
    try {
      for await (const batch of batches) yield linesOf(batch)
    } catch (error) {
      // Throwing breaks the connection, which a browser shows as a failed download.
      // A proxy can hide that, so the file says it too.
      await new Promise((resolve) => reply.raw.write(stringify([FAILURE_ROW], options), resolve))
      throw error
    }
  }

  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${filename}"`)
    .send(Readable.from(chunks(), { highWaterMark: 0 }))
}
