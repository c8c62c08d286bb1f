// The pad writes each piece of a stroke as a path of one curve, and a tap as a circle.
const POINT = '(-?\\d{1,5}(?:\\.\\d{1,9})?),(-?\\d{1,5}(?:\\.\\d{1,9})?)'
const CURVE = new RegExp(`<path d="M ${POINT} C ${POINT} ${POINT} ${POINT}"`, 'g')

// About a centimetre. A glove that brushes the pad leaves less.
const SMALLEST_SIGNATURE_DP = 48

/** The pen's curves, each as four { x, y }. Only numbers are taken, so nothing else in the markup has any effect. */
export const curvesIn = (signatureSvg) => [...signatureSvg.matchAll(CURVE)]
  .map((numbers) => [1, 3, 5, 7].map((index) => ({ x: Number(numbers[index]), y: Number(numbers[index + 1]) })))

export function boxAround (curves) {
  const xs = curves.flat().map(({ x }) => x)
  const ys = curves.flat().map(({ y }) => y)
  const [x, y] = [Math.min(...xs), Math.min(...ys)]
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }
}

/** True when the pen hardly moved, or stayed on one spot. */
export function isSpeck (signatureSvg) {
  const curves = curvesIn(signatureSvg)
  const travelled = curves.reduce((sum, [from, , , to]) => sum + Math.hypot(to.x - from.x, to.y - from.y), 0)
  const { width, height } = boxAround(curves)
  return Math.min(travelled, Math.hypot(width, height)) < SMALLEST_SIGNATURE_DP
}
