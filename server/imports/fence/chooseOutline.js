import { LIMITS } from '@adit/rules'

import { plural } from '../../format.js'
import { tooManyOutlines } from '../files/pastLimits.js'
import { IMPORT_LIMITS } from '../limits.js'
import { quoted, unreadable } from '../wording.js'
import { isOnEarth, lengthInWords, metresBetween, sizeInWords } from './measure.js'
import { Question } from './Question.js'

const CLOSED_WITHIN_M = 1

// To about a centimetre. Adding 0 turns -0 into 0.
const rounded = (degrees) => Number(degrees.toFixed(7)) + 0
const isSamePlace = (one, other) => one.lat === other?.lat && one.lng === other.lng
const gapIn = (corners) => metresBetween(corners[0], corners.at(-1))

function withoutRepeats (read) {
  const corners = read.map(({ lat, lng }) => ({ lat: rounded(lat), lng: rounded(lng) }))
    .filter((corner, index, all) => !isSamePlace(corner, all[index - 1]))
  return corners.length > 1 && gapIn(corners) < CLOSED_WITHIN_M ? corners.slice(0, -1) : corners
}

function closedShapes (shapes) {
  const outlines = []
  for (const shape of shapes) {
    const isClosedLine = shape.kind === 'line' && shape.corners.length > 3 && gapIn(shape.corners) < CLOSED_WITHIN_M
    if (shape.kind === 'outline' || isClosedLine) outlines.push({ ...shape })
    if (shape.kind === 'hole' && outlines.length > 0) {
      outlines.at(-1).doubt = 'It has a hole, which a geofence cannot have. If you use it, the hole counts as inside.'
    }
  }
  return outlines
}

const openLines = (shapes) => shapes.filter(({ kind, corners }) => kind === 'line' && corners.length > 2).map((line) => ({
  ...line,
  doubt: `It is a line that is not closed: its ends are ${lengthInWords(gapIn(line.corners))} apart. ` +
    'If you use it, they are joined.'
}))

function joinedPoints (shapes) {
  const corners = shapes.filter(({ kind }) => kind === 'point').flatMap((point) => point.corners)
  const doubt = 'It is separate points. If you use it, they are joined in the file\'s order.'
  return corners.length > 2 ? [{ corners, doubt }] : []
}

function choiceOf ({ name, corners: read, doubt }, index) {
  const corners = withoutRepeats(read)
  const canMeasure = corners.length > 2 && corners.length <= LIMITS.fenceCorners && corners.every(isOnEarth)
  return {
    id: String(index + 1),
    name: name ? quoted(name) : `Outline ${index + 1}`,
    note: `${canMeasure ? sizeInWords(corners) : plural(corners.length, 'corner')}. ${doubt ?? ''}`.trim()
  }
}

/**
 * The corners of the one outline among `shapes`, which are { kind, name, corners } with each hole after its outline.
 * Where there are several, or it is not quite an outline, `answer` must say which: '1' for the first.
 */
export function chooseOutline (shapes, answer) {
  const outlines = [closedShapes(shapes), openLines(shapes), joinedPoints(shapes)].find((found) => found.length > 0)
  if (!outlines) throw unreadable('The file holds no polygon and no closed line. Draw the geofence as a polygon.')
  if (outlines.length > IMPORT_LIMITS.outlines) throw tooManyOutlines()

  const isPlain = outlines.length === 1 && !outlines[0].doubt
  const chosen = answer ? outlines[Number(answer) - 1] : isPlain && outlines[0]
  if (!chosen) {
    const message = outlines.length > 1
      ? `The file has ${outlines.length} outlines, and a site has one geofence. Say which to use.`
      : 'The file\'s one shape is not a plain outline. Say whether to use it.'
    throw new Question(answer ? `The file has no outline ${quoted(answer)}.` : message, 'outline', outlines.map(choiceOf))
  }

  const note = `Passed over: ${plural(shapes.length - 1, 'point or open line', 'points or open lines')}.`
  return { corners: withoutRepeats(chosen.corners), notes: isPlain && shapes.length > 1 ? [note] : [] }
}
