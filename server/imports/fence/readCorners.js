import { Readable } from 'node:stream'
import { LIMITS } from '@adit/rules'

import { tooManyCorners } from '../files/pastLimits.js'
import { firstLines, readCsv, SEPARATORS } from '../files/readCsv.js'
import { listed, quoted, unreadable } from '../wording.js'
import { anglesIn, hasUnclearSign } from './anglesIn.js'
import { notDegrees } from './checkOutline.js'

const MOST_LINES = 3 * LIMITS.fenceCorners
const LONGEST_LINE = 1000
const LATITUDE = /(?<![a-z])(lat|latitude?|y|northing)(?![a-z])/i
const LONGITUDE = /(?<![a-z])(lon|lng|long|longitude?|x|easting)(?![a-z])/i
const ALL_SOUTH = /\blat[a-z]*[ _(°[]+(deg[a-z]* ?)?(s|south)\b/i
const ALL_WEST = /\b(lon|lng)[a-z]*[ _(°[]+(deg[a-z]* ?)?(w|west)\b/i
const DECIMAL_COMMA = /(?<![\d.]|\d,)(\d+),(\d+)(?![\d.]|,\d)/g

const ONE_CORNER_A_LINE = 'Put one corner on each line, such as -26.2051, 27.4049. With decimal commas: -26,2051; 27,4049.'

const badLine = ({ number, typed }, remedy = ONE_CORNER_A_LINE) =>
  unreadable(`Line ${number}, ${quoted(typed)}, cannot be read as one corner. ${remedy}`)

const endsInTwoNumbers = (text) => /\d[\s,;]+\d{1,3}\s*$/.test(text)
const isRemark = ({ text }) =>
  /\p{L}{2}|^\D*$/u.test(text) && !endsInTwoNumbers(text) && anglesIn(text).every((angle) => angle.couldBeALabel)
const isTitles = (line) => isRemark(line) && LATITUDE.test(line.text) && LONGITUDE.test(line.text)

function linesOf (text) {
  const lines = firstLines(text.trimEnd(), MOST_LINES + 1)
    .map((typed, index) => ({ number: index + 1, typed, text: typed }))
  if (lines.length > MOST_LINES) throw tooManyCorners()
  const long = lines.find(({ typed }) => typed.length > LONGEST_LINE)
  if (long) throw badLine(long)
  return lines.filter(({ typed }) => /[\p{L}\d]/u.test(typed) && !/^\s*(# |\/\/)/.test(typed))
}

// A table may have a grid's X and Y beside its latitude and longitude.
function columnOf (titles, pattern) {
  const inDegrees = titles.findIndex((title) => /^l/i.test(pattern.exec(title)?.[0]))
  return inDegrees >= 0 ? inDegrees : titles.findIndex((title) => pattern.test(title))
}

function columnsIn (titles) {
  for (const separator of SEPARATORS) {
    const cells = titles.split(separator)
    const [lat, lng] = [columnOf(cells, LATITUDE), columnOf(cells, LONGITUDE)]
    if (lat !== lng) return { separator, width: cells.length, lat, lng }
  }
}

const withPoints = (text) => text.replace(DECIMAL_COMMA, '$1.$2')

/** Each line cut down to "latitude; longitude", or null if the lines are not a table under these titles. */
async function cutToColumns (lines, titles) {
  const columns = columnsIn(titles)
  if (!columns) return null

  const { separator, width, lat, lng } = columns
  const table = lines.map((line) => line.text).join('\n')
  const rows = await Readable.from(readCsv(table, separator)).toArray().catch(() => [])
  const fits = ({ cells }) => cells.length > Math.max(lat, lng) && !cells.slice(width).join('')
  if (rows.length !== lines.length || !rows.every(fits)) return null
  return rows.map(({ cells }, index) => ({ ...lines[index], text: withPoints(`${cells[lat]}; ${cells[lng]}`) }))
}

// 26,27 alone is two numbers. It is one where the line has another like it, or another separator.
function withoutDecimalCommas (lines) {
  const usesCommas = lines.some(({ text }) => text.match(DECIMAL_COMMA)?.length >= (/[;\t"]/.test(text) ? 1 : 2))
  return usesCommas ? lines.map((line) => ({ ...line, text: withPoints(line.text) })) : lines
}

function cornerOf (line, angles, isLongitudeFirst) {
  const [first, second, altitude, ...others] = angles
  if (second && [first, second].some(({ value }) => Math.abs(value) > 360)) throw notDegrees(quoted(line.typed))

  const areLettersSound =
    second && (first.axis ? second.axis && second.axis !== first.axis : !second.axis) && !altitude?.axis
  if (!areLettersSound || others.length > 0 || Number.isNaN(first.value + second.value)) throw badLine(line)
  if (hasUnclearSign(line.text)) throw badLine(line, 'Its sign is unclear. Write south and west with a minus: -26.2051.')

  const [lat, lng] = (first.axis ? first.axis === 'lng' : isLongitudeFirst) ? [second, first] : [first, second]
  return { lat: lat.value, lng: lng.value }
}

async function cornersUnder (titles, lines) {
  const table = await cutToColumns(lines, titles)
  const body = table ?? withoutDecimalCommas(lines)
  const [latAt, lngAt] = [LATITUDE, LONGITUDE].map((word) => (titles || body[0].text).search(word))
  const isLongitudeFirst = !table && lngAt >= 0 && lngAt < latAt

  const angles = body.map((line) => anglesIn(line.text))
  const areNumbered = angles.every((found) => found.length > 2 && found[0].couldBeALabel)
  const signed = (value, pattern) => pattern.test(titles) ? -Math.abs(value) : value

  return body
    .map((line, index) => cornerOf(line, angles[index].slice(areNumbered ? 1 : 0), isLongitudeFirst))
    .map(({ lat, lng }) => ({ lat: signed(lat, ALL_SOUTH), lng: signed(lng, ALL_WEST) }))
}

/** Corners that were pasted or saved as text: one on each line, perhaps after a label and before an altitude. */
export async function readCorners (text) {
  const lines = linesOf(text)
  const end = lines.findLastIndex((line) => !isRemark(line)) + 1
  if (end === 0) throw unreadable(`No corners were found. ${ONE_CORNER_A_LINE}`)

  const firstTitles = lines.slice(0, end).findIndex(isTitles)
  const start = lines.findIndex((line, index) => index > firstTitles && !isRemark(line))
  const titles = lines.slice(0, start).findLast(isTitles)
  const corners = await cornersUnder(titles?.text ?? '', lines.slice(start, end))

  const remarks = [...lines.slice(0, start), ...lines.slice(end)].filter((line) => line !== titles)
  const note = `Passed over as titles or notes: ${listed(remarks.map(({ typed }) => quoted(typed)))}.`
  return { shapes: [{ kind: 'outline', corners }], notes: remarks.length > 0 ? [note] : [] }
}
