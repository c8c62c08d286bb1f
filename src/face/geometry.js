export function centreOfBox (box) {
  'worklet'
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

export function centreOfPoints (points) {
  'worklet'
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length
  }
}

export function distanceBetweenCentres (box, otherBox) {
  const from = centreOfBox(box)
  const to = centreOfBox(otherBox)
  return Math.hypot(to.x - from.x, to.y - from.y)
}
