import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { loadSmallMine } from '../../test/support/smallMine.mjs'
import { createTestDatabase } from '../../test/support/testDatabase.mjs'
import { runAdmin } from '../admin/__fixtures__/runAdmin.js'
import { circleOf, cornersOf, fileOf, kmlOf, kmlPolygon, SQUARE } from './__fixtures__/files.js'
import { understated, workbookOf, zipOf } from './__fixtures__/workbook.js'

const MB = 1024 * 1024
const ROSTER = ['import-roster']
const FENCE = ['import-geofence', 'North']
const HEADER = ['Employee number', 'Full name', 'Site', 'Crew']

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const people = (count) => times(count, (index) => [`N${index}`, `Sipho Dube ${index}`, 'North', `Crew ${index % 500}`])
const csvOf = (rows) => Buffer.from(rows.map((cells) => cells.join(',')).join('\n'))
const filling = (piece, megabytes) => piece.repeat(megabytes * MB / piece.length)

const bloatedWorkbook = () => workbookOf({ xml: filling(`<row>${' '.repeat(1000)}</row>`, 51) })
const bloatedKmz = () => zipOf({ 'doc.kml': Buffer.alloc(60 * MB, ' ') })

const PAST_A_LIMIT = {
  'a roster of over 10 MB': [ROSTER, () => Buffer.alloc(10 * MB + 1, 'a'), 'limit of 10 MB'],
  'a CSV file with too many rows': [ROSTER, () => fileOf(HEADER, filling('1,a,b,c\n', 9)), 'limit of 30,000 rows'],
  'a CSV row of millions of cells': [ROSTER, () => fileOf(HEADER, filling('a,', 9)), 'limit of 100 columns'],
  'sheets that have too many rows between them':
    [ROSTER, () => workbookOf(...times(2, () => ({ xml: '<row><c><v>1</v></c></row>'.repeat(15_001) }))),
      'limit of 30,000 rows'],
  'a sheet with a value in its last cell':
    [ROSTER, () => workbookOf({ xml: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }), 'limit of 100 columns'],
  'too many sheets': [ROSTER, () => workbookOf(...times(101, () => ({ rows: [] }))), 'limit of 100 sheets'],
  'a workbook that unpacks too far': [ROSTER, bloatedWorkbook, 'unpacks to more than the limit of 50 MB'],
  'a workbook that lies about how far':
    [ROSTER, () => understated(bloatedWorkbook()), 'unpacks to more than the limit of 50 MB'],
  'a workbook with an endless tag': [ROSTER, () => workbookOf({ xml: `<row ${filling(' ', 40)}/>` }), 'limit of 2 MB'],
  'a cell of 9 MB': [ROSTER, () => fileOf(HEADER, `1,${filling('a ', 9)},North`), 'Full name is far too long'],
  'KML of over 2 MB': [FENCE, () => fileOf(`<kml>${filling('<a/>', 2)}</kml>`), 'limit of 2 MB'],
  'a KMZ that unpacks too far': [FENCE, bloatedKmz, 'unpacks to more than the limit of 2 MB'],
  'a KMZ that lies about how far': [FENCE, () => understated(bloatedKmz()), 'unpacks to more than the limit of 2 MB'],
  'deeply nested KML': [FENCE, () => fileOf(filling('<Folder>', 2)), 'limit of 32 levels'],
  'deeply nested GeoJSON':
    [FENCE, () => fileOf('{"type":"GeometryCollection","geometries":['.repeat(40_000), ']}'.repeat(40_000)),
      'limit of 32 levels'],
  'too many outlines': [FENCE, () => kmlOf(times(101, () => kmlPolygon(SQUARE))), 'limit of 100 outlines'],
  'a KMZ of thousands of files':
    [FENCE, () => zipOf(Object.fromEntries(times(5000, (index) => [`${index}.kml`, '<kml/>']))), 'limit of 100 outlines'],
  'a polygon with too many corners': [FENCE, () => kmlOf({ Lease: kmlPolygon(circleOf(1001)) }), 'limit of 1,000 corners'],
  'a list of too many corners': [FENCE, () => cornersOf(circleOf(40_000)), 'limit of 1,000 corners']
}

const OTHER_CELLS = Array(22).fill({ type: 'str', xml: '<v>A line of an address in Rustenburg</v>' })

const AT_THE_LIMITS = {
  'a CSV file of 30,000 rows and 100 columns': [
    ROSTER,
    () => csvOf([HEADER, ...people(29_999)].map((cells) => [...cells, `${'no,'.repeat(32)}${','.repeat(63)}x`])),
    '29,999 added'
  ],
  'a workbook of 30,000 rows that unpacks to nearly 50 MB': [
    ROSTER,
    () => workbookOf({ rows: [HEADER, ...people(29_999).map((cells) => [...cells, ...OTHER_CELLS])] }),
    '29,999 added'
  ],
  'a geofence of 1,000 corners': [FENCE, () => cornersOf(circleOf(1000)), '1,000 corners']
}

async function smallMine () {
  const database = await createTestDatabase()
  await loadSmallMine(database.db)
  return database
}

const run = (url, command, makeFile) => runAdmin(url, [...command, 'file'], { files: { file: makeFile() } })

describe('under a memory cap of 512 MB, an import', () => {
  let shared

  before(async () => { shared = await smallMine() })
  after(() => shared.drop())

  for (const [what, [command, makeFile, message]] of Object.entries(PAST_A_LIMIT)) {
    it(`refuses ${what}, and says why`, async () => {
      expect(await run(shared.url, command, makeFile))
        .toMatchObject({ status: 1, errors: expect.stringContaining(message) })
    })
  }

  for (const [what, [command, makeFile, outcome]] of Object.entries(AT_THE_LIMITS)) {
    it(`takes ${what} in under 300 MB`, async (test) => {
      const { url, drop } = await smallMine()
      test.after(drop)
      const { output, errors, peakMb } = await run(url, command, makeFile)

      expect(output.slice(-200) || errors).toContain(outcome)
      expect(peakMb).toBeLessThan(300)
    })
  }
})
