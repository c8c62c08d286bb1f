import { flatMapAround } from '@adit/rules'

import {
  areaInWords, areaOf, boxAround, centreOf, lengthInWords, placeInFigures, placeInWords
} from '../../imports/index.js'

const WIDTH = 400
const HEIGHT = 300
const MARGIN = 44
const MOST_NUMBERED_CORNERS = 20
const LABEL_DISTANCE = 14
const LONGEST_SCALE_BAR = 100

/** The longest of 1, 2, 5, 10, 20, 50 … that is within `metres`. */
function roundLengthWithin (metres) {
  const power = 10 ** Math.floor(Math.log10(metres))
  return power * [5, 2, 1].find((step) => step * power <= metres)
}

/** What outline.eta shows of a fence: north up, and to scale in both directions. */
export function drawFence (corners) {
  const { middle, widthM, heightM } = boxAround(corners)
  const scale = Math.min((WIDTH - 2 * MARGIN) / widthM, (HEIGHT - 2 * MARGIN) / heightM)

  function spotOf (place, outwards = 0) {
    const { east, north } = flatMapAround(middle)(place)
    const stretch = scale + outwards / (Math.hypot(east, north) || Infinity)
    return { x: (WIDTH / 2 + east * stretch).toFixed(1), y: (HEIGHT / 2 - north * stretch).toFixed(1) }
  }

  const drawCorner = (corner) =>
    ({ ...spotOf(corner), label: spotOf(corner, LABEL_DISTANCE), figures: placeInFigures(corner) })
  const centre = centreOf(corners)
  const barM = roundLengthWithin(LONGEST_SCALE_BAR / scale)
  return {
    width: WIDTH,
    height: HEIGHT,
    corners: corners.map(drawCorner),
    isNumbered: corners.length <= MOST_NUMBERED_CORNERS,
    centre: { ...spotOf(centre), words: placeInWords(centre) },
    bar: { length: (barM * scale).toFixed(1), words: lengthInWords(barM) },
    area: areaInWords(areaOf(corners)),
    size: `${lengthInWords(widthM)} by ${lengthInWords(heightM)}`
  }
}
