const curve = (from, to) =>
  `<path d="M ${from} C ${from} ${to} ${to}" stroke-width="3.000" stroke="#0B0C0D" fill="none"></path>`

const shapesOf = (points) => points.length > 1
  ? points.slice(1).map((point, index) => curve(points[index], point))
  : `<circle r="2" cx="${points[0][0]}" cy="${points[0][1]}" fill="#0B0C0D"></circle>`

/** Markup like the pad's, for strokes that are each a list of [x, y]. */
export const padMarkup = (...strokes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 176">${strokes.flatMap(shapesOf).join('')}</svg>`

export const SIGNATURE = padMarkup([[40, 120], [70.5, 40.25], [90, 120], [150, 80], [240, 100]])

export const HUGE_SIGNATURE = padMarkup(Array.from({ length: 3000 }, (_, index) => [index % 300, index % 170]))
