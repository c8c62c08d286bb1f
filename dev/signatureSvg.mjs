// The markup has the shape that the phone's pad gives it: a <path> for each curve, and a <circle> for a dot.

const PEN_WIDTH = 3

const towards = (from, to, share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share })
const pair = ({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`

/** Rounds the corner at each point of a stroke, from halfway to the point before to halfway to the point after. */
function curves (points, penColor) {
  return points.map((point, index) => {
    const before = points[index - 1] ?? point
    const after = points[index + 1] ?? point
    const start = pair(towards(point, before, 1 / 2))
    const rest = [towards(point, before, 1 / 6), towards(point, after, 1 / 6), towards(point, after, 1 / 2)].map(pair)
    return `<path d="M ${start} C ${rest.join(' ')}" stroke-width="${PEN_WIDTH}" stroke="${penColor}" ` +
      'fill="none" stroke-linecap="round"></path>'
  })
}

const dot = ({ x, y }, penColor) => `<circle r="${PEN_WIDTH / 2}" cx="${x}" cy="${y}" fill="${penColor}"></circle>`

/** `strokes` are lists of { x, y }. */
export function signatureSvg ({ width, height, strokes, penColor }) {
  const shapes = strokes.flatMap((points) => points.length > 1 ? curves(points, penColor) : dot(points[0], penColor))
  return '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ' +
    `viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${shapes.join('')}</svg>`
}
